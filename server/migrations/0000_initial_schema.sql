CREATE TYPE "public"."sign_in_method" AS ENUM('code', 'password');--> statement-breakpoint
CREATE TYPE "public"."moderation_action_type" AS ENUM('hide', 'restore', 'dismiss', 'suspend', 'lift_suspension');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('not_exist', 'wrong_location', 'wrong_info', 'inappropriate_photo', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_state" AS ENUM('open', 'dismissed', 'actioned');--> statement-breakpoint
CREATE TYPE "public"."hidden_reason" AS ENUM('reports', 'moderator', 'suspension');--> statement-breakpoint
CREATE TYPE "public"."osm_element_type" AS ENUM('node', 'way', 'relation');--> statement-breakpoint
CREATE TYPE "public"."spot_status" AS ENUM('active', 'hidden', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."spot_type" AS ENUM('bench', 'table', 'viewpoint', 'fountain', 'toilet', 'bin');--> statement-breakpoint
CREATE TYPE "public"."sun_exposure" AS ENUM('unknown', 'shaded', 'sunny');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('user', 'moderator');--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"method" "sign_in_method" NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favourites_user_id_spot_id_pk" PRIMARY KEY("user_id","spot_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" "moderation_action_type" NOT NULL,
	"moderator_id" uuid,
	"target_spot_id" uuid,
	"target_user_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"spot_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"storage_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"position" smallint NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "photos_storage_key_unique" UNIQUE("storage_key"),
	CONSTRAINT "photos_position_range" CHECK (position BETWEEN 0 AND 4)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"spot_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"comment" text,
	"state" "report_state" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"type" "spot_type" NOT NULL,
	"name" text,
	"description" text,
	"lat" double precision,
	"lng" double precision,
	"sun_exposure" "sun_exposure" DEFAULT 'unknown' NOT NULL,
	"wheelchair_accessible" boolean DEFAULT false NOT NULL,
	"parking_nearby" boolean DEFAULT false NOT NULL,
	"nice_view" boolean DEFAULT false NOT NULL,
	"calm" boolean DEFAULT false NOT NULL,
	"covered" boolean DEFAULT false NOT NULL,
	"backrest" boolean,
	"fee" boolean,
	"changing_table" boolean,
	"status" "spot_status" DEFAULT 'active' NOT NULL,
	"hidden_reason" "hidden_reason",
	"open_report_count" integer DEFAULT 0 NOT NULL,
	"flagged_at" timestamp (3) with time zone,
	"last_confirmed_on" date,
	"osm_type" "osm_element_type",
	"osm_id" bigint,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"near_bits" smallint DEFAULT 0 NOT NULL,
	"random_draw" double precision DEFAULT random() NOT NULL,
	"rank" double precision GENERATED ALWAYS AS (random_draw * CASE WHEN type IN ('table', 'viewpoint', 'fountain', 'toilet') THEN 0.2 ELSE 1 END) STORED NOT NULL,
	"tier" smallint GENERATED ALWAYS AS (width_bucket(random_draw * CASE WHEN type IN ('table', 'viewpoint', 'fountain', 'toilet') THEN 0.2 ELSE 1 END, '{0,0.00006,0.00025,0.001,0.004,0.016,0.06,0.25}'::float8[])) STORED NOT NULL,
	"type_key" smallint GENERATED ALWAYS AS (CASE type WHEN 'bench' THEN 0 WHEN 'table' THEN 1 WHEN 'viewpoint' THEN 2 WHEN 'fountain' THEN 3 WHEN 'toilet' THEN 4 WHEN 'bin' THEN 5 END) STORED NOT NULL,
	"attribute_key" smallint GENERATED ALWAYS AS (wheelchair_accessible::int + 2 * parking_nearby::int + 4 * nice_view::int + 8 * calm::int + 16 * covered::int + 32 * CASE sun_exposure WHEN 'unknown' THEN 0 WHEN 'shaded' THEN 1 WHEN 'sunny' THEN 2 END) STORED NOT NULL,
	CONSTRAINT "spots_complete_unless_deleted" CHECK (status = 'deleted' OR num_nulls(owner_id, lat, lng) = 0),
	CONSTRAINT "spots_coordinate_range" CHECK (abs(lat) <= 90 AND abs(lng) <= 180),
	CONSTRAINT "spots_hidden_has_reason" CHECK ((status = 'hidden') = (hidden_reason IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"phone" text,
	"display_name" text NOT NULL,
	"role" "user_role" DEFAULT 'user' NOT NULL,
	"password_hash" text,
	"language" text DEFAULT 'en' NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_target_spot_id_spots_id_fk" FOREIGN KEY ("target_spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked_user" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_by_moderator" ON "moderation_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_by_target_user" ON "moderation_actions" USING btree ("target_user_id");--> statement-breakpoint
CREATE INDEX "photos_by_owner" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open_per_reporter" ON "reports" USING btree ("spot_id","reporter_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "reports_by_spot" ON "reports" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "spots_by_osm_element" ON "spots" USING btree ("osm_type","osm_id") WHERE osm_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "spots_by_owner" ON "spots" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "spots_reported" ON "spots" USING btree ("flagged_at","id") WHERE open_report_count > 0 OR hidden_reason = 'reports';--> statement-breakpoint
CREATE INDEX "spots_hidden" ON "spots" USING btree ("flagged_at","id") WHERE status = 'hidden';--> statement-breakpoint
CREATE INDEX "users_moderators" ON "users" USING btree ("id") WHERE role = 'moderator';