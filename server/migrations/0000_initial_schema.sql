CREATE TYPE "public"."language" AS ENUM('ja', 'en', 'zh', 'ko');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('visitor', 'editor', 'admin');--> statement-breakpoint
CREATE TYPE "public"."city" AS ENUM('izumo', 'matsue', 'yasugi', 'yonago', 'sakaiminato');--> statement-breakpoint
CREATE TYPE "public"."collection" AS ENUM('spots', 'courses', 'events', 'frames');--> statement-breakpoint
CREATE TYPE "public"."genre" AS ENUM('sight', 'shrine_temple', 'food', 'shop', 'onsen', 'lodging', 'nature');--> statement-breakpoint
CREATE TYPE "public"."orientation" AS ENUM('portrait', 'landscape');--> statement-breakpoint
CREATE TYPE "public"."like_target_type" AS ENUM('spot', 'course');--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" "language" NOT NULL,
	"remaining_attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"ui_language" "language" DEFAULT 'ja' NOT NULL,
	"social_linked" boolean DEFAULT false NOT NULL,
	"role" "role" DEFAULT 'visitor' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "catalog_state" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "catalog_state_single_row" CHECK ("catalog_state"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "content_versions" (
	"collection" "collection" NOT NULL,
	"item_id" text NOT NULL,
	"revision" integer NOT NULL,
	"action" text NOT NULL,
	"snapshot" jsonb NOT NULL,
	"author_id" uuid,
	"author_name" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "content_versions_collection_item_id_revision_pk" PRIMARY KEY("collection","item_id","revision")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" text PRIMARY KEY NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer NOT NULL,
	"retired_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb DEFAULT '{"ja":"","en":"","zh":"","ko":""}'::jsonb NOT NULL,
	"stop_spot_ids" text[] NOT NULL,
	"distance_km" double precision NOT NULL,
	"duration_min" integer NOT NULL,
	"polyline" jsonb NOT NULL,
	"local_pick" boolean DEFAULT false NOT NULL,
	CONSTRAINT "courses_stop_count" CHECK (cardinality("courses"."stop_spot_ids") between 2 and 15)
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer NOT NULL,
	"retired_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	"title" jsonb NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"city" "city" NOT NULL,
	"venue_spot_id" text,
	"description" jsonb DEFAULT '{"ja":"","en":"","zh":"","ko":""}'::jsonb NOT NULL,
	"source_note" jsonb DEFAULT '{"ja":"","en":"","zh":"","ko":""}'::jsonb NOT NULL,
	CONSTRAINT "events_date_order" CHECK ("events"."end_date" >= "events"."start_date")
);
--> statement-breakpoint
CREATE TABLE "frames" (
	"id" text PRIMARY KEY NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer NOT NULL,
	"retired_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	"name" jsonb NOT NULL,
	"overlay_url" text NOT NULL,
	"orientation" "orientation" NOT NULL,
	"mascot" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"detail_data" "bytea" NOT NULL,
	"list_data" "bytea" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" text PRIMARY KEY NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer NOT NULL,
	"retired_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	"name" jsonb NOT NULL,
	"name_kana" text DEFAULT '' NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"genre" "genre" NOT NULL,
	"city" "city" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address_text" jsonb DEFAULT '{"ja":"","en":"","zh":"","ko":""}'::jsonb NOT NULL,
	"sights" jsonb DEFAULT '{"ja":"","en":"","zh":"","ko":""}'::jsonb NOT NULL,
	"access" jsonb DEFAULT '{"ja":"","en":"","zh":"","ko":""}'::jsonb NOT NULL,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"photo_credits" text[] DEFAULT '{}' NOT NULL,
	"opening_hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"hours_note" jsonb DEFAULT '{"ja":"","en":"","zh":"","ko":""}'::jsonb NOT NULL,
	"fee_text" jsonb DEFAULT '{"ja":"","en":"","zh":"","ko":""}'::jsonb NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"website" text DEFAULT '' NOT NULL,
	"news" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"local_pick" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"spot_id" text NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "favorites_user_id_spot_id_pk" PRIMARY KEY("user_id","spot_id")
);
--> statement-breakpoint
CREATE TABLE "like_counts" (
	"target_type" "like_target_type" NOT NULL,
	"target_id" text NOT NULL,
	"like_count" integer NOT NULL,
	CONSTRAINT "like_counts_target_type_target_id_pk" PRIMARY KEY("target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"user_id" uuid NOT NULL,
	"target_type" "like_target_type" NOT NULL,
	"target_id" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "likes_user_id_target_type_target_id_pk" PRIMARY KEY("user_id","target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "saved_locations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "saved_locations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_versions" ADD CONSTRAINT "content_versions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_venue_spot_id_spots_id_fk" FOREIGN KEY ("venue_spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_locations" ADD CONSTRAINT "saved_locations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "content_versions_author_index" ON "content_versions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "courses_sync_index" ON "courses" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "events_sync_index" ON "events" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "frames_sync_index" ON "frames" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "spots_sync_index" ON "spots" USING btree ("revision","id");