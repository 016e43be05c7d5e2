ALTER TYPE "public"."record_kind" ADD VALUE 'readingPlan';--> statement-breakpoint
ALTER TYPE "public"."record_kind" ADD VALUE 'pageRead';