CREATE TABLE "code_attempts" (
	"phone" text PRIMARY KEY NOT NULL,
	"failure_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_users" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" text PRIMARY KEY NOT NULL,
	"push_token" uuid NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "referral_redemptions" (
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "referral_redemptions_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"phone" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "verification_codes_phone_purpose_pk" PRIMARY KEY("phone","purpose")
);
--> statement-breakpoint
CREATE TABLE "care_acts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"horse_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"product" text,
	"batch" text,
	"dose" text,
	"practitioner" text,
	"notes" text,
	"prescription_ids" uuid[] NOT NULL,
	"administration_route" text,
	"treatment_end_date" date,
	"withdrawal_days" integer,
	CONSTRAINT "care_acts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "horses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"id_number" text,
	"microchip" text,
	"sex" text NOT NULL,
	"birth_date" date,
	"breed" text,
	"colour" text,
	"photo_key" uuid,
	"owner_details" text,
	CONSTRAINT "horses_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"horse_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"type" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sequence_number" integer NOT NULL,
	"transfer_id" uuid,
	"counterpart" text,
	"reason" text NOT NULL,
	"note" text,
	CONSTRAINT "movements_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"reminders" boolean NOT NULL,
	"sync" boolean NOT NULL,
	"referral" boolean NOT NULL,
	"default_remind_minutes" integer NOT NULL,
	CONSTRAINT "notification_prefs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"address" text,
	"place_code" text,
	"type" text NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "places_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "planned_acts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"horse_ids" uuid[] NOT NULL,
	"category" text NOT NULL,
	"care_kind" text,
	"title" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"remind_minutes" integer NOT NULL,
	"repeat_unit" text,
	"repeat_every" integer,
	"status" text NOT NULL,
	"done_care_act_id" uuid,
	CONSTRAINT "planned_acts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "prescriptions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"horse_ids" uuid[] NOT NULL,
	"care_act_id" uuid,
	"pages" jsonb NOT NULL,
	CONSTRAINT "prescriptions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"display_name" text NOT NULL,
	"keeper_number" text,
	"country" text NOT NULL,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"code" text NOT NULL,
	"active" boolean NOT NULL,
	"activated_at" timestamp (3) with time zone,
	"referred_count" integer NOT NULL,
	"phone" text,
	CONSTRAINT "referrals_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "referrals_code_unique" UNIQUE("code"),
	CONSTRAINT "referrals_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "sync_state" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"database_fingerprint" text
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referral_redemptions" ADD CONSTRAINT "referral_redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_acts" ADD CONSTRAINT "care_acts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "horses" ADD CONSTRAINT "horses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movements" ADD CONSTRAINT "movements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_acts" ADD CONSTRAINT "planned_acts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "care_acts_user_id_version_index" ON "care_acts" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "horses_user_id_version_index" ON "horses" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "movements_user_id_version_index" ON "movements" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "notification_prefs_user_id_version_index" ON "notification_prefs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "places_user_id_version_index" ON "places" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "planned_acts_user_id_version_index" ON "planned_acts" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "prescriptions_user_id_version_index" ON "prescriptions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "profiles_user_id_version_index" ON "profiles" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "referrals_user_id_version_index" ON "referrals" USING btree ("user_id","version");