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
CREATE TABLE "mailbox_fingerprints" (
	"mailbox_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "mailbox_fingerprints_pk" PRIMARY KEY("mailbox_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "mailboxes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"address" text NOT NULL,
	"state" text DEFAULT 'connected' NOT NULL,
	"imap_account" jsonb,
	"encrypted_credentials" text,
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
CREATE TABLE "provider_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "provider_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
ALTER TABLE "consent_flows" ADD CONSTRAINT "consent_flows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailbox_fingerprints" ADD CONSTRAINT "mailbox_fingerprints_mailbox_id_mailboxes_id_fk" FOREIGN KEY ("mailbox_id") REFERENCES "public"."mailboxes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailboxes" ADD CONSTRAINT "mailboxes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skipped_invoices" ADD CONSTRAINT "skipped_invoices_mailbox_id_mailboxes_id_fk" FOREIGN KEY ("mailbox_id") REFERENCES "public"."mailboxes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_identities" ADD CONSTRAINT "provider_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "skipped_invoices_mailbox_id_index" ON "skipped_invoices" USING btree ("mailbox_id","received_at");--> statement-breakpoint
CREATE INDEX "provider_identities_user_id_index" ON "provider_identities" USING btree ("user_id");