CREATE TABLE "destinations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"address" text NOT NULL,
	"username" text DEFAULT '' NOT NULL,
	"directory" text DEFAULT '' NOT NULL,
	"accounts" jsonb,
	"encrypted_credentials" text,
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
ALTER TABLE "destinations" ADD CONSTRAINT "destinations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_rows" ADD CONSTRAINT "ledger_rows_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "destinations_default_index" ON "destinations" USING btree ("workspace_id") WHERE is_default;--> statement-breakpoint
CREATE INDEX "sync_records_destination_index" ON "sync_records" USING btree ("destination_id","state","at");