DELETE FROM "vendor_corrections";--> statement-breakpoint
ALTER TABLE "vendor_corrections" DROP CONSTRAINT "vendor_corrections_workspace_id_match_key_pk";--> statement-breakpoint
ALTER TABLE "vendor_corrections" ADD COLUMN "document_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "vendor_corrections" ADD COLUMN "corrected_at" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
ALTER TABLE "vendor_corrections" ADD CONSTRAINT "vendor_corrections_document_id_match_key_pk" PRIMARY KEY("document_id","match_key");--> statement-breakpoint
ALTER TABLE "vendor_corrections" ADD CONSTRAINT "vendor_corrections_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "vendor_corrections_match_index" ON "vendor_corrections" USING btree ("workspace_id","match_key");