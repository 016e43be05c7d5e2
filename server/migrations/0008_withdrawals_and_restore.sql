ALTER TYPE "public"."record_kind" ADD VALUE 'answerRead';--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"deletion_token" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "withdrawn_partner_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"was_mailed" boolean NOT NULL,
	"withdrawn_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "email_codes" ADD COLUMN "is_redeemed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "deletion_token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "wills" ADD COLUMN "previous_change_ids" uuid[] DEFAULT '{}' NOT NULL;