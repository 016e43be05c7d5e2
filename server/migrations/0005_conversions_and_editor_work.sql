CREATE TABLE "recording_conversions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"media_type" text NOT NULL,
	"is_recitation" boolean NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"failure_message" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "lessons" ALTER COLUMN "media_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "receives_work_mail" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "work_mail_cursor" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "lessons" ADD COLUMN "pending_media_id" uuid;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "has_poster" boolean;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "audio_size_bytes" bigint;--> statement-breakpoint
ALTER TABLE "partner_requests" ADD COLUMN "mail_failure" text;--> statement-breakpoint
ALTER TABLE "partner_requests" ADD COLUMN "mail_failed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "assigned_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "questions" SET "assigned_at" = "updated_at" WHERE "status" = 'assigned';
