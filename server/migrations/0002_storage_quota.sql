ALTER TABLE "synced_records" ADD COLUMN "byte_count" integer GENERATED ALWAYS AS (octet_length(record::text)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "stored_byte_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE users SET stored_byte_count = totals.byte_count
FROM (SELECT user_id, sum(byte_count) AS byte_count FROM synced_records GROUP BY user_id) AS totals
WHERE users.id = totals.user_id;--> statement-breakpoint
-- Adds the bytes that a statement wrote to their users' counts, and subtracts those that it replaced or deleted.
CREATE FUNCTION update_stored_byte_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	total record;
BEGIN
	-- One update for each user, because the planner can scan all of users for a join.
	IF TG_OP IN ('INSERT', 'UPDATE') THEN
		FOR total IN SELECT user_id, sum(byte_count) AS byte_count FROM new_rows GROUP BY user_id LOOP
			UPDATE users SET stored_byte_count = stored_byte_count + total.byte_count WHERE id = total.user_id;
		END LOOP;
	END IF;
	IF TG_OP IN ('UPDATE', 'DELETE') THEN
		FOR total IN SELECT user_id, sum(byte_count) AS byte_count FROM old_rows GROUP BY user_id LOOP
			UPDATE users SET stored_byte_count = stored_byte_count - total.byte_count WHERE id = total.user_id;
		END LOOP;
	END IF;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER count_inserted_bytes AFTER INSERT ON synced_records
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_stored_byte_counts();--> statement-breakpoint
CREATE TRIGGER count_updated_bytes AFTER UPDATE ON synced_records
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_stored_byte_counts();--> statement-breakpoint
CREATE TRIGGER count_deleted_bytes AFTER DELETE ON synced_records
REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_stored_byte_counts();
