-- Extends fold_text: drops Arabic vowels and direction marks, unifies the letters that writers
-- interchange, and joins the digit groups of a phone number.
CREATE FUNCTION fold_search_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS $$
    SELECT regexp_replace(
      translate(
        regexp_replace(
          normalize(public.fold_text($1), NFKD),
          '[\u0300-\u036F\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED\u200E\u200F\u202A-\u202E]', '', 'g'),
        U&'\0671\0629\0649', U&'\0627\0647\064A'),
      '([0-9])[ .-](?=[0-9])', '\1', 'g')
  $$;--> statement-breakpoint
DROP INDEX "vocabulary_words_search_index";--> statement-breakpoint
DROP INDEX "glossary_terms_search_index";--> statement-breakpoint
DROP INDEX "guide_items_search_index";--> statement-breakpoint
DROP INDEX "invocations_search_index";--> statement-breakpoint
DROP INDEX "lessons_search_index";--> statement-breakpoint
DROP INDEX "news_items_search_index";--> statement-breakpoint
DROP INDEX "partner_requests_search_index";--> statement-breakpoint
DROP INDEX "published_answers_question_index";--> statement-breakpoint
DROP INDEX "questions_search_index";--> statement-breakpoint
DROP INDEX "questions_scholar_search_index";--> statement-breakpoint
DROP INDEX "quiz_questions_search_index";--> statement-breakpoint
DROP INDEX "published_answers_search_index";--> statement-breakpoint
ALTER TABLE "vocabulary_words" drop column "search_text";--> statement-breakpoint
ALTER TABLE "vocabulary_words" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("text_ar", '') || ' ' || coalesce("transliteration", '') || ' ' || coalesce("meaning_fr", ''))) STORED;--> statement-breakpoint
ALTER TABLE "glossary_terms" drop column "search_text";--> statement-breakpoint
ALTER TABLE "glossary_terms" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("term", '') || ' ' || coalesce("term_ar", '') || ' ' || coalesce("meaning_fr", '') || ' ' || coalesce("alternate_spellings", ''))) STORED;--> statement-breakpoint
ALTER TABLE "guide_items" drop column "search_text";--> statement-breakpoint
ALTER TABLE "guide_items" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("title", '') || ' ' || coalesce("body", '') || ' ' || coalesce("text_fr", '') || ' ' || coalesce("text_ar", ''))) STORED;--> statement-breakpoint
ALTER TABLE "invocations" drop column "search_text";--> statement-breakpoint
ALTER TABLE "invocations" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("title", '') || ' ' || coalesce("transliteration", '') || ' ' || coalesce("text_fr", '') || ' ' || coalesce("text_ar", ''))) STORED;--> statement-breakpoint
ALTER TABLE "lessons" drop column "search_text";--> statement-breakpoint
ALTER TABLE "lessons" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("title", '') || ' ' || coalesce("notes", ''))) STORED;--> statement-breakpoint
ALTER TABLE "news_items" drop column "search_text";--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("title", '') || ' ' || coalesce("body", ''))) STORED;--> statement-breakpoint
ALTER TABLE "partner_requests" drop column "search_text";--> statement-breakpoint
ALTER TABLE "partner_requests" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("contact_name", '') || ' ' || coalesce("contact", '') || ' ' || coalesce("message", ''))) STORED;--> statement-breakpoint
ALTER TABLE "questions" drop column "search_text";--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("text", '') || ' ' || coalesce("published_text", ''))) STORED;--> statement-breakpoint
ALTER TABLE "questions" drop column "scholar_search_text";--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "scholar_search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("published_text", '') || ' ' || coalesce("published_answer", ''))) STORED;--> statement-breakpoint
ALTER TABLE "quiz_questions" drop column "search_text";--> statement-breakpoint
ALTER TABLE "quiz_questions" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(coalesce("prompt", '') || ' ' || coalesce("explanation", ''))) STORED;--> statement-breakpoint
CREATE INDEX "published_answers_search_index" ON "published_answers" USING gin ("all_lexemes");--> statement-breakpoint
DROP FUNCTION list_suffixes(text);--> statement-breakpoint
DROP FUNCTION get_suffix_key(text);
