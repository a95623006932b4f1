-- A database of release 2.0.0 on 2027-01-07, from pg_dump. It holds the account of device.sql.

CREATE SCHEMA drizzle;

CREATE FUNCTION public.update_stored_byte_counts() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
END $$;

CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);

CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;

CREATE TABLE public.ai_calls (
    user_id uuid NOT NULL,
    call_id text NOT NULL,
    date date NOT NULL,
    reserved_until timestamp with time zone
);

CREATE TABLE public.daily_costs (
    user_id uuid NOT NULL,
    date date NOT NULL,
    failed_call_count integer DEFAULT 0 NOT NULL,
    speech_character_count integer DEFAULT 0 NOT NULL
);

CREATE TABLE public.feedback (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid,
    message text NOT NULL,
    app_version text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);

CREATE TABLE public.purchases (
    platform text NOT NULL,
    purchase_id text NOT NULL,
    user_id uuid,
    product_id text NOT NULL,
    purchased_at timestamp with time zone NOT NULL
);

CREATE TABLE public.refunds (
    platform text NOT NULL,
    purchase_id text NOT NULL,
    occurred_at timestamp with time zone NOT NULL,
    is_reversed boolean NOT NULL
);

CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);

CREATE TABLE public.synced_records (
    user_id uuid NOT NULL,
    collection text NOT NULL,
    record_id text NOT NULL,
    record json NOT NULL,
    revision bigint NOT NULL,
    deleted_at timestamp with time zone,
    byte_count integer GENERATED ALWAYS AS (octet_length((record)::text)) STORED NOT NULL
);

CREATE SEQUENCE public.synced_records_revision_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE public.synced_records_revision_seq OWNED BY public.synced_records.revision;

CREATE TABLE public.used_nonces (
    nonce_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    provider text NOT NULL,
    subject text NOT NULL,
    email text,
    encrypted_apple_token text,
    settings json,
    resets json DEFAULT '{}'::json NOT NULL,
    history_cleared_at timestamp with time zone,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    stored_byte_count bigint DEFAULT 0 NOT NULL
);

ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);

ALTER TABLE ONLY public.synced_records ALTER COLUMN revision SET DEFAULT nextval('public.synced_records_revision_seq'::regclass);

INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (1, 'c419229ce2286aab9114220aff24289ba4ddf2668df1342ece49e1e366d6dc1a', 1799362304000);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (2, '2b32a71275ea23238518891a6d773a2edc88421370ff0e70c371e646af475710', 1799365811361);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (3, 'ae2fc802784cfb77024348ecc3d228058548708320944aa90b7f46f8e65897c1', 1799379770583);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (4, 'd7f5b7b2160b0fad4ab98bdbe16a7b64581bc23b01e77a24b78e30a3c5040a35', 1799379771890);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (5, '1ed520c2f7f9f1f4ded81468ad61d56acca56c8970c232056f901ece0f319c69', 1799381422398);

INSERT INTO public.ai_calls (user_id, call_id, date, reserved_until) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'quizSessions/5e22d776-fa97-4ae8-a060-42909da0de95', '2027-01-07', NULL);
INSERT INTO public.ai_calls (user_id, call_id, date, reserved_until) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'aiQueries/69362d20-5893-4ac6-a360-56a241cf1b21', '2027-01-07', NULL);
INSERT INTO public.ai_calls (user_id, call_id, date, reserved_until) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'aiQueries/a9ce83a3-0898-46a2-88ee-9148ed63a353', '2027-01-07', NULL);

INSERT INTO public.daily_costs (user_id, date, failed_call_count, speech_character_count) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', '2027-01-07', 2, 300);

INSERT INTO public.feedback (id, user_id, message, app_version, created_at) VALUES ('076ae349-3c17-4e2b-a7ad-ad92c247e737', 'd1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'Please add more idioms', '2.0.0', '2027-01-07 09:00:10+00');

INSERT INTO public.purchases (platform, purchase_id, user_id, product_id, purchased_at) VALUES ('ios', 'b3baabcb3e047d0d8d97b1fb46cdea654c5d590aaa988372f7eb69ae5757fd72', 'd1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'ai_plus', '2026-01-01 00:00:00+00');
INSERT INTO public.purchases (platform, purchase_id, user_id, product_id, purchased_at) VALUES ('android', 'play-purchase', 'd1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'ad_free', '2027-01-01 09:00:00+00');

INSERT INTO public.refunds (platform, purchase_id, occurred_at, is_reversed) VALUES ('android', 'play-purchase', '2027-01-02 09:00:00+00', false);

INSERT INTO public.sessions (id, user_id, refresh_token_hash, last_used_at) VALUES ('3c0bba1f-ef51-4406-842b-c544c46bc2d0', 'd1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'a62fb42431a4bfa2dc3b774476ecef37478f1414d4f37f57049326dedc6c2ea0', '2027-01-07 09:00:00.01+00');

INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'candor', '{"wordId":"candor","favorite":true,"bookmarked":false,"mastered":false,"seenAt":null,"unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.110Z","fieldUpdatedAt":{"favorite":"2027-01-07T09:00:00.110Z"}}', 1, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'aiQueries', '69362d20-5893-4ac6-a360-56a241cf1b21', '{"id": "69362d20-5893-4ac6-a360-56a241cf1b21", "prompt": "", "wordId": null, "deleted": true, "provider": "A", "response": "", "createdAt": "2027-01-07T09:00:01.610Z", "isTruncated": false, "previousQueryId": null}', 4, '2027-01-07 09:00:01.73+00');
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'customWords', 'hygge', '{"headword":"hygge","meaning":"Cosy contentment","partOfSpeech":"noun","sentence":"Candles add hygge.","id":"hygge","isDeleted":false,"updatedAt":"2027-01-07T09:00:00.180Z","fieldUpdatedAt":{"headword":"2027-01-07T09:00:00.180Z","meaning":"2027-01-07T09:00:00.180Z","partOfSpeech":"2027-01-07T09:00:00.180Z","sentence":"2027-01-07T09:00:00.180Z","isDeleted":"2027-01-07T09:00:00.180Z"}}', 5, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'lists', 'b7da6a74-78eb-4b7e-9902-b0f8d75d6c2f', '{"id":"b7da6a74-78eb-4b7e-9902-b0f8d75d6c2f","name":"Week 1","isStudiedFirst":true,"isDeleted":false,"updatedAt":"2027-01-07T09:00:01.090Z","fieldUpdatedAt":{"name":"2027-01-07T09:00:00.190Z","isStudiedFirst":"2027-01-07T09:00:01.090Z","isDeleted":"2027-01-07T09:00:00.190Z"}}', 6, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'listMembers', 'b7da6a74-78eb-4b7e-9902-b0f8d75d6c2f/hygge', '{"listId":"b7da6a74-78eb-4b7e-9902-b0f8d75d6c2f","wordId":"hygge","addedAt":"2027-01-07T09:00:00.200Z","index":0,"isDeleted":false,"updatedAt":"2027-01-07T09:00:00.200Z","fieldUpdatedAt":{"addedAt":"2027-01-07T09:00:00.200Z","index":"2027-01-07T09:00:00.200Z","isDeleted":"2027-01-07T09:00:00.200Z"}}', 7, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'listMembers', 'b7da6a74-78eb-4b7e-9902-b0f8d75d6c2f/abate', '{"listId":"b7da6a74-78eb-4b7e-9902-b0f8d75d6c2f","wordId":"abate","addedAt":"2027-01-07T09:00:00.200Z","index":1,"isDeleted":false,"updatedAt":"2027-01-07T09:00:00.200Z","fieldUpdatedAt":{"addedAt":"2027-01-07T09:00:00.200Z","index":"2027-01-07T09:00:00.200Z","isDeleted":"2027-01-07T09:00:00.200Z"}}', 8, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'abate', '{"wordId":"abate","favorite":false,"bookmarked":true,"mastered":true,"seenAt":null,"unlocked":false,"note":"It''s like rebate — 减弱","noteEditId":"bb2aa387-9e5a-4fc5-9953-c3d6eb0d3bb3","review":null,"updatedAt":"2027-01-07T09:00:00.170Z","fieldUpdatedAt":{"bookmarked":"2027-01-07T09:00:00.170Z","mastered":"2027-01-07T09:00:00.170Z","note":"2027-01-07T09:00:00.170Z","noteEditId":"2027-01-07T09:00:00.170Z"}}', 9, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'equivocal', '{"wordId":"equivocal","favorite":false,"bookmarked":false,"mastered":false,"seenAt":"2027-01-07T09:00:00.230Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.230Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.230Z","seenAt":"2027-01-07T09:00:00.230Z"}}', 10, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'mitigate', '{"wordId":"mitigate","favorite":false,"bookmarked":false,"mastered":false,"seenAt":"2027-01-07T09:00:00.280Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.280Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.280Z","seenAt":"2027-01-07T09:00:00.280Z"}}', 11, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'laconic', '{"wordId":"laconic","favorite":true,"bookmarked":false,"mastered":false,"seenAt":"2027-01-07T09:00:00.330Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:01.530Z","fieldUpdatedAt":{"favorite":"2027-01-07T09:00:01.410Z","mastered":"2027-01-07T09:00:01.530Z","seenAt":"2027-01-07T09:00:00.380Z"}}', 12, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'prosaic', '{"wordId":"prosaic","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.390Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.440Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.440Z","seenAt":"2027-01-07T09:00:00.440Z"}}', 13, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'belie', '{"wordId":"belie","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.450Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.500Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.500Z","seenAt":"2027-01-07T09:00:00.500Z"}}', 14, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'ephemeral', '{"wordId":"ephemeral","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.510Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.560Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.560Z","seenAt":"2027-01-07T09:00:00.560Z"}}', 15, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'corroborate', '{"wordId":"corroborate","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.570Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.620Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.620Z","seenAt":"2027-01-07T09:00:00.620Z"}}', 16, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'enervate', '{"wordId":"enervate","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.630Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.680Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.680Z","seenAt":"2027-01-07T09:00:00.680Z"}}', 17, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'lucid', '{"wordId":"lucid","favorite":true,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.690Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:01.410Z","fieldUpdatedAt":{"favorite":"2027-01-07T09:00:01.410Z","mastered":"2027-01-07T09:00:00.740Z","seenAt":"2027-01-07T09:00:00.740Z"}}', 18, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'anomaly', '{"wordId":"anomaly","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.770Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.820Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.820Z","seenAt":"2027-01-07T09:00:00.820Z"}}', 19, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'capricious', '{"wordId":"capricious","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.870Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:00.920Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:00.920Z","seenAt":"2027-01-07T09:00:00.920Z"}}', 20, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'garrulous', '{"wordId":"garrulous","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:00.970Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:01.020Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:01.020Z","seenAt":"2027-01-07T09:00:01.020Z"}}', 21, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'mundane', '{"wordId":"mundane","favorite":false,"bookmarked":false,"mastered":false,"seenAt":"2027-01-07T09:00:01.210Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:01.260Z","fieldUpdatedAt":{"seenAt":"2027-01-07T09:00:01.260Z"}}', 22, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'venal', '{"wordId":"venal","favorite":true,"bookmarked":false,"mastered":false,"seenAt":null,"unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:01.410Z","fieldUpdatedAt":{"favorite":"2027-01-07T09:00:01.410Z"}}', 23, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'progress', 'hygge', '{"wordId":"hygge","favorite":false,"bookmarked":false,"mastered":true,"seenAt":"2027-01-07T09:00:01.540Z","unlocked":false,"note":"","review":null,"updatedAt":"2027-01-07T09:00:01.590Z","fieldUpdatedAt":{"mastered":"2027-01-07T09:00:01.590Z","seenAt":"2027-01-07T09:00:01.590Z"}}', 24, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '449a4822-9fd2-4b87-8c2f-7742f397c496', '{"id":"449a4822-9fd2-4b87-8c2f-7742f397c496","wordId":"equivocal","reviewedAt":"2027-01-07T09:00:00.230Z","localDate":"2027-01-07","rating":"miss","isUndone":false}', 25, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', 'b17478ea-3dfb-4067-a29f-e8c21a7149f1', '{"id":"b17478ea-3dfb-4067-a29f-e8c21a7149f1","wordId":"mitigate","reviewedAt":"2027-01-07T09:00:00.280Z","localDate":"2027-01-07","rating":"miss","isUndone":false}', 26, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '43678bf0-ced1-4918-8a2b-85d8cc248106', '{"id":"43678bf0-ced1-4918-8a2b-85d8cc248106","wordId":"laconic","reviewedAt":"2027-01-07T09:00:00.330Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 27, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', 'aa6b4ebb-baf9-4945-a7f3-810caa9c32d5', '{"id":"aa6b4ebb-baf9-4945-a7f3-810caa9c32d5","wordId":"prosaic","reviewedAt":"2027-01-07T09:00:00.390Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 28, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '95369207-b6e0-48b4-ad2b-d9329cc80639', '{"id":"95369207-b6e0-48b4-ad2b-d9329cc80639","wordId":"belie","reviewedAt":"2027-01-07T09:00:00.450Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 29, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '05c57ccc-2658-4d8f-9b6c-743c764b11c0', '{"id":"05c57ccc-2658-4d8f-9b6c-743c764b11c0","wordId":"ephemeral","reviewedAt":"2027-01-07T09:00:00.510Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 30, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', 'f4af06e4-d637-4962-a4b5-3d32149258f2', '{"id":"f4af06e4-d637-4962-a4b5-3d32149258f2","wordId":"corroborate","reviewedAt":"2027-01-07T09:00:00.570Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 31, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '18c65cf0-1171-4a68-8533-e42a682db9a8', '{"id":"18c65cf0-1171-4a68-8533-e42a682db9a8","wordId":"enervate","reviewedAt":"2027-01-07T09:00:00.630Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 32, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', 'f7bca149-93b4-41d6-97a7-74d930c9a409', '{"id":"f7bca149-93b4-41d6-97a7-74d930c9a409","wordId":"lucid","reviewedAt":"2027-01-07T09:00:00.690Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 33, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', 'b3fef017-c65c-4478-bd95-54340a76a51f', '{"id":"b3fef017-c65c-4478-bd95-54340a76a51f","wordId":"anomaly","reviewedAt":"2027-01-07T09:00:00.770Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 34, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '0eea0abc-5471-4cab-b6cf-df887daad35d', '{"id":"0eea0abc-5471-4cab-b6cf-df887daad35d","wordId":"capricious","reviewedAt":"2027-01-07T09:00:00.870Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 35, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', 'a5d6f152-ab76-4508-8a76-aa64e1ee62d5', '{"id":"a5d6f152-ab76-4508-8a76-aa64e1ee62d5","wordId":"garrulous","reviewedAt":"2027-01-07T09:00:00.970Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 36, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '525825a5-12ba-4e7b-bf50-f596a1ffeee3', '{"id":"525825a5-12ba-4e7b-bf50-f596a1ffeee3","wordId":"prosaic","reviewedAt":"2027-01-07T09:00:01.150Z","localDate":"2027-01-07","rating":"recall","isUndone":false}', 37, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '20a363e8-0cc2-4d7a-b40d-f1e70b668f8c', '{"id":"20a363e8-0cc2-4d7a-b40d-f1e70b668f8c","wordId":"mundane","reviewedAt":"2027-01-07T09:00:01.210Z","localDate":"2027-01-07","rating":"recall","isUndone":false}', 38, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', 'a8e96a38-2283-4850-bfe6-997f2353db94', '{"id":"a8e96a38-2283-4850-bfe6-997f2353db94","wordId":"corroborate","reviewedAt":"2027-01-07T09:00:01.350Z","localDate":"2027-01-07","rating":"miss","isUndone":false}', 39, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '6605043f-cb61-4d6a-9f9b-bea9e947928b', '{"id":"6605043f-cb61-4d6a-9f9b-bea9e947928b","wordId":"laconic","reviewedAt":"2027-01-07T09:00:01.420Z","localDate":"2027-01-07","rating":"recall","isUndone":false}', 40, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', 'c2791130-1fb5-420f-ba66-af91a357772b', '{"id":"c2791130-1fb5-420f-ba66-af91a357772b","wordId":"laconic","reviewedAt":"2027-01-07T09:00:01.480Z","localDate":"2027-01-07","rating":"miss","isUndone":false}', 41, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'reviews', '45171a72-92d4-4f04-b6d2-93ae255dbd10', '{"id":"45171a72-92d4-4f04-b6d2-93ae255dbd10","wordId":"hygge","reviewedAt":"2027-01-07T09:00:01.540Z","localDate":"2027-01-07","rating":"known","isUndone":false}', 42, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'studyDays', 'd0f4ee51-c484-4970-9445-eb358832511d', '{"id":"d0f4ee51-c484-4970-9445-eb358832511d","date":"2027-01-07","utcOffsetMinutes":0,"answerCount":18,"planCardCount":12,"planMs":46000,"formatCounts":{"meaning":{"answerCount":3,"credit":3},"gre-sentence-equivalence":{"answerCount":1,"credit":1}},"version":30}', 43, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'quizSessions', '5e22d776-fa97-4ae8-a060-42909da0de95', '{"id":"5e22d776-fa97-4ae8-a060-42909da0de95","provider":"A","source":"all","questionCount":5,"status":"in_progress","score":0,"createdAt":"2027-01-07T09:00:01.300Z","completedAt":null,"wordIds":["corroborate","laconic","equivocal","belie","ephemeral"],"questions":[{"wordId":"corroborate","stem":"Police doubted his alibi until they found camera footage to _____ it.","options":["alleviate","burgeon","deride","corroborate"],"correctIndex":3,"explanation":"Sample question. corroborate: To support a statement or theory with further evidence.","sessionId":"5e22d776-fa97-4ae8-a060-42909da0de95","index":0,"chosenIndex":0,"answeredAt":"2027-01-07T09:00:01.340Z"},{"wordId":"laconic","stem":"Unlike his chatty sister, Omar is _____ and rarely says more than yes or no.","options":["prudent","pragmatic","laconic","precarious"],"correctIndex":2,"explanation":"Sample question. laconic: Using very few words.","sessionId":"5e22d776-fa97-4ae8-a060-42909da0de95","index":1,"chosenIndex":null,"answeredAt":null},{"wordId":"equivocal","stem":"Asked if she would run, the senator gave an _____ reply that could mean yes or no.","options":["ingenuous","futile","equivocal","laconic"],"correctIndex":2,"explanation":"Sample question. equivocal: Open to more than one meaning, often on purpose; uncertain.","sessionId":"5e22d776-fa97-4ae8-a060-42909da0de95","index":2,"chosenIndex":null,"answeredAt":null},{"wordId":"belie","stem":"His quick step and smooth face _____ his age, for he is nearly eighty.","options":["impede","belie","castigate","placate"],"correctIndex":1,"explanation":"Sample question. belie: To give a false idea of something.","sessionId":"5e22d776-fa97-4ae8-a060-42909da0de95","index":3,"chosenIndex":null,"answeredAt":null},{"wordId":"ephemeral","stem":"The beauty of cherry blossoms is _____, for the petals fall within a week.","options":["tenacious","verbose","ephemeral","ambivalent"],"correctIndex":2,"explanation":"Sample question. ephemeral: Lasting only a very short time.","sessionId":"5e22d776-fa97-4ae8-a060-42909da0de95","index":4,"chosenIndex":null,"answeredAt":null}]}', 44, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'practiceSessions', '5dd6b69e-1782-4d15-9a8d-accf407f82ca', '{"id":"5dd6b69e-1782-4d15-9a8d-accf407f82ca","mode":"exam","timeLimitMs":null,"createdAt":"2027-01-07T09:00:01.110Z","completedAt":null,"items":[{"question":{"id":"gre-sentence-equivalence-005","format":"gre-sentence-equivalence","text":"Villagers attributed the lights over the marsh to restless spirits, but the true explanation proved disappointingly _____: headlights from a distant road.","wordIds":["prosaic","mundane"],"parts":[{"options":["uncanny","convoluted","elusive","eerie","prosaic","mundane"],"correctAnswers":["prosaic","mundane"],"optionNotes":["Eerily strange; that describes the villagers'' version, not headlights.","Very complicated; the explanation takes only five words.","Hard to find; the explanation was found.","Ghostly; that describes the villagers'' version, not headlights.","Ordinary and without romance.","Belonging to everyday life."]}],"explanation":"\"Headlights from a distant road,\" set against \"restless spirits,\" is an ordinary explanation."},"answer":[["prosaic","mundane"]],"answeredAt":"2027-01-07T09:00:01.120Z","elapsedMs":0},{"question":{"id":"gre-sentence-equivalence-105","format":"gre-sentence-equivalence","text":"Applicants complained that the awards were wholly _____, since identical proposals met opposite fates and the judges could cite no criteria at all.","wordIds":["arbitrary","capricious"],"parts":[{"options":["paltry","capricious","belated","methodical","arbitrary","systematic"],"correctAnswers":["capricious","arbitrary"],"optionNotes":["Insultingly small; the complaint is not about size.","Following no steady principle.","Late; timing is never mentioned.","Orderly; the judges had no criteria.","Based on whim, not reason.","Following a plan; the judges had no criteria."]}],"explanation":"\"Identical proposals met opposite fates\" with \"no criteria,\" so the decisions followed no rule."},"answer":null,"answeredAt":null,"elapsedMs":0},{"question":{"id":"gre-text-completion-150","format":"gre-text-completion","text":"It was once treated as a simple _____ of medicine, too obvious to need proof, that patients recover best in bed. When the advice was finally tested, it proved far from _____: prolonged rest actually _____ the body, draining the muscles of strength.","wordIds":["axiom","sound","enervate"],"parts":[{"options":["paradox","heresy","axiom"],"correctAnswers":["axiom"],"optionNotes":["A seeming contradiction; it seemed obvious.","A forbidden belief; everyone accepted it.","A truth accepted without proof."],"wordIds":["axiom"]},{"options":["detrimental","sound","fallacious"],"correctAnswers":["sound"],"optionNotes":["Harmful; the test showed that it is harmful.","Well founded and reliable.","Mistaken; after \"far from,\" that would confirm the advice."],"wordIds":["sound"]},{"options":["fortifies","enervates","galvanizes"],"correctAnswers":["enervates"],"optionNotes":["Strengthens; that was the old belief.","Leaves weak and without energy.","Rouses; the muscles lose strength."],"wordIds":["enervate"]}],"explanation":"\"Too obvious to need proof\" gives the first blank, and \"draining the muscles of strength\" shows that the advice was bad."},"answer":null,"answeredAt":null,"elapsedMs":0},{"question":{"id":"gre-sentence-equivalence-050","format":"gre-sentence-equivalence","text":"The reformers did not expect to abolish poverty; they sought only to _____ the conditions in the tenements by installing clean water and ventilation.","wordIds":["ameliorate","mitigate"],"parts":[{"options":["worsen","mitigate","romanticize","ameliorate","compound","document"],"correctAnswers":["ameliorate","mitigate"],"optionNotes":["Make poorer; clean water is an improvement.","Make less harsh or harmful.","Make seem ideal; the reformers changed reality instead.","Make a bad situation better.","Add to; clean water is an improvement.","Record; installing pipes is action, not description."]}],"explanation":"\"Installing clean water and ventilation\" improves bad conditions without ending poverty."},"answer":null,"answeredAt":null,"elapsedMs":0},{"question":{"id":"gre-text-completion-165","format":"gre-text-completion","text":"Scientific revolutions often begin with a single _____, some stubborn observation that the reigning theory cannot accommodate and that most researchers would prefer to ignore.","wordIds":["anomaly"],"parts":[{"options":["consensus","anomaly","panacea","axiom","corollary"],"correctAnswers":["anomaly"],"optionNotes":["General agreement; the observation disrupts agreement.","Something that breaks the pattern.","A cure-all; this creates a problem.","An accepted truth; researchers would not ignore that.","A natural consequence; the theory would accommodate that."]}],"explanation":"An \"observation that the reigning theory cannot accommodate\" does not fit the pattern."},"answer":null,"answeredAt":null,"elapsedMs":0}]}', 45, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'questionResults', 'gre-sentence-equivalence-005', '{"questionId":"gre-sentence-equivalence-005","isCorrect":true,"answeredAt":"2027-01-07T09:00:01.140Z"}', 46, NULL);
INSERT INTO public.synced_records (user_id, collection, record_id, record, revision, deleted_at) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'aiQueries', 'a9ce83a3-0898-46a2-88ee-9148ed63a353', '{"id":"a9ce83a3-0898-46a2-88ee-9148ed63a353","wordId":"abate","provider":"B","prompt":"What does abate mean?","createdAt":"2027-01-07T09:00:06.810Z","deleted":false,"previousQueryId":null,"response":"**abate** (verb): To become less strong or intense.\n\n- The storm finally abated shortly before dawn.\n- The ferry stayed in port all morning, waiting for the fierce winds to abate.\n\nClose in meaning: subside, wane, ebb, diminish.\n\nThis is a sample answer from the word list.","isTruncated":false}', 47, NULL);

INSERT INTO public.used_nonces (nonce_hash, expires_at) VALUES ('4cff87668ca7df8394adff97721ba63cba666cb953d7d639d23df90548380f9b', '2027-01-07 13:00:00+00');

INSERT INTO public.users (id, provider, subject, email, encrypted_apple_token, settings, resets, history_cleared_at, created_at, stored_byte_count) VALUES ('d1ff7c4a-4d7f-41b4-b55c-33a09b4789b9', 'google', 'ada', 'ada@example.com', NULL, '{"theme":"dark","selectedExam":"GRE","defaultQuizCount":5,"defaultProvider":"B","voice":2,"accent":"en-GB","translationLanguage":"es","hasAiConsent":true,"isCardsOnly":false,"isSoundEnabled":false,"examDate":"2027-03-04","dailyMinutes":20,"knownBandCount":0,"updatedAt":"2027-01-07T09:00:00.150Z","fieldUpdatedAt":{"theme":"2027-01-07T09:00:00.150Z","selectedExam":"2027-01-07T09:00:00.150Z","defaultQuizCount":"2027-01-07T09:00:00.150Z","defaultProvider":"2027-01-07T09:00:00.150Z","voice":"2027-01-07T09:00:00.150Z","accent":"2027-01-07T09:00:00.150Z","translationLanguage":"2027-01-07T09:00:00.150Z","hasAiConsent":"2027-01-07T09:00:00.150Z","isSoundEnabled":"2027-01-07T09:00:00.150Z","examDate":"2027-01-07T09:00:00.150Z","dailyMinutes":"2027-01-07T09:00:00.150Z"}}', '{"bookmarked":"2027-01-07T09:00:00.160Z"}', '2027-01-07 09:00:01.65+00', '2027-01-07 09:00:00+00', 17061);

SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 5, true);

SELECT pg_catalog.setval('public.synced_records_revision_seq', 47, true);

ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.ai_calls
    ADD CONSTRAINT ai_calls_user_id_call_id_pk PRIMARY KEY (user_id, call_id);

ALTER TABLE ONLY public.daily_costs
    ADD CONSTRAINT daily_costs_user_id_date_pk PRIMARY KEY (user_id, date);

ALTER TABLE ONLY public.feedback
    ADD CONSTRAINT feedback_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_platform_purchase_id_pk PRIMARY KEY (platform, purchase_id);

ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_platform_purchase_id_pk PRIMARY KEY (platform, purchase_id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_refresh_token_hash_unique UNIQUE (refresh_token_hash);

ALTER TABLE ONLY public.synced_records
    ADD CONSTRAINT synced_records_user_id_collection_record_id_pk PRIMARY KEY (user_id, collection, record_id);

ALTER TABLE ONLY public.used_nonces
    ADD CONSTRAINT used_nonces_pkey PRIMARY KEY (nonce_hash);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_provider_subject_unique UNIQUE (provider, subject);

CREATE INDEX feedback_user_id_index ON public.feedback USING btree (user_id);

CREATE INDEX purchases_user_id_index ON public.purchases USING btree (user_id);

CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);

CREATE INDEX synced_records_deleted_at_index ON public.synced_records USING btree (deleted_at) WHERE (deleted_at IS NOT NULL);

CREATE INDEX synced_records_user_id_revision_index ON public.synced_records USING btree (user_id, revision) WHERE (revision > 0);

CREATE TRIGGER count_deleted_bytes AFTER DELETE ON public.synced_records REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.update_stored_byte_counts();

CREATE TRIGGER count_inserted_bytes AFTER INSERT ON public.synced_records REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.update_stored_byte_counts();

CREATE TRIGGER count_updated_bytes AFTER UPDATE ON public.synced_records REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.update_stored_byte_counts();

ALTER TABLE ONLY public.ai_calls
    ADD CONSTRAINT ai_calls_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.daily_costs
    ADD CONSTRAINT daily_costs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.feedback
    ADD CONSTRAINT feedback_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.synced_records
    ADD CONSTRAINT synced_records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
