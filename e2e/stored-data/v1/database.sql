-- A database of release 1.0.0 on 2027-01-06. It holds the account of signed-in-device.json.

-- Schema

CREATE TABLE "ai_calls" (
	"user_id" uuid NOT NULL,
	"call_id" text NOT NULL,
	"date" date NOT NULL,
	"reserved_until" timestamp with time zone,
	CONSTRAINT "ai_calls_user_id_call_id_pk" PRIMARY KEY("user_id","call_id")
);
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"message" text NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE "purchases" (
	"platform" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid,
	"product_id" text NOT NULL,
	"purchased_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchases_platform_purchase_id_pk" PRIMARY KEY("platform","purchase_id")
);
CREATE TABLE "refunds" (
	"platform" text NOT NULL,
	"purchase_id" text NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"is_reversed" boolean NOT NULL,
	CONSTRAINT "refunds_platform_purchase_id_pk" PRIMARY KEY("platform","purchase_id")
);
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
CREATE TABLE "synced_records" (
	"user_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"record_id" text NOT NULL,
	"record" json NOT NULL,
	"revision" bigserial NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "synced_records_user_id_collection_record_id_pk" PRIMARY KEY("user_id","collection","record_id")
);
CREATE TABLE "used_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"email" text,
	"encrypted_apple_token" text,
	"settings" json,
	"resets" json DEFAULT '{}'::json NOT NULL,
	"history_cleared_at" timestamp with time zone,
	"record_counts" json DEFAULT '{}'::json NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_provider_subject_unique" UNIQUE("provider","subject")
);
ALTER TABLE "ai_calls" ADD CONSTRAINT "ai_calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "synced_records" ADD CONSTRAINT "synced_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");
CREATE INDEX "synced_records_user_id_revision_index" ON "synced_records" USING btree ("user_id","revision");
CREATE INDEX "synced_records_deleted_at_index" ON "synced_records" USING btree ("deleted_at") WHERE "synced_records"."deleted_at" is not null;

CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint);
INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES
  ('c419229ce2286aab9114220aff24289ba4ddf2668df1342ece49e1e366d6dc1a', 1799362304000);

-- Rows

-- encrypted_apple_token is "apple-refresh-token", encrypted with the secret "fixture-secret".
INSERT INTO users (id, provider, subject, email, created_at, history_cleared_at, encrypted_apple_token, record_counts, resets, settings) VALUES
  ('11111111-1111-4111-8111-111111111111', 'apple', 'ada', 'ada@example.com',
   '2027-01-01T09:00:00.000Z', '2027-01-03T09:00:00.000Z',
   'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..SIT0ercDaXEZM9wl.yKE4_CDvY4yBwtuMYjxiNSUXbw.rLDpBNSGbYys5iAO0qbtNA',
   '{"progress":2,"quizSessions":1,"studyDays":1}',
   '{"favorite":"2027-01-02T09:00:00.000Z","bookmarked":"2027-01-02T09:00:00.000Z",
    "mastered":"2027-01-02T09:00:00.000Z","seenAt":"2027-01-02T09:00:00.000Z",
    "review":"2027-01-02T09:00:00.000Z"}',
   '{"theme":"dark","selectedExam":"SAT","defaultQuizCount":15,"defaultProvider":"B","voice":2,
    "accent":"en-GB","hasAiConsent":true,"examDate":"2027-03-13","dailyMinutes":20,
    "knownBandCount":2,"updatedAt":"2027-01-01T09:00:00.000Z",
    "fieldUpdatedAt":{"theme":"2027-01-01T09:00:00.000Z",
    "selectedExam":"2027-01-01T09:00:00.000Z","defaultQuizCount":"2027-01-01T09:00:00.000Z",
    "defaultProvider":"2027-01-01T09:00:00.000Z","voice":"2027-01-01T09:00:00.000Z",
    "accent":"2027-01-01T09:00:00.000Z","hasAiConsent":"2027-01-01T09:00:00.000Z",
    "examDate":"2027-01-01T09:00:00.000Z","dailyMinutes":"2027-01-01T09:00:00.000Z",
    "knownBandCount":"2027-01-01T09:00:00.000Z"}}');

-- The rows get the revisions 1 to 7. The first is a tombstone.
INSERT INTO synced_records (user_id, collection, record_id, deleted_at, record) VALUES
  ('11111111-1111-4111-8111-111111111111', 'aiQueries', '44444444-4444-4444-8444-444444444440', '2027-01-03T09:00:00.000Z',
   '{"id":"44444444-4444-4444-8444-444444444440","wordId":null,"provider":"A","prompt":"",
    "response":"","createdAt":"2027-01-02T09:00:00.000Z","deleted":true,"previousQueryId":null,
    "isTruncated":false}'),
  ('11111111-1111-4111-8111-111111111111', 'aiQueries', '44444444-4444-4444-8444-444444444441', NULL,
   '{"id":"44444444-4444-4444-8444-444444444441","wordId":"abate","provider":"A",
    "prompt":"Define abate","response":"To **lessen**.","createdAt":"2027-01-04T09:00:00.000Z",
    "deleted":false,"previousQueryId":null,"isTruncated":false}'),
  ('11111111-1111-4111-8111-111111111111', 'aiQueries', '44444444-4444-4444-8444-444444444442', NULL,
   '{"id":"44444444-4444-4444-8444-444444444442","wordId":null,"provider":"B",
    "prompt":"An example?","response":"The wind","createdAt":"2027-01-04T10:00:00.000Z",
    "deleted":false,"previousQueryId":"44444444-4444-4444-8444-444444444441","isTruncated":true}'),
  ('11111111-1111-4111-8111-111111111111', 'progress', 'abate', NULL,
   '{"wordId":"abate","favorite":true,"bookmarked":true,"mastered":true,
    "seenAt":"2027-01-05T09:00:00.000Z","unlocked":true,"note":"Like “rebate”: less to pay",
    "review":{"stability":3.2,"difficulty":5.1,"lastReviewDate":"2027-01-05",
    "dueDate":"2027-01-08","missCount":1},"updatedAt":"2027-01-05T09:00:00.000Z",
    "fieldUpdatedAt":{"favorite":"2027-01-05T09:00:00.000Z",
    "bookmarked":"2027-01-05T09:00:00.000Z","mastered":"2027-01-05T09:00:00.000Z",
    "seenAt":"2027-01-05T09:00:00.000Z","unlocked":"2027-01-05T09:00:00.000Z",
    "note":"2027-01-05T09:00:00.000Z","review":"2027-01-05T09:00:00.000Z"}}'),
  ('11111111-1111-4111-8111-111111111111', 'quizSessions', '22222222-2222-4222-8222-222222222222', NULL,
   '{"id":"22222222-2222-4222-8222-222222222222","provider":"A","source":"favorites",
    "questionCount":2,"status":"in_progress","score":1,"createdAt":"2027-01-05T09:00:00.000Z",
    "completedAt":null,"wordIds":["abate","candor"],
    "questions":[{"sessionId":"22222222-2222-4222-8222-222222222222","index":0,"wordId":"abate",
    "stem":"The storm began to ____.","options":["abate","extol","mimic","deride"],
    "correctIndex":0,"explanation":"To abate is to lessen.","chosenIndex":0,
    "answeredAt":"2027-01-05T10:00:00.000Z"},
    {"sessionId":"22222222-2222-4222-8222-222222222222","index":1,"wordId":"candor",
    "stem":"She admitted it with ____.","options":["guile","candor","torpor","rancor"],
    "correctIndex":1,"explanation":"Candor is frankness.","chosenIndex":null,
    "answeredAt":null}]}'),
  ('11111111-1111-4111-8111-111111111111', 'studyDays', '33333333-3333-4333-8333-333333333333', NULL,
   '{"id":"33333333-3333-4333-8333-333333333333","date":"2027-01-05","utcOffsetMinutes":330,
    "answerCount":12,"planCardCount":9,"version":14}'),
  ('11111111-1111-4111-8111-111111111111', 'progress', 'candor', NULL,
   '{"wordId":"candor","favorite":true,"bookmarked":false,"mastered":false,"seenAt":null,
    "unlocked":false,"note":"","review":null,"updatedAt":"2027-01-06T09:00:00.000Z",
    "fieldUpdatedAt":{"favorite":"2027-01-06T09:00:00.000Z"}}');

-- The hash of the refresh token in signed-in-device.json.
INSERT INTO sessions (user_id, last_used_at, refresh_token_hash) VALUES
  ('11111111-1111-4111-8111-111111111111', '2027-01-06T09:00:00.000Z',
   'ff7572c6cfd85f0bee144a24b87e12251adac446972ad108e9df18f964a9b4eb');

-- The hash of "fixture-nonce".
INSERT INTO used_nonces (nonce_hash, expires_at) VALUES
  ('4cff87668ca7df8394adff97721ba63cba666cb953d7d639d23df90548380f9b', '2027-01-06T13:00:00.000Z');

-- A completed call on an earlier day, one today, and a reservation that has expired.
INSERT INTO ai_calls (user_id, call_id, date, reserved_until) VALUES
  ('11111111-1111-4111-8111-111111111111', 'aiQueries/44444444-4444-4444-8444-444444444441', '2027-01-04', NULL),
  ('11111111-1111-4111-8111-111111111111', 'quizSessions/22222222-2222-4222-8222-222222222222', '2027-01-06', NULL),
  ('11111111-1111-4111-8111-111111111111', 'aiQueries/44444444-4444-4444-8444-444444444443', '2027-01-06', '2027-01-06T09:00:00.000Z');

INSERT INTO purchases (platform, purchase_id, user_id, product_id, purchased_at) VALUES
  ('ios', '2000000001', '11111111-1111-4111-8111-111111111111', 'ai_plus', '2027-01-01T09:00:00.000Z'),
  ('android', 'play-purchase', '11111111-1111-4111-8111-111111111111', 'ad_free', '2027-01-01T09:00:00.000Z');

INSERT INTO refunds (platform, purchase_id, occurred_at, is_reversed) VALUES
  ('android', 'play-purchase', '2027-01-02T09:00:00.000Z', false);

INSERT INTO feedback (user_id, message, app_version, created_at) VALUES
  ('11111111-1111-4111-8111-111111111111', 'Please add more idioms', '1.0.0', '2027-01-04T09:00:00.000Z');
