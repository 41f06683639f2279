DROP INDEX "documents_mailbox_index";--> statement-breakpoint
CREATE INDEX "documents_mailbox_index" ON "documents" USING btree ("mailbox_id","workspace_id");