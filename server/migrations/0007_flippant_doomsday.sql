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
ALTER TABLE "deferred_messages" ADD CONSTRAINT "deferred_messages_mailbox_id_mailboxes_id_fk" FOREIGN KEY ("mailbox_id") REFERENCES "public"."mailboxes"("id") ON DELETE cascade ON UPDATE no action;