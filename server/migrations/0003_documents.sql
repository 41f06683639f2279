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
	"match_key" text NOT NULL,
	"vendor_name" text,
	"currency" text,
	"misread_currency" text,
	CONSTRAINT "vendor_corrections_workspace_id_match_key_pk" PRIMARY KEY("workspace_id","match_key")
);
--> statement-breakpoint
CREATE TABLE "processing_tasks" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"lease_id" uuid,
	"lease_expires_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_keys" (
	"workspace_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"document_id" uuid NOT NULL,
	CONSTRAINT "upload_keys_workspace_id_key_hash_pk" PRIMARY KEY("workspace_id","key_hash")
);
--> statement-breakpoint
ALTER TABLE "mailbox_fingerprints" ADD COLUMN "has_invoice" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_change_counters" ADD CONSTRAINT "document_change_counters_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_extractions" ADD CONSTRAINT "document_extractions_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_removals" ADD CONSTRAINT "document_removals_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_mailbox_id_mailboxes_id_fk" FOREIGN KEY ("mailbox_id") REFERENCES "public"."mailboxes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_corrections" ADD CONSTRAINT "vendor_corrections_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processing_tasks" ADD CONSTRAINT "processing_tasks_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_keys" ADD CONSTRAINT "upload_keys_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_created_index" ON "documents" USING btree ("workspace_id","created_at","id");--> statement-breakpoint
CREATE INDEX "documents_date_index" ON "documents" USING btree ("workspace_id",coalesce(invoice_date, (created_at at time zone 'UTC')::date),"created_at","id");--> statement-breakpoint
CREATE INDEX "documents_total_index" ON "documents" USING btree ("workspace_id",coalesce(gross_total, 0),"created_at","id");--> statement-breakpoint
CREATE INDEX "documents_vendor_index" ON "documents" USING btree ("workspace_id",(coalesce(vendor_key, chr(1114111)) collate "C"),"created_at","id");--> statement-breakpoint
CREATE INDEX "documents_change_index" ON "documents" USING btree ("workspace_id","change_number");--> statement-breakpoint
CREATE INDEX "documents_status_index" ON "documents" USING btree ("workspace_id","status","is_paid","has_sync_error");--> statement-breakpoint
CREATE INDEX "documents_sync_error_index" ON "documents" USING btree ("workspace_id") WHERE has_sync_error;--> statement-breakpoint
CREATE INDEX "documents_invoice_date_index" ON "documents" USING btree ("workspace_id","invoice_date");--> statement-breakpoint
CREATE INDEX "documents_vendor_key_index" ON "documents" USING btree ("workspace_id","vendor_key","vendor_name");--> statement-breakpoint
CREATE INDEX "documents_uploader_index" ON "documents" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "documents_mailbox_index" ON "documents" USING btree ("mailbox_id");--> statement-breakpoint
CREATE INDEX "documents_content_hash_index" ON "documents" USING btree ("content_hash");--> statement-breakpoint
CREATE INDEX "documents_duplicate_key_index" ON "documents" USING btree ("duplicate_key");--> statement-breakpoint
CREATE INDEX "documents_duplicate_of_index" ON "documents" USING btree ("duplicate_of_id");--> statement-breakpoint
CREATE INDEX "documents_possible_duplicate_of_index" ON "documents" USING btree ("possible_duplicate_of_id");--> statement-breakpoint
CREATE INDEX "documents_other_iban_index" ON "documents" USING btree ("other_iban_document_id");--> statement-breakpoint
CREATE INDEX "documents_tags_index" ON "documents" USING gin ("tags");--> statement-breakpoint
CREATE INDEX "documents_search_index" ON "documents" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=512);