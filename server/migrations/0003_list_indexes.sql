DROP INDEX "lessons_series_index";--> statement-breakpoint
DROP INDEX "lessons_search_index";--> statement-breakpoint
DROP INDEX "news_items_search_index";--> statement-breakpoint
DROP INDEX "partner_requests_search_index";--> statement-breakpoint
DROP INDEX "questions_search_index";--> statement-breakpoint
DROP INDEX "questions_scholar_search_index";--> statement-breakpoint
ALTER TABLE "vocabulary_words" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_text(coalesce("text_ar", '') || ' ' || coalesce("transliteration", '') || ' ' || coalesce("meaning_fr", ''))) STORED;--> statement-breakpoint
ALTER TABLE "glossary_terms" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_text(coalesce("term", '') || ' ' || coalesce("term_ar", '') || ' ' || coalesce("meaning_fr", '') || ' ' || coalesce("alternate_spellings", ''))) STORED;--> statement-breakpoint
ALTER TABLE "guide_items" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_text(coalesce("title", '') || ' ' || coalesce("body", '') || ' ' || coalesce("text_fr", ''))) STORED;--> statement-breakpoint
ALTER TABLE "invocations" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_text(coalesce("title", '') || ' ' || coalesce("transliteration", '') || ' ' || coalesce("text_fr", ''))) STORED;--> statement-breakpoint
ALTER TABLE "quiz_questions" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_text(coalesce("prompt", '') || ' ' || coalesce("explanation", ''))) STORED;--> statement-breakpoint
CREATE INDEX "vocabulary_words_search_index" ON "vocabulary_words" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "glossary_terms_term_index" ON "glossary_terms" USING btree (fold_text("term"),"id","term");--> statement-breakpoint
CREATE INDEX "glossary_terms_search_index" ON "glossary_terms" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "guide_items_search_index" ON "guide_items" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "invocations_search_index" ON "invocations" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "lessons_position_index" ON "lessons" USING btree ("position","id");--> statement-breakpoint
CREATE INDEX "news_items_title_index" ON "news_items" USING btree (fold_text("title"),"id","title");--> statement-breakpoint
CREATE INDEX "partner_requests_contact_name_index" ON "partner_requests" USING btree (fold_text("contact_name"),"id","contact_name");--> statement-breakpoint
CREATE INDEX "questions_scholar_date_index" ON "questions" USING btree ("scholar_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quiz_questions_prompt_index" ON "quiz_questions" USING btree (fold_text("prompt"),"id","prompt");--> statement-breakpoint
CREATE INDEX "quiz_questions_search_index" ON "quiz_questions" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "lessons_series_index" ON "lessons" USING btree ("series_id","position","status","media_id");--> statement-breakpoint
CREATE INDEX "lessons_search_index" ON "lessons" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "news_items_search_index" ON "news_items" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "partner_requests_search_index" ON "partner_requests" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "questions_search_index" ON "questions" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "questions_scholar_search_index" ON "questions" USING gin (list_suffixes("scholar_search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
-- ANALYZE would call list_suffixes on every sampled row, for statistics that no query uses.
ALTER INDEX "vocabulary_words_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "glossary_terms_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "guide_items_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "invocations_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "quiz_questions_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "lessons_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "news_items_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "partner_requests_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "questions_search_index" ALTER COLUMN 1 SET STATISTICS 0;--> statement-breakpoint
ALTER INDEX "questions_scholar_search_index" ALTER COLUMN 1 SET STATISTICS 0;
