CREATE TYPE "public"."report_reason" AS ENUM('wrong_product', 'wrong_time', 'sponsorship_not_shown');--> statement-breakpoint
CREATE TYPE "public"."review_status" AS ENUM('approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('skincare', 'makeup', 'hair', 'fragrance');--> statement-breakpoint
CREATE TYPE "public"."price_status" AS ENUM('current', 'outdated', 'sold_out');--> statement-breakpoint
CREATE TYPE "public"."run_type" AS ENUM('ingestion', 'price_check');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"followed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_user_id_creator_id_pk" PRIMARY KEY("user_id","creator_id")
);
--> statement-breakpoint
CREATE TABLE "mention_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mention_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "mentions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"video_id" text NOT NULL,
	"creator_id" uuid NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"timestamp_sec" integer,
	"quote" varchar(280) NOT NULL,
	"confidence" double precision NOT NULL,
	"sponsorship" jsonb,
	"sponsored" boolean GENERATED ALWAYS AS (sponsorship is not null) STORED NOT NULL,
	"review_status" "review_status",
	"is_visible" boolean GENERATED ALWAYS AS (coalesce(review_status = 'approved', confidence >= 0.7)) STORED NOT NULL,
	CONSTRAINT "mentions_video_product_unique" UNIQUE("video_id","product_id"),
	CONSTRAINT "mentions_confidence_range" CHECK ("mentions"."confidence" between 0 and 1),
	CONSTRAINT "mentions_timestamp_range" CHECK ("mentions"."timestamp_sec" >= 0)
);
--> statement-breakpoint
CREATE TABLE "brand_aliases" (
	"normalized_alias" text PRIMARY KEY NOT NULL,
	"alias" text NOT NULL,
	"brand_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	CONSTRAINT "brands_normalized_name_unique" UNIQUE("normalized_name")
);
--> statement-breakpoint
CREATE TABLE "product_redirects" (
	"merged_product_id" uuid PRIMARY KEY NOT NULL,
	"product_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brand_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" "category" NOT NULL,
	"image_urls" text[] DEFAULT '{}'::text[] NOT NULL,
	"currency" char(3),
	"reference_size" text,
	"lowest_price" numeric(12, 2),
	"price_status" "price_status",
	"price_checked_at" timestamp (3) with time zone,
	"price_drop_percent" double precision DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" "run_type" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"summary" jsonb,
	"error" text
);
--> statement-breakpoint
CREATE TABLE "saved_products" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"price_at_save" numeric(12, 2),
	"last_alerted_price" numeric(12, 2),
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_products_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"pro_expires_at" timestamp (3) with time zone,
	"notify_price_drops" boolean DEFAULT true NOT NULL,
	"notify_creator_posts" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "creators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel_id" text NOT NULL,
	"name" text NOT NULL,
	"avatar_url" text,
	"subscriber_count" integer,
	"last_video_at" timestamp (3) with time zone,
	CONSTRAINT "creators_channel_id_unique" UNIQUE("channel_id")
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" text PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"thumbnail_url" text,
	"has_paid_promotion" boolean DEFAULT false NOT NULL,
	"is_sponsored_video" boolean DEFAULT false NOT NULL,
	"is_available" boolean DEFAULT true NOT NULL,
	"is_embeddable" boolean DEFAULT true NOT NULL,
	"is_backfill" boolean DEFAULT false NOT NULL,
	"stream_url" text
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mention_reports" ADD CONSTRAINT "mention_reports_mention_id_mentions_id_fk" FOREIGN KEY ("mention_id") REFERENCES "public"."mentions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brand_aliases" ADD CONSTRAINT "brand_aliases_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_redirects" ADD CONSTRAINT "product_redirects_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_products" ADD CONSTRAINT "saved_products_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_products" ADD CONSTRAINT "saved_products_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "follows_creator_index" ON "follows" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "mention_reports_mention_index" ON "mention_reports" USING btree ("mention_id");--> statement-breakpoint
CREATE INDEX "mentions_product_index" ON "mentions" USING btree ("product_id","published_at","id");--> statement-breakpoint
CREATE INDEX "mentions_creator_index" ON "mentions" USING btree ("creator_id","product_id");--> statement-breakpoint
CREATE INDEX "products_brand_index" ON "products" USING btree ("brand_id");--> statement-breakpoint
CREATE INDEX "runs_type_index" ON "runs" USING btree ("type","started_at");--> statement-breakpoint
CREATE INDEX "saved_products_user_index" ON "saved_products" USING btree ("user_id","saved_at","product_id");--> statement-breakpoint
CREATE INDEX "saved_products_product_index" ON "saved_products" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "videos_creator_index" ON "videos" USING btree ("creator_id","published_at","id");