CREATE TABLE "daily_costs" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"failed_call_count" integer DEFAULT 0 NOT NULL,
	"speech_character_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "daily_costs_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
ALTER TABLE "daily_costs" ADD CONSTRAINT "daily_costs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;