CREATE TYPE "public"."code_purpose" AS ENUM('sign_in', 'delete_account');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('app_store', 'play_store');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('wrong_product', 'wrong_time', 'sponsorship_not_shown');--> statement-breakpoint
CREATE TYPE "public"."review_status" AS ENUM('approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."apns_environment" AS ENUM('production', 'sandbox');--> statement-breakpoint
CREATE TYPE "public"."notification_status" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('price_drop', 'creator_post');--> statement-breakpoint
CREATE TYPE "public"."platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('skincare', 'makeup', 'hair', 'fragrance');--> statement-breakpoint
CREATE TYPE "public"."price_status" AS ENUM('current', 'outdated', 'sold_out');--> statement-breakpoint
CREATE TYPE "public"."run_type" AS ENUM('ingestion', 'price_check');--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"signature_count" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"min_generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" "store" NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"needs_acknowledgement" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "mention_corrections" (
	"mention_id" uuid PRIMARY KEY NOT NULL,
	"correction" jsonb NOT NULL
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
CREATE TABLE "apns_provider_tokens" (
	"key_id" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" "platform" NOT NULL,
	"apns_environment" "apns_environment" DEFAULT 'production' NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_session_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"ref_id" text NOT NULL,
	"status" "notification_status" NOT NULL,
	"price" numeric(12, 2),
	"next_attempt_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"retailer" text PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"is_affiliate" boolean DEFAULT false NOT NULL,
	"currency" char(3),
	"checked_at" timestamp (3) with time zone,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "merged_product_names" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"brand_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"retailer" text NOT NULL,
	"url" text NOT NULL,
	"is_affiliate" boolean DEFAULT false NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	"currency" char(3) NOT NULL,
	"size" text,
	"shade" text,
	"is_in_stock" boolean DEFAULT true NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offers_size_unique" UNIQUE("product_id","retailer","currency","size"),
	CONSTRAINT "offers_price_positive" CHECK ("offers"."price" > 0)
);
--> statement-breakpoint
CREATE TABLE "price_holds" (
	"product_id" uuid NOT NULL,
	"retailer" text NOT NULL,
	"offer_key" text NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	"first_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "price_holds_product_id_retailer_offer_key_price_pk" PRIMARY KEY("product_id","retailer","offer_key","price")
);
--> statement-breakpoint
CREATE TABLE "price_points" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"retailer" text NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "product_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"product_id" uuid NOT NULL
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
	"image_retailer" text,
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
CREATE TABLE "quota_usages" (
	"day" date PRIMARY KEY NOT NULL,
	"unit_count" integer NOT NULL,
	"is_exceeded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" "run_type" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"summary" json,
	"error" text
);
--> statement-breakpoint
CREATE TABLE "removed_saves" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"price_at_save" numeric(12, 2),
	"last_alerted_price" numeric(12, 2),
	"saved_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "removed_saves_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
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
CREATE TABLE "creator_product_stats" (
	"product_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"mention_count" integer NOT NULL,
	"sponsored_mention_count" integer NOT NULL,
	"last_mention_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "creator_product_stats_product_id_creator_id_pk" PRIMARY KEY("product_id","creator_id")
);
--> statement-breakpoint
CREATE TABLE "creator_search_documents" (
	"creator_id" uuid PRIMARY KEY NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "creator_stats" (
	"creator_id" uuid PRIMARY KEY NOT NULL,
	"subscriber_count" integer NOT NULL,
	"mention_count" integer NOT NULL,
	"sponsored_mention_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_search_documents" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"creator_count" integer NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_stats" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"creator_count" integer NOT NULL,
	"mention_count" integer NOT NULL,
	"sponsored_mention_count" integer NOT NULL,
	"last_mention_at" timestamp (3) with time zone NOT NULL,
	"creator_avatar_urls" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"term" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trending_stats" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"category" "category" NOT NULL,
	"price_drop_percent" double precision NOT NULL,
	"creator_count" integer NOT NULL,
	"organic_creator_count" integer NOT NULL,
	"mention_count" integer NOT NULL,
	"sponsored_mention_count" integer NOT NULL,
	"last_mention_at" timestamp (3) with time zone NOT NULL,
	"rank_key" double precision NOT NULL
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
CREATE TABLE "creator_ingestion_states" (
	"creator_id" uuid PRIMARY KEY NOT NULL,
	"handle" text,
	"uploads_playlist_id" text NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"poll_attempted_at" timestamp (3) with time zone,
	"poll_succeeded_at" timestamp (3) with time zone,
	"deferred_video_ids" text[] DEFAULT '{}'::text[] NOT NULL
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
CREATE TABLE "video_ingestion_states" (
	"video_id" text PRIMARY KEY NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"extraction_attempted_at" timestamp (3) with time zone,
	"catalog_version" text,
	"captions_version" text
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
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mention_corrections" ADD CONSTRAINT "mention_corrections_mention_id_mentions_id_fk" FOREIGN KEY ("mention_id") REFERENCES "public"."mentions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mention_reports" ADD CONSTRAINT "mention_reports_mention_id_mentions_id_fk" FOREIGN KEY ("mention_id") REFERENCES "public"."mentions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_product_names" ADD CONSTRAINT "merged_product_names_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_product_names" ADD CONSTRAINT "merged_product_names_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_holds" ADD CONSTRAINT "price_holds_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_points" ADD CONSTRAINT "price_points_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_keys" ADD CONSTRAINT "product_keys_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brand_aliases" ADD CONSTRAINT "brand_aliases_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_redirects" ADD CONSTRAINT "product_redirects_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_saves" ADD CONSTRAINT "removed_saves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_saves" ADD CONSTRAINT "removed_saves_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_products" ADD CONSTRAINT "saved_products_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_products" ADD CONSTRAINT "saved_products_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "creator_ingestion_states" ADD CONSTRAINT "creator_ingestion_states_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_ingestion_states" ADD CONSTRAINT "video_ingestion_states_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkey_challenges_user_index" ON "passkey_challenges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkeys_user_index" ON "passkeys" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "follows_creator_index" ON "follows" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "mention_reports_mention_index" ON "mention_reports" USING btree ("mention_id");--> statement-breakpoint
CREATE INDEX "mentions_product_index" ON "mentions" USING btree ("product_id","published_at","id");--> statement-breakpoint
CREATE INDEX "mentions_product_sponsored_index" ON "mentions" USING btree ("product_id","sponsored","published_at","id") WHERE "mentions"."is_visible";--> statement-breakpoint
CREATE INDEX "mentions_creator_index" ON "mentions" USING btree ("creator_id","is_visible","published_at","video_id");--> statement-breakpoint
CREATE INDEX "devices_user_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_alert_unique" ON "notifications" USING btree ("user_id","type","ref_id") WHERE "notifications"."type" = 'creator_post' or "notifications"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","ref_id");--> statement-breakpoint
CREATE INDEX "notifications_pending_index" ON "notifications" USING btree ("next_attempt_at") WHERE "notifications"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "price_points_product_index" ON "price_points" USING btree ("product_id","ended_at");--> statement-breakpoint
CREATE INDEX "product_keys_product_index" ON "product_keys" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "products_brand_index" ON "products" USING btree ("brand_id");--> statement-breakpoint
CREATE INDEX "runs_type_index" ON "runs" USING btree ("type","started_at");--> statement-breakpoint
CREATE INDEX "saved_products_user_index" ON "saved_products" USING btree ("user_id","saved_at","product_id");--> statement-breakpoint
CREATE INDEX "saved_products_product_index" ON "saved_products" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "creator_product_stats_creator_index" ON "creator_product_stats" USING btree ("creator_id","last_mention_at","product_id");--> statement-breakpoint
CREATE INDEX "creator_search_terms_index" ON "creator_search_documents" USING gin ("terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "creator_stats_subscribers_index" ON "creator_stats" USING btree ("subscriber_count","creator_id");--> statement-breakpoint
CREATE INDEX "product_search_terms_index" ON "product_search_documents" USING gin ("terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "product_search_popularity_index" ON "product_search_documents" USING btree ("creator_count","product_id");--> statement-breakpoint
CREATE INDEX "trending_loved_index" ON "trending_stats" USING btree ("rank_key","creator_count","product_id");--> statement-breakpoint
CREATE INDEX "trending_newest_index" ON "trending_stats" USING btree ("last_mention_at","creator_count","product_id");--> statement-breakpoint
CREATE INDEX "trending_drop_index" ON "trending_stats" USING btree ("price_drop_percent","rank_key","creator_count","product_id");--> statement-breakpoint
CREATE INDEX "trending_category_loved_index" ON "trending_stats" USING btree ("category","rank_key","creator_count","product_id");--> statement-breakpoint
CREATE INDEX "trending_category_newest_index" ON "trending_stats" USING btree ("category","last_mention_at","creator_count","product_id");--> statement-breakpoint
CREATE INDEX "trending_category_drop_index" ON "trending_stats" USING btree ("category","price_drop_percent","rank_key","creator_count","product_id");--> statement-breakpoint
CREATE INDEX "videos_creator_index" ON "videos" USING btree ("creator_id","published_at","id");