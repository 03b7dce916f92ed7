CREATE TYPE "public"."auth_provider" AS ENUM('google', 'apple', 'email');--> statement-breakpoint
CREATE TYPE "public"."delivery_status" AS ENUM('pending', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."delivery_target" AS ENUM('mailin', 'tablet', 'app');--> statement-breakpoint
CREATE TYPE "public"."device_kind" AS ENUM('mailin', 'tablet');--> statement-breakpoint
CREATE TYPE "public"."device_status" AS ENUM('linked', 'error');--> statement-breakpoint
CREATE TYPE "public"."import_format" AS ENUM('opml', 'pocket', 'instapaper', 'readwise', 'omnivore', 'wallabag', 'inkfold');--> statement-breakpoint
CREATE TYPE "public"."import_status" AS ENUM('running', 'completed');--> statement-breakpoint
CREATE TYPE "public"."issue_status" AS ENUM('building', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."issue_trigger" AS ENUM('manual', 'schedule', 'assistant');--> statement-breakpoint
CREATE TYPE "public"."file_format" AS ENUM('pdf', 'docx', 'text');--> statement-breakpoint
CREATE TYPE "public"."item_origin" AS ENUM('link', 'share', 'newsletter', 'file', 'feed', 'assistant', 'import');--> statement-breakpoint
CREATE TYPE "public"."item_state" AS ENUM('inbox', 'queued', 'archived');--> statement-breakpoint
CREATE TYPE "public"."item_status" AS ENUM('processing', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."schedule_result" AS ENUM('issue_created', 'nothing_to_send', 'subscription_required', 'daily_issue_limit_reached');--> statement-breakpoint
CREATE TYPE "public"."source_kind" AS ENUM('rss', 'atom', 'json', 'newsletter');--> statement-breakpoint
CREATE TYPE "public"."billing_period" AS ENUM('monthly', 'annual');--> statement-breakpoint
CREATE TYPE "public"."purchase_status" AS ENUM('trial', 'active', 'grace', 'suspended', 'expired', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"auth_provider" "auth_provider" NOT NULL,
	"forwarding_address" text NOT NULL,
	"sender_address" text NOT NULL,
	"timezone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_forwardingAddress_unique" UNIQUE("forwarding_address"),
	CONSTRAINT "users_senderAddress_unique" UNIQUE("sender_address")
);
--> statement-breakpoint
CREATE TABLE "assistant_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "assistant_tokens_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "auth_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"encrypted_refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_credentials" (
	"user_id" uuid NOT NULL,
	"username" text NOT NULL,
	"password_hash" text NOT NULL,
	"failed_login_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"last_used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "catalog_credentials_user_id_pk" PRIMARY KEY("user_id"),
	CONSTRAINT "catalog_credentials_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issue_id" uuid NOT NULL,
	"target" "delivery_target" NOT NULL,
	"target_name" text NOT NULL,
	"status" "delivery_status" DEFAULT 'pending' NOT NULL,
	"error" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"sent_part_count" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "deliveries_issueId_target_unique" UNIQUE("issue_id","target"),
	CONSTRAINT "deliveries_error_check" CHECK (status <> 'failed' or error is not null),
	CONSTRAINT "deliveries_next_attempt_check" CHECK (status = 'pending' or next_attempt_at is null),
	CONSTRAINT "deliveries_sent_at_check" CHECK ((status = 'sent') = (sent_at is not null))
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "device_kind" NOT NULL,
	"name" text NOT NULL,
	"address" text,
	"link_token" text,
	"status" "device_status" DEFAULT 'linked' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_userId_kind_unique" UNIQUE("user_id","kind"),
	CONSTRAINT "devices_address_check" CHECK ((kind = 'mailin') = (address is not null)),
	CONSTRAINT "devices_link_token_check" CHECK ((kind = 'tablet') = (link_token is not null))
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"url" text NOT NULL,
	"site_url" text,
	"etag" text,
	"last_modified" text,
	"content_hash" text,
	"last_fetched_at" timestamp (3) with time zone,
	"error_count" integer DEFAULT 0 NOT NULL,
	"failing_since" timestamp (3) with time zone,
	"failure_cause" text,
	CONSTRAINT "feeds_url_unique" UNIQUE("url"),
	CONSTRAINT "feeds_failure_cause_check" CHECK ((error_count > 0) = (failure_cause is not null)),
	CONSTRAINT "feeds_failing_since_check" CHECK ((error_count > 0) = (failing_since is not null))
);
--> statement-breakpoint
CREATE TABLE "highlights" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"text" text NOT NULL,
	"note" text,
	"start_block_index" integer NOT NULL,
	"start_offset" integer NOT NULL,
	"end_block_index" integer NOT NULL,
	"end_offset" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "highlights_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "highlights_range_check" CHECK ((start_block_index, start_offset) < (end_block_index, end_offset))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"import_id" uuid NOT NULL,
	"batch_index" integer NOT NULL,
	"entries" json NOT NULL,
	"started_at" timestamp (3) with time zone,
	CONSTRAINT "import_batches_import_id_batch_index_pk" PRIMARY KEY("import_id","batch_index")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"format" "import_format" NOT NULL,
	"status" "import_status" DEFAULT 'running' NOT NULL,
	"total_count" integer,
	"added_count" integer DEFAULT 0 NOT NULL,
	"skipped_count" integer DEFAULT 0 NOT NULL,
	"failed_count" integer DEFAULT 0 NOT NULL,
	"failures" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "issue_articles" (
	"issue_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"source_title" text,
	"title" text NOT NULL,
	"author" text,
	"url" text,
	"language" text,
	"minutes" integer NOT NULL,
	"pdf_page_count" integer,
	"html" text NOT NULL,
	CONSTRAINT "issue_articles_issue_id_position_pk" PRIMARY KEY("issue_id","position")
);
--> statement-breakpoint
CREATE TABLE "issues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"item_ids" uuid[] NOT NULL,
	"total_minutes" integer NOT NULL,
	"trigger" "issue_trigger" NOT NULL,
	"status" "issue_status" DEFAULT 'building' NOT NULL,
	"file_names" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "issues_userId_number_unique" UNIQUE("user_id","number"),
	CONSTRAINT "issues_file_names_check" CHECK ((status = 'ready') = (file_names is not null))
);
--> statement-breakpoint
CREATE TABLE "item_contents" (
	"item_id" uuid NOT NULL,
	"supplied_html" text,
	"html" text,
	"text" text DEFAULT '' NOT NULL,
	CONSTRAINT "item_contents_item_id_pk" PRIMARY KEY("item_id")
);
--> statement-breakpoint
CREATE TABLE "item_urls" (
	"user_id" uuid NOT NULL,
	"url_hash" text NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "item_urls_user_id_url_hash_pk" PRIMARY KEY("user_id","url_hash")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source_id" uuid,
	"source_title" text,
	"pending_source_hash" text,
	"origin" "item_origin" NOT NULL,
	"url" text,
	"file_format" "file_format",
	"pdf_page_count" integer,
	"title" text NOT NULL,
	"author" text,
	"language" text,
	"published_at" timestamp (3) with time zone,
	"thumbnail_image_id" text,
	"word_count" integer DEFAULT 0 NOT NULL,
	"minutes" integer DEFAULT 0 NOT NULL,
	"is_summary" boolean DEFAULT false NOT NULL,
	"is_deferred" boolean DEFAULT false NOT NULL,
	"status" "item_status" DEFAULT 'processing' NOT NULL,
	"failure_cause" text,
	"state" "item_state" DEFAULT 'inbox' NOT NULL,
	"queue_position" integer,
	"reserved_issue_id" uuid,
	"is_read" boolean DEFAULT false NOT NULL,
	"read_progress" double precision DEFAULT 0 NOT NULL,
	"read_position" double precision DEFAULT 0 NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "items_queue_position_check" CHECK ((state = 'queued') = (queue_position is not null)),
	CONSTRAINT "items_failure_cause_check" CHECK ((status = 'failed') = (failure_cause is not null)),
	CONSTRAINT "items_read_progress_check" CHECK (read_progress between 0 and 1)
);
--> statement-breakpoint
CREATE TABLE "job_heartbeats" (
	"job_id" text PRIMARY KEY NOT NULL,
	"recorded_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbound_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"message_key" text NOT NULL,
	"item_ids" uuid[],
	"is_processed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inbound_mails_userId_messageKey_unique" UNIQUE("user_id","message_key")
);
--> statement-breakpoint
CREATE TABLE "pending_pushes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token" text NOT NULL,
	"message" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" "push_platform" NOT NULL,
	"user_id" uuid NOT NULL,
	"session_token_hash" text NOT NULL,
	CONSTRAINT "push_tokens_sessionTokenHash_unique" UNIQUE("session_token_hash")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"user_id" uuid NOT NULL,
	"weekdays" integer[] NOT NULL,
	"time" text NOT NULL,
	"max_minutes" integer NOT NULL,
	"folder_ids" uuid[] NOT NULL,
	"include_unfiled" boolean NOT NULL,
	"enabled" boolean NOT NULL,
	"next_run_at" timestamp (3) with time zone,
	"last_run_at" timestamp (3) with time zone,
	"last_result" "schedule_result",
	"last_issue_id" uuid,
	CONSTRAINT "schedules_user_id_pk" PRIMARY KEY("user_id"),
	CONSTRAINT "schedules_lastIssueId_unique" UNIQUE("last_issue_id"),
	CONSTRAINT "schedules_next_run_check" CHECK (enabled = (next_run_at is not null)),
	CONSTRAINT "schedules_last_run_check" CHECK ((last_run_at is null) = (last_result is null))
);
--> statement-breakpoint
CREATE TABLE "search_documents" (
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"terms" "tsvector" NOT NULL,
	CONSTRAINT "search_documents_item_id_pk" PRIMARY KEY("item_id")
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_entries" (
	"source_id" uuid NOT NULL,
	"entry_key" text NOT NULL,
	"guid_hash" text NOT NULL,
	"link_hash" text NOT NULL,
	"title_hash" text NOT NULL,
	"date_hash" text NOT NULL,
	CONSTRAINT "source_entries_source_id_entry_key_pk" PRIMARY KEY("source_id","entry_key")
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"folder_id" uuid,
	"feed_id" uuid,
	"kind" "source_kind" NOT NULL,
	"url" text NOT NULL,
	"title" text NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"ingested_content_hash" text,
	"unsubscribe_url" text,
	"has_one_click_unsubscribe" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sources_userId_url_unique" UNIQUE("user_id","url"),
	CONSTRAINT "sources_feedId_userId_unique" UNIQUE("feed_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"store" "store" NOT NULL,
	"store_purchase_id" text NOT NULL,
	"lookup_key" text NOT NULL,
	"billing_period" "billing_period" NOT NULL,
	"status" "purchase_status" NOT NULL,
	"will_renew" boolean NOT NULL,
	"period_ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_store_storePurchaseId_unique" UNIQUE("store","store_purchase_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid NOT NULL,
	"trial_ends_at" timestamp (3) with time zone,
	"complimentary_ends_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
ALTER TABLE "assistant_tokens" ADD CONSTRAINT "assistant_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_credentials" ADD CONSTRAINT "catalog_credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_issue_id_issues_id_fk" FOREIGN KEY ("issue_id") REFERENCES "public"."issues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "highlights" ADD CONSTRAINT "highlights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "highlights" ADD CONSTRAINT "highlights_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_articles" ADD CONSTRAINT "issue_articles_issue_id_issues_id_fk" FOREIGN KEY ("issue_id") REFERENCES "public"."issues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_contents" ADD CONSTRAINT "item_contents_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_urls" ADD CONSTRAINT "item_urls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_urls" ADD CONSTRAINT "item_urls_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_reserved_issue_id_issues_id_fk" FOREIGN KEY ("reserved_issue_id") REFERENCES "public"."issues"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbound_mails" ADD CONSTRAINT "inbound_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_pushes" ADD CONSTRAINT "pending_pushes_token_push_tokens_token_fk" FOREIGN KEY ("token") REFERENCES "public"."push_tokens"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_last_issue_id_issues_id_fk" FOREIGN KEY ("last_issue_id") REFERENCES "public"."issues"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_documents" ADD CONSTRAINT "search_documents_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_documents" ADD CONSTRAINT "search_documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "source_entries" ADD CONSTRAINT "source_entries_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_feed_id_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."feeds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assistant_tokens_user_id_index" ON "assistant_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "highlights_item_id_index" ON "highlights" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "imports_user_id_created_at_index" ON "imports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "item_urls_item_id_index" ON "item_urls" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "items_inbox_index" ON "items" USING btree ("user_id","saved_at","id") WHERE state <> 'archived';--> statement-breakpoint
CREATE INDEX "items_origin_index" ON "items" USING btree ("user_id","origin","saved_at","id") WHERE state <> 'archived';--> statement-breakpoint
CREATE INDEX "items_unread_index" ON "items" USING btree ("user_id","saved_at","id","source_id") WHERE state <> 'archived' and not is_read;--> statement-breakpoint
CREATE INDEX "items_state_index" ON "items" USING btree ("user_id","state","saved_at","id");--> statement-breakpoint
CREATE INDEX "items_source_index" ON "items" USING btree ("source_id","saved_at","id");--> statement-breakpoint
CREATE INDEX "items_pending_source_index" ON "items" USING btree ("user_id","pending_source_hash") WHERE pending_source_hash is not null;--> statement-breakpoint
CREATE INDEX "items_reservation_index" ON "items" USING btree ("reserved_issue_id") WHERE reserved_issue_id is not null;--> statement-breakpoint
CREATE INDEX "pending_pushes_token_index" ON "pending_pushes" USING btree ("token");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "search_documents_terms_index" ON "search_documents" USING gin ("terms");--> statement-breakpoint
CREATE INDEX "search_documents_user_id_saved_at_index" ON "search_documents" USING btree ("user_id","saved_at");--> statement-breakpoint
CREATE UNIQUE INDEX "folders_name_index" ON "folders" USING btree ("user_id",lower(name));--> statement-breakpoint
CREATE INDEX "sources_folder_id_index" ON "sources" USING btree ("folder_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");