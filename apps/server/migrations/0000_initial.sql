CREATE TABLE "email_codes" (
	"email_digest" text NOT NULL,
	"purpose" text NOT NULL,
	"code_digest" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_digest_purpose_pk" PRIMARY KEY("email_digest","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"avatar_url" text,
	"phone" text,
	"language" text NOT NULL,
	"spoken_languages" text[] NOT NULL,
	"role" text DEFAULT 'user' NOT NULL,
	"seller_type" text,
	"verification_status" text DEFAULT 'none' NOT NULL,
	"disclosure" jsonb,
	"suspended_at" timestamp (3) with time zone,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"postal_code" text NOT NULL,
	"prefecture" text NOT NULL,
	"city" text NOT NULL,
	"line1" text NOT NULL,
	"line2" text,
	"phone" text NOT NULL,
	"is_default" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid,
	"action" text NOT NULL,
	"subject_type" text NOT NULL,
	"subject_id" text NOT NULL,
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"opened_by" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"return_requested_at" timestamp (3) with time zone,
	"return_shipment" jsonb,
	"resolution_reason" text,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "disputes_orderId_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_papers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"importer_name" text NOT NULL,
	"permit_no" text NOT NULL,
	"permit_date" date NOT NULL,
	"food_notification_no" text,
	"photo_urls" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_rejections" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"papers_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "ledger_checkpoints" (
	"account" text PRIMARY KEY NOT NULL,
	"net_credit_jpy" bigint NOT NULL,
	"last_posting_id" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "postings_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"cause" text NOT NULL,
	"debit" text NOT NULL,
	"credit" text NOT NULL,
	"amount_jpy" bigint NOT NULL,
	"order_id" uuid,
	"seller_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "postings_cause_unique" UNIQUE("cause"),
	CONSTRAINT "moves_money" CHECK (amount_jpy > 0 and debit <> credit)
);
--> statement-breakpoint
CREATE TABLE "seller_balances" (
	"seller_id" uuid PRIMARY KEY NOT NULL,
	"balance_jpy" bigint NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "listings_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"seller_id" uuid NOT NULL,
	"seller_type" text NOT NULL,
	"seller_suspended" boolean DEFAULT false NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"language" text NOT NULL,
	"translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"category" text NOT NULL,
	"condition" text NOT NULL,
	"food_facts" jsonb,
	"photo_urls" jsonb NOT NULL,
	"cover_thumbhash" text,
	"price_jpy" bigint NOT NULL,
	"shipping_fee_jpy" bigint NOT NULL,
	"stock" integer NOT NULL,
	"ship_from_prefecture" text NOT NULL,
	"product_code" text,
	"import_status" text DEFAULT 'none' NOT NULL,
	"import_papers_id" uuid,
	"importer_name" text,
	"import_status_at" timestamp (3) with time zone,
	"draft" boolean DEFAULT false NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"hidden_reason" text,
	"hidden_note" text,
	"report_count" integer DEFAULT 0 NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"status" text GENERATED ALWAYS AS (case
      when deleted_at is not null then 'deleted'
      when draft then 'draft'
      when hidden_reason is not null or seller_suspended then 'hidden'
      when paused then 'paused'
      when stock = 0 then 'sold_out'
      else 'active' end) STORED NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"edited_version" integer DEFAULT 1 NOT NULL,
	"content_version" integer DEFAULT 1 NOT NULL,
	"ever_ordered" boolean DEFAULT false NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listings_serial_unique" UNIQUE("serial"),
	CONSTRAINT "stock_not_negative" CHECK (stock >= 0),
	CONSTRAINT "badge_needs_business" CHECK (import_status = 'none' or seller_type = 'business')
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"thumbhash" text,
	"holders" text[] DEFAULT '{}' NOT NULL,
	"viewer_ids" uuid[] DEFAULT '{}' NOT NULL,
	"erase_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"title" text NOT NULL,
	"cover_url" text,
	"closed" boolean DEFAULT false NOT NULL,
	"last_message_id" uuid,
	"last_message_at" timestamp (3) with time zone,
	"buyer_unread" integer DEFAULT 0 NOT NULL,
	"seller_unread" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "conversations_subjectId_buyerId_unique" UNIQUE("subject_id","buyer_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"author_role" text NOT NULL,
	"text" text NOT NULL,
	"phrase" text,
	"photo_urls" jsonb NOT NULL,
	"erased" boolean DEFAULT false NOT NULL,
	"idempotency_key" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cause" text NOT NULL,
	"params" jsonb NOT NULL,
	"link" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "notices_userId_kind_cause_unique" UNIQUE("user_id","kind","cause")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100001 CACHE 1),
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"title_snapshot" text NOT NULL,
	"listing_snapshot" jsonb NOT NULL,
	"address_snapshot" jsonb,
	"unit_price_jpy" bigint NOT NULL,
	"quantity" integer NOT NULL,
	"shipping_fee_jpy" bigint NOT NULL,
	"total_jpy" bigint NOT NULL,
	"fee_jpy" bigint NOT NULL,
	"payout_jpy" bigint NOT NULL,
	"payment_method" text NOT NULL,
	"reference_code" text,
	"payment_deadline" timestamp (3) with time zone NOT NULL,
	"received_jpy" bigint DEFAULT 0 NOT NULL,
	"paid_attempt_id" uuid,
	"payer_name" text,
	"paid_in_time" boolean DEFAULT false NOT NULL,
	"status" text NOT NULL,
	"status_at" timestamp (3) with time zone NOT NULL,
	"timeline" jsonb NOT NULL,
	"buyers_turn" boolean GENERATED ALWAYS AS (status in ('pending_payment', 'shipped', 'delivered')) STORED NOT NULL,
	"sellers_turn" boolean GENERATED ALWAYS AS (status in ('paid', 'disputed')) STORED NOT NULL,
	"carrier" text,
	"tracking_no" text,
	"dispute_id" uuid,
	"reviewed" boolean DEFAULT false NOT NULL,
	"payout_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"shipped_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_buyerId_idempotencyKey_unique" UNIQUE("buyer_id","idempotency_key"),
	CONSTRAINT "amounts_add_up" CHECK (total_jpy = unit_price_jpy * quantity + shipping_fee_jpy and total_jpy = fee_jpy + payout_jpy and received_jpy between 0 and total_jpy)
);
--> statement-breakpoint
CREATE TABLE "outgoing_pause" (
	"paused" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"reason" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"method" text NOT NULL,
	"konbini_chain" text,
	"amount_jpy" bigint NOT NULL,
	"description" text NOT NULL,
	"language" text NOT NULL,
	"state" text NOT NULL,
	"page_token" text NOT NULL,
	"reference" text,
	"url" text,
	"konbini" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payment_attempts_pageToken_unique" UNIQUE("page_token")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"amount_jpy" bigint NOT NULL,
	"reason" text NOT NULL,
	"route" text NOT NULL,
	"status" text NOT NULL,
	"attempt_id" uuid,
	"payer_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" integer NOT NULL,
	"transfer_day" date NOT NULL,
	"remitter" jsonb NOT NULL,
	"line_count" integer NOT NULL,
	"total_jpy" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "batches_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"seller_id" uuid PRIMARY KEY NOT NULL,
	"account" text NOT NULL,
	"problem" text,
	"contact" text
);
--> statement-breakpoint
CREATE TABLE "payout_orders" (
	"payout_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	CONSTRAINT "payout_orders_payout_id_order_id_pk" PRIMARY KEY("payout_id","order_id")
);
--> statement-breakpoint
CREATE TABLE "payout_runs" (
	"cut_off" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"last_seller_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"cut_off" timestamp (3) with time zone NOT NULL,
	"adjustment_jpy" bigint NOT NULL,
	"order_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refund_accounts" (
	"refund_id" uuid PRIMARY KEY NOT NULL,
	"buyer_id" uuid NOT NULL,
	"account" text,
	"version" integer DEFAULT 1 NOT NULL,
	"problem" text,
	"reject_reason" text
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"payee_id" uuid,
	"order_id" uuid,
	"amount_jpy" bigint NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"failure" text,
	"account" text,
	"batch_id" uuid,
	"line" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "transfers_batchId_line_unique" UNIQUE("batch_id","line")
);
--> statement-breakpoint
CREATE TABLE "due_work" (
	"job" text NOT NULL,
	"key" text NOT NULL,
	"lane" text NOT NULL,
	"payload" text,
	"due_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"lease" uuid,
	"leased_until" timestamp (3) with time zone,
	CONSTRAINT "due_work_job_key_pk" PRIMARY KEY("job","key")
);
--> statement-breakpoint
CREATE TABLE "facts" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"outcome" text,
	"kept_version" integer
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_caseId_reporterId_unique" UNIQUE("case_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"reviewer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_orderId_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "sandbox_mail" (
	"id" uuid PRIMARY KEY NOT NULL,
	"to" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stand_in_payments" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"method" text NOT NULL,
	"amount_jpy" bigint NOT NULL,
	"description" text NOT NULL,
	"language" text NOT NULL,
	"return_url" text NOT NULL,
	"state" text NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"refunds" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "glossary_additions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"vi" jsonb NOT NULL,
	"ja" jsonb NOT NULL,
	"en" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"query" text NOT NULL,
	"filters" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_index" (
	"serial" bigint PRIMARY KEY NOT NULL,
	"price_jpy" bigint NOT NULL,
	"recipe" integer NOT NULL,
	"category" text NOT NULL,
	"tokens" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"identity" text NOT NULL,
	"company_name" text,
	"registration_no" text,
	"disclosure" jsonb,
	"id_document" text,
	"id_front_url" text,
	"id_back_url" text,
	"selfie_url" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"reject_note" text,
	"reviewed_by" uuid,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "verified_identities" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"identity" text NOT NULL,
	"digest" text NOT NULL,
	"company_name" text,
	"verification_id" uuid
);
--> statement-breakpoint
CREATE TABLE "named_photos" (
	"listing_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"seller_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text NOT NULL,
	"url" text,
	CONSTRAINT "named_photos_listing_id_position_pk" PRIMARY KEY("listing_id","position")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_papers" ADD CONSTRAINT "import_papers_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rejections" ADD CONSTRAINT "import_rejections_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rejections" ADD CONSTRAINT "import_rejections_papers_id_import_papers_id_fk" FOREIGN KEY ("papers_id") REFERENCES "public"."import_papers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_attempt_id_payment_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."payment_attempts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_id_transfers_id_fk" FOREIGN KEY ("id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_payee_id_users_id_fk" FOREIGN KEY ("payee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_report_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."report_cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verified_identities" ADD CONSTRAINT "verified_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verified_identities" ADD CONSTRAINT "verified_identities_verification_id_verifications_id_fk" FOREIGN KEY ("verification_id") REFERENCES "public"."verifications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "named_photos" ADD CONSTRAINT "named_photos_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "decisions_subject_id_index" ON "decisions" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "disputes_open_index" ON "disputes" USING btree ("id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "disputes_opened_by_id_index" ON "disputes" USING btree ("opened_by","id");--> statement-breakpoint
CREATE INDEX "disputes_seller_id_id_index" ON "disputes" USING btree ("seller_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "favourites_user_id_listing_id_index" ON "favourites" USING btree ("user_id","listing_id");--> statement-breakpoint
CREATE INDEX "import_papers_seller_id_id_index" ON "import_papers" USING btree ("seller_id","id");--> statement-breakpoint
CREATE INDEX "postings_order_id_index" ON "postings" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "postings_seller_id_index" ON "postings" USING btree ("seller_id") WHERE seller_id is not null and debit not in ('held', 'payouts_due') and credit not in ('held', 'payouts_due');--> statement-breakpoint
CREATE INDEX "seller_balances_since_seller_id_index" ON "seller_balances" USING btree ("since","seller_id") WHERE balance_jpy <> 0;--> statement-breakpoint
CREATE INDEX "listings_seller_id_status_serial_index" ON "listings" USING btree ("seller_id","status","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_seller_id_idempotency_key_index" ON "listings" USING btree ("seller_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "listings_seller_id_product_code_index" ON "listings" USING btree ("seller_id","product_code") WHERE product_code is not null and deleted_at is null;--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_erase_at_index" ON "media" USING btree ("erase_at") WHERE erase_at is not null;--> statement-breakpoint
CREATE INDEX "conversations_buyer_id_last_message_id_index" ON "conversations" USING btree ("buyer_id","last_message_id");--> statement-breakpoint
CREATE INDEX "conversations_seller_id_last_message_id_index" ON "conversations" USING btree ("seller_id","last_message_id");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_id_index" ON "messages" USING btree ("conversation_id","id");--> statement-breakpoint
CREATE INDEX "messages_author_id_index" ON "messages" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_author_id_idempotency_key_index" ON "messages" USING btree ("conversation_id","author_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "notices_user_id_id_index" ON "notices" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notices_user_id_index" ON "notices" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_reference_code_index" ON "orders" USING btree ("reference_code") WHERE reference_code is not null;--> statement-breakpoint
CREATE INDEX "orders_buyer_id_buyers_turn_number_index" ON "orders" USING btree ("buyer_id","buyers_turn","number");--> statement-breakpoint
CREATE INDEX "orders_seller_id_sellers_turn_number_index" ON "orders" USING btree ("seller_id","sellers_turn","number");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_status_at_index" ON "orders" USING btree ("buyer_id","status_at") WHERE paid_at is null;--> statement-breakpoint
CREATE INDEX "orders_listing_id_index" ON "orders" USING btree ("listing_id") WHERE status not in ('completed', 'refunded', 'cancelled');--> statement-breakpoint
CREATE INDEX "orders_seller_id_completed_at_id_index" ON "orders" USING btree ("seller_id","completed_at","id") WHERE status = 'completed' and payout_id is null;--> statement-breakpoint
CREATE INDEX "payment_attempts_order_id_index" ON "payment_attempts" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "refunds_order_id_index" ON "refunds" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "refunds_buyer_id_index" ON "refunds" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "refunds_status_id_index" ON "refunds" USING btree ("status","id") WHERE status <> 'sent';--> statement-breakpoint
CREATE INDEX "refund_accounts_buyer_id_index" ON "refund_accounts" USING btree ("buyer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_transfer" ON "transfers" USING btree ("subject_id") WHERE status <> 'failed';--> statement-breakpoint
CREATE INDEX "transfers_payee_id_id_index" ON "transfers" USING btree ("payee_id","id");--> statement-breakpoint
CREATE INDEX "transfers_created_at_id_index" ON "transfers" USING btree ("created_at","id") WHERE status in ('waiting', 'exported');--> statement-breakpoint
CREATE INDEX "transfers_batch_id_status_index" ON "transfers" USING btree ("batch_id","status") WHERE status in ('exported', 'failed');--> statement-breakpoint
CREATE INDEX "due_work_lane_due_at_index" ON "due_work" USING btree ("lane","due_at");--> statement-breakpoint
CREATE INDEX "rate_counts_resets_at_index" ON "rate_counts" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "report_cases_listing_id_index" ON "report_cases" USING btree ("listing_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_report_case" ON "report_cases" USING btree ("listing_id") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "report_cases_id_index" ON "report_cases" USING btree ("id") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "reviews_seller_id_id_index" ON "reviews" USING btree ("seller_id","id");--> statement-breakpoint
CREATE INDEX "reviews_reviewer_id_index" ON "reviews" USING btree ("reviewer_id");--> statement-breakpoint
CREATE INDEX "sandbox_mail_to_id_index" ON "sandbox_mail" USING btree ("to","id");--> statement-breakpoint
CREATE UNIQUE INDEX "search_entries_user_id_digest_index" ON "search_entries" USING btree ("user_id","digest");--> statement-breakpoint
CREATE INDEX "search_index_price_jpy_serial_index" ON "search_index" USING btree ("price_jpy","serial");--> statement-breakpoint
CREATE INDEX "search_index_category_serial_index" ON "search_index" USING btree ("category","serial");--> statement-breakpoint
CREATE INDEX "search_index_category_price_jpy_serial_index" ON "search_index" USING btree ("category","price_jpy","serial");--> statement-breakpoint
CREATE INDEX "search_index_recipe_index" ON "search_index" USING btree ("recipe");--> statement-breakpoint
CREATE INDEX "search_index_tokens_index" ON "search_index" USING gin ("tokens") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "verifications_user_id_id_index" ON "verifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_pending_verification" ON "verifications" USING btree ("user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "verified_identities_digest_index" ON "verified_identities" USING btree ("digest");--> statement-breakpoint
CREATE INDEX "named_photos_seller_id_key_index" ON "named_photos" USING btree ("seller_id","key");