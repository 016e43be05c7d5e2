ALTER TABLE "content_keys" ADD COLUMN "source_hash" text;--> statement-breakpoint
ALTER TABLE "content_keys" ADD COLUMN "shipped_values" jsonb;--> statement-breakpoint
ALTER TABLE "content_keys" ADD COLUMN "corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "content_keys" ADD COLUMN "is_correction_skipped" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "content_keys" ADD COLUMN "should_overwrite" boolean DEFAULT false NOT NULL;