CREATE TABLE "counted_openings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"counted_on" date DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "last_received_message_id" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "lessons" ADD COLUMN "push_message_id" integer;--> statement-breakpoint
ALTER TABLE "lessons" ADD COLUMN "opening_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "media_id" uuid;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "pinned_until" date;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "donation_url" text;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "goal_amount" integer;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "raised_amount" integer;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "raised_updated_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "collection_end_date" date;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "push_message_id" integer;--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "opening_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "push_messages" ADD COLUMN "received_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "news_items" ADD CONSTRAINT "news_items_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;