CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"document_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"storage_key" text NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "attachments_key_unique" UNIQUE("document_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"auth_provider" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"idempotency_key" text NOT NULL,
	"from_support" boolean NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"image" jsonb,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "chat_messages_sequence_unique" UNIQUE("thread_id","sequence_number"),
	CONSTRAINT "chat_messages_key_unique" UNIQUE("thread_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_sequence_number" integer DEFAULT 0 NOT NULL,
	"read_sequence_number" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	CONSTRAINT "chat_threads_user_workspace_unique" UNIQUE("user_id","workspace_id")
);
--> statement-breakpoint
CREATE TABLE "consent_flows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"provider" text NOT NULL,
	"user_id" uuid,
	"code_challenge" text NOT NULL,
	"state_hash" text,
	"code_hash" text,
	"encrypted_data" text NOT NULL,
	"encrypted_callback_query" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "consent_flows_state_hash_unique" UNIQUE("state_hash")
);
--> statement-breakpoint
CREATE TABLE "destinations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"address" text NOT NULL,
	"username" text DEFAULT '' NOT NULL,
	"directory" text DEFAULT '' NOT NULL,
	"accounts" jsonb,
	"encrypted_credentials" text,
	"connector_id" uuid,
	"connection_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"checkpoint" jsonb,
	"state" text DEFAULT 'connected' NOT NULL,
	"error_code" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"is_default" boolean DEFAULT false NOT NULL,
	"auto_send" boolean DEFAULT false NOT NULL,
	"is_disconnected" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "destinations_target_unique" UNIQUE("workspace_id","kind","address","username","directory")
);
--> statement-breakpoint
CREATE TABLE "ledger_rows" (
	"destination_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"sequence_number" bigserial NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "ledger_rows_destination_id_document_id_pk" PRIMARY KEY("destination_id","document_id")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"document_id" uuid NOT NULL,
	"destination_id" uuid NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"external_id" text,
	"error" text,
	"remote_message" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"checkpoint" jsonb,
	"sent_fingerprint" text,
	"sent_at" timestamp (3) with time zone,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sync_records_document_unique" UNIQUE("document_id","destination_id")
);
--> statement-breakpoint
CREATE TABLE "document_change_counters" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"change_number" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_extractions" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"evidence" jsonb NOT NULL,
	"has_unread_line_items" boolean NOT NULL,
	"header_key" text
);
--> statement-breakpoint
CREATE TABLE "document_removals" (
	"workspace_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"document_id" uuid NOT NULL,
	"uploader_id" uuid,
	"mailbox_id" uuid,
	"tags" text[] NOT NULL,
	CONSTRAINT "document_removals_workspace_id_change_number_pk" PRIMARY KEY("workspace_id","change_number")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"uploader_id" uuid,
	"mailbox_id" uuid,
	"source" text NOT NULL,
	"status" text NOT NULL,
	"creation_number" bigint NOT NULL,
	"change_number" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"vendor_name" text,
	"vendor_tax_id" text,
	"invoice_number" text,
	"invoice_date" date,
	"due_date" date,
	"currency" text,
	"net_total" numeric,
	"tax_total" numeric,
	"gross_total" numeric,
	"payment_iban" text,
	"payment_reference" text,
	"is_paid" boolean NOT NULL,
	"paid_at" date,
	"tags" text[] NOT NULL,
	"notes" text NOT NULL,
	"line_items" jsonb NOT NULL,
	"has_sync_error" boolean NOT NULL,
	"flagged_fields" text[] NOT NULL,
	"flag_reasons" jsonb NOT NULL,
	"uncertain_fields" text[] NOT NULL,
	"reviewed_fields" text[] NOT NULL,
	"field_edit_times" jsonb NOT NULL,
	"edited" boolean NOT NULL,
	"is_structured" boolean NOT NULL,
	"is_invoice" boolean NOT NULL,
	"is_marked_invoice" boolean NOT NULL,
	"failure_cause" text,
	"content_hash" text NOT NULL,
	"duplicate_key" text,
	"is_duplicate" boolean NOT NULL,
	"duplicate_of_id" uuid,
	"dismissed_duplicate_key" text,
	"possible_duplicate_of_id" uuid,
	"other_iban_document_id" uuid,
	"dismissed_notices" text[] NOT NULL,
	"file_kind" text NOT NULL,
	"originals" jsonb NOT NULL,
	"pages" jsonb NOT NULL,
	"thumbnail_key" text,
	"vendor_key" text,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vendor_corrections" (
	"workspace_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"match_key" text NOT NULL,
	"corrected_at" timestamp (3) with time zone NOT NULL,
	"vendor_name" text,
	"currency" text,
	"misread_currency" text,
	CONSTRAINT "vendor_corrections_document_id_match_key_pk" PRIMARY KEY("document_id","match_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "intake_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "intake_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "deferred_messages" (
	"mailbox_id" uuid NOT NULL,
	"path" text NOT NULL,
	"uid_validity" text NOT NULL,
	"uid" bigint NOT NULL,
	"retry_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deferred_messages_pk" PRIMARY KEY("mailbox_id","path","uid_validity","uid")
);
--> statement-breakpoint
CREATE TABLE "mailbox_fingerprints" (
	"mailbox_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"has_invoice" boolean DEFAULT false NOT NULL,
	CONSTRAINT "mailbox_fingerprints_pk" PRIMARY KEY("mailbox_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "mailboxes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"address" text NOT NULL,
	"state" text DEFAULT 'connected' NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	"imap_account" jsonb,
	"encrypted_credentials" text,
	"connector_id" uuid,
	"connection_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"error_code" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"fetch_since" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"fetch_cursors" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"last_fetch_at" timestamp (3) with time zone,
	"next_fetch_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"backfill_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"backfill_state" text DEFAULT 'idle' NOT NULL,
	"backfill_range" jsonb,
	"backfill_cursors" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"backfill_scanned_count" integer DEFAULT 0 NOT NULL,
	"backfill_total_count" integer,
	"backfill_found_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "mailboxes_address_unique" UNIQUE("workspace_id","address")
);
--> statement-breakpoint
CREATE TABLE "skipped_invoices" (
	"id" text PRIMARY KEY NOT NULL,
	"mailbox_id" uuid NOT NULL,
	"sender" text NOT NULL,
	"subject" text NOT NULL,
	"file_name" text NOT NULL,
	"reason" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_history" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "access_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"previous_grant" jsonb,
	"grant" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"status" text NOT NULL,
	"role" text NOT NULL,
	"visibility" text NOT NULL,
	"visible_mailbox_ids" uuid[] DEFAULT '{}' NOT NULL,
	"visible_tags" text[] DEFAULT '{}' NOT NULL,
	"access_version" integer DEFAULT 1 NOT NULL,
	"invited_by_id" uuid,
	"invitation_expires_at" timestamp (3) with time zone,
	"invitation_mail_error" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_email_workspace_unique" UNIQUE("email","workspace_id"),
	CONSTRAINT "memberships_user_workspace_unique" UNIQUE("user_id","workspace_id"),
	CONSTRAINT "memberships_active_has_user" CHECK (status <> 'active' or user_id is not null)
);
--> statement-breakpoint
CREATE TABLE "processing_tasks" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"lease_id" uuid,
	"lease_expires_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "provider_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "upload_keys" (
	"workspace_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"document_id" uuid NOT NULL,
	CONSTRAINT "upload_keys_workspace_id_key_hash_pk" PRIMARY KEY("workspace_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"base_currency" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_flows" ADD CONSTRAINT "consent_flows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "destinations" ADD CONSTRAINT "destinations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "destinations" ADD CONSTRAINT "destinations_connector_id_users_id_fk" FOREIGN KEY ("connector_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_rows" ADD CONSTRAINT "ledger_rows_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_change_counters" ADD CONSTRAINT "document_change_counters_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_extractions" ADD CONSTRAINT "document_extractions_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_removals" ADD CONSTRAINT "document_removals_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_mailbox_id_mailboxes_id_fk" FOREIGN KEY ("mailbox_id") REFERENCES "public"."mailboxes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_corrections" ADD CONSTRAINT "vendor_corrections_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_corrections" ADD CONSTRAINT "vendor_corrections_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intake_tokens" ADD CONSTRAINT "intake_tokens_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intake_tokens" ADD CONSTRAINT "intake_tokens_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deferred_messages" ADD CONSTRAINT "deferred_messages_mailbox_id_mailboxes_id_fk" FOREIGN KEY ("mailbox_id") REFERENCES "public"."mailboxes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailbox_fingerprints" ADD CONSTRAINT "mailbox_fingerprints_mailbox_id_mailboxes_id_fk" FOREIGN KEY ("mailbox_id") REFERENCES "public"."mailboxes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailboxes" ADD CONSTRAINT "mailboxes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailboxes" ADD CONSTRAINT "mailboxes_connector_id_users_id_fk" FOREIGN KEY ("connector_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_invoices" ADD CONSTRAINT "skipped_invoices_mailbox_id_mailboxes_id_fk" FOREIGN KEY ("mailbox_id") REFERENCES "public"."mailboxes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_history" ADD CONSTRAINT "access_history_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_history" ADD CONSTRAINT "access_history_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_history" ADD CONSTRAINT "access_history_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_invited_by_id_users_id_fk" FOREIGN KEY ("invited_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processing_tasks" ADD CONSTRAINT "processing_tasks_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_identities" ADD CONSTRAINT "provider_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_keys" ADD CONSTRAINT "upload_keys_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_threads_waiting_index" ON "chat_threads" USING btree ("waiting_since","last_message_at");--> statement-breakpoint
CREATE UNIQUE INDEX "destinations_default_index" ON "destinations" USING btree ("workspace_id") WHERE is_default;--> statement-breakpoint
CREATE INDEX "sync_records_destination_index" ON "sync_records" USING btree ("destination_id","state","at");--> statement-breakpoint
CREATE INDEX "documents_created_index" ON "documents" USING btree ("workspace_id","created_at","id","invoice_date");--> statement-breakpoint
CREATE INDEX "documents_date_index" ON "documents" USING btree ("workspace_id",coalesce(invoice_date, (created_at at time zone 'UTC')::date),"created_at","id");--> statement-breakpoint
CREATE INDEX "documents_total_index" ON "documents" USING btree ("workspace_id",coalesce(gross_total, 0),"created_at","id");--> statement-breakpoint
CREATE INDEX "documents_vendor_index" ON "documents" USING btree ("workspace_id",(coalesce(vendor_key, chr(1114111)) collate "C"),"created_at","id");--> statement-breakpoint
CREATE INDEX "documents_change_index" ON "documents" USING btree ("workspace_id","change_number");--> statement-breakpoint
CREATE INDEX "documents_status_index" ON "documents" USING btree ("workspace_id","status","is_paid","has_sync_error");--> statement-breakpoint
CREATE INDEX "documents_sync_error_index" ON "documents" USING btree ("workspace_id") WHERE has_sync_error;--> statement-breakpoint
CREATE INDEX "documents_invoice_date_index" ON "documents" USING btree ("workspace_id","invoice_date");--> statement-breakpoint
CREATE INDEX "documents_vendor_key_index" ON "documents" USING btree ("workspace_id","vendor_key","vendor_name");--> statement-breakpoint
CREATE INDEX "documents_uploader_index" ON "documents" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "documents_mailbox_index" ON "documents" USING btree ("mailbox_id","workspace_id");--> statement-breakpoint
CREATE INDEX "documents_content_hash_index" ON "documents" USING btree ("content_hash");--> statement-breakpoint
CREATE INDEX "documents_duplicate_key_index" ON "documents" USING btree ("duplicate_key");--> statement-breakpoint
CREATE INDEX "documents_duplicate_of_index" ON "documents" USING btree ("duplicate_of_id");--> statement-breakpoint
CREATE INDEX "documents_possible_duplicate_of_index" ON "documents" USING btree ("possible_duplicate_of_id");--> statement-breakpoint
CREATE INDEX "documents_other_iban_index" ON "documents" USING btree ("other_iban_document_id");--> statement-breakpoint
CREATE INDEX "documents_tags_index" ON "documents" USING gin ("tags");--> statement-breakpoint
CREATE INDEX "documents_search_index" ON "documents" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "vendor_corrections_match_index" ON "vendor_corrections" USING btree ("workspace_id","match_key");--> statement-breakpoint
CREATE INDEX "intake_tokens_workspace_id_index" ON "intake_tokens" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "skipped_invoices_mailbox_id_index" ON "skipped_invoices" USING btree ("mailbox_id","received_at");--> statement-breakpoint
CREATE INDEX "access_history_workspace_index" ON "access_history" USING btree ("workspace_id","id");--> statement-breakpoint
CREATE INDEX "memberships_workspace_id_index" ON "memberships" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "provider_identities_user_id_index" ON "provider_identities" USING btree ("user_id");