CREATE TYPE "public"."code_purpose" AS ENUM('sign_up', 'password_reset', 'account_deletion');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('member', 'editor', 'scholar');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."guide_status" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TYPE "public"."guide_topic" AS ENUM('belief', 'purification', 'prayer', 'remembrance', 'fasting', 'charity', 'pilgrimage', 'character', 'family', 'hardship');--> statement-breakpoint
CREATE TYPE "public"."guide_type" AS ENUM('reminder', 'audio', 'video', 'illustrated');--> statement-breakpoint
CREATE TYPE "public"."occasion_group" AS ENUM('daily', 'worship', 'life', 'hardship');--> statement-breakpoint
CREATE TYPE "public"."cover_tint" AS ENUM('green', 'gold', 'blue', 'clay', 'plum');--> statement-breakpoint
CREATE TYPE "public"."lesson_status" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TYPE "public"."teacher_role" AS ENUM('student', 'imam');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('image', 'audio', 'video');--> statement-breakpoint
CREATE TYPE "public"."news_category" AS ENUM('reminder', 'prayer', 'alms', 'pilgrimage', 'general');--> statement-breakpoint
CREATE TYPE "public"."news_status" AS ENUM('draft', 'scheduled', 'published', 'archived');--> statement-breakpoint
CREATE TYPE "public"."partner_request_status" AS ENUM('sent', 'seen', 'closed');--> statement-breakpoint
CREATE TYPE "public"."translation_direction" AS ENUM('fr_ar', 'ar_fr');--> statement-breakpoint
CREATE TYPE "public"."partner_kind" AS ENUM('food_aid', 'funeral', 'proxy_pilgrimage', 'design', 'translation');--> statement-breakpoint
CREATE TYPE "public"."procedure_country" AS ENUM('FR', 'BE', 'CH');--> statement-breakpoint
CREATE TYPE "public"."push_topic" AS ENUM('reminder', 'prayer', 'alms', 'pilgrimage', 'general', 'lessons', 'questions');--> statement-breakpoint
CREATE TYPE "public"."question_status" AS ENUM('pending', 'assigned', 'answered', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."question_topic" AS ENUM('belief', 'prayer', 'fasting', 'family', 'finance', 'other');--> statement-breakpoint
CREATE TYPE "public"."record_kind" AS ENUM('bookmark', 'progress', 'attempt', 'preference');--> statement-breakpoint
CREATE TABLE "arabic_letters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"position" integer NOT NULL,
	"text_ar" text NOT NULL,
	"name" text NOT NULL,
	"name_ar" text NOT NULL,
	"transliteration" text NOT NULL,
	"pronunciation" text NOT NULL,
	"example_ar" text NOT NULL,
	"example_transliteration" text NOT NULL,
	"example_fr" text NOT NULL,
	"audio_id" uuid,
	CONSTRAINT "arabic_letters_position_unique" UNIQUE("position")
);
--> statement-breakpoint
CREATE TABLE "vocabulary_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"title_ar" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vocabulary_words" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"list_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"text_ar" text NOT NULL,
	"transliteration" text NOT NULL,
	"meaning_fr" text NOT NULL,
	"audio_id" uuid,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("text_ar", '') || ' ' || coalesce("transliteration", '') || ' ' || coalesce("meaning_fr", ''))) STORED
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "staff_invitations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "staff_invitations_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" "user_role" DEFAULT 'member' NOT NULL,
	"scholar_title" text,
	"is_active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "calendar_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"hijri_month" integer NOT NULL,
	"hijri_day" integer NOT NULL,
	"day_count" integer DEFAULT 1 NOT NULL,
	"day_order" integer GENERATED ALWAYS AS (hijri_month * 100 + hijri_day) STORED,
	"title" text NOT NULL,
	"description" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"loaded_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	"push_token" text,
	"user_id" uuid,
	"session_id" uuid,
	"last_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "divine_names" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"number" integer NOT NULL,
	"text_ar" text NOT NULL,
	"transliteration" text NOT NULL,
	"meaning_fr" text NOT NULL,
	"explanation" text NOT NULL,
	"audio_id" uuid,
	CONSTRAINT "divine_names_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "glossary_terms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"term" text NOT NULL,
	"term_ar" text NOT NULL,
	"meaning_fr" text NOT NULL,
	"alternate_spellings" text DEFAULT '' NOT NULL,
	"definition" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("term", '') || ' ' || coalesce("term_ar", '') || ' ' || coalesce("meaning_fr", '') || ' ' || coalesce("alternate_spellings", ''))) STORED
);
--> statement-breakpoint
CREATE TABLE "guide_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"position" integer NOT NULL,
	"type" "guide_type" NOT NULL,
	"topic" "guide_topic" NOT NULL,
	"status" "guide_status" DEFAULT 'draft' NOT NULL,
	"title" text NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"verse_reference" text,
	"text_ar" text,
	"text_fr" text,
	"source" text,
	"media_id" uuid,
	"steps" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("title", '') || ' ' || coalesce("body", '') || ' ' || coalesce("text_fr", ''))) STORED
);
--> statement-breakpoint
CREATE TABLE "invocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"occasion_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"verse_reference" text,
	"text_ar" text,
	"text_fr" text,
	"transliteration" text NOT NULL,
	"source" text NOT NULL,
	"note" text,
	"repeat_count" integer NOT NULL,
	"audio_id" uuid,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("title", '') || ' ' || coalesce("transliteration", '') || ' ' || coalesce("text_fr", ''))) STORED
);
--> statement-breakpoint
CREATE TABLE "occasions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"group" "occasion_group" NOT NULL,
	"icon" text NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"worker_id" text PRIMARY KEY NOT NULL,
	"last_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"teacher_role" "teacher_role" NOT NULL,
	"teacher_title" text NOT NULL,
	"tint" "cover_tint" NOT NULL,
	"cover_word" text,
	"cover_id" uuid,
	"status" "lesson_status" DEFAULT 'draft' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"series_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"media_id" uuid NOT NULL,
	"status" "lesson_status" DEFAULT 'draft' NOT NULL,
	"should_notify" boolean DEFAULT false NOT NULL,
	"notified_at" timestamp (3) with time zone,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("title", '') || ' ' || coalesce("notes", ''))) STORED
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" "media_kind" NOT NULL,
	"file_name" text NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"duration_sec" integer,
	"was_referenced" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"category" "news_category" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"image_id" uuid,
	"status" "news_status" DEFAULT 'draft' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"should_notify" boolean DEFAULT false NOT NULL,
	"notified_at" timestamp (3) with time zone,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("title", '') || ' ' || coalesce("body", ''))) STORED
);
--> statement-breakpoint
CREATE TABLE "partner_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"user_id" uuid,
	"device_id" uuid,
	"contact_name" text NOT NULL,
	"contact" text NOT NULL,
	"message" text NOT NULL,
	"translation_direction" "translation_direction",
	"attachment" jsonb,
	"link_token_hash" text,
	"link_expires_at" timestamp (3) with time zone,
	"status" "partner_request_status" DEFAULT 'sent' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"mailed_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("contact_name", '') || ' ' || coalesce("contact", '') || ' ' || coalesce("message", ''))) STORED,
	CONSTRAINT "partner_requests_link_token_hash_unique" UNIQUE("link_token_hash")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"position" integer NOT NULL,
	"kind" "partner_kind" NOT NULL,
	"name" text NOT NULL,
	"summary" text NOT NULL,
	"description" text NOT NULL,
	"services" jsonb NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"website_url" text,
	"logo_id" uuid,
	"is_published" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "procedure_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"country_code" "procedure_country" NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"phone" text,
	"other_phones" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"topic" "push_topic" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"user_id" uuid,
	"news_item_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "published_answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"topic" "question_topic" NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	"question_lexemes" "tsvector" NOT NULL,
	"all_lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" "question_topic" NOT NULL,
	"status" "question_status" DEFAULT 'pending' NOT NULL,
	"is_public" boolean NOT NULL,
	"text" text NOT NULL,
	"published_text" text NOT NULL,
	"scholar_id" uuid,
	"draft" text,
	"answer" text,
	"published_answer" text,
	"scholar_title" text,
	"rejection_reason" text,
	"answered_at" timestamp (3) with time zone,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("text", ''))) STORED,
	"scholar_search_text" text GENERATED ALWAYS AS (fold_text(coalesce("published_text", '') || ' ' || coalesce("published_answer", ''))) STORED
);
--> statement-breakpoint
CREATE TABLE "quiz_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"theme_id" uuid NOT NULL,
	"prompt" text NOT NULL,
	"options" text[] NOT NULL,
	"correct_index" integer NOT NULL,
	"explanation" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_text(coalesce("prompt", '') || ' ' || coalesce("explanation", ''))) STORED
);
--> statement-breakpoint
CREATE TABLE "quiz_themes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"icon" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "surahs" (
	"number" integer PRIMARY KEY NOT NULL,
	"name_ar" text NOT NULL,
	"name_fr" text NOT NULL,
	"transliteration" text NOT NULL,
	"revelation_type" text NOT NULL,
	"verse_count" integer NOT NULL,
	"translator" text
);
--> statement-breakpoint
CREATE TABLE "verses" (
	"surah" integer NOT NULL,
	"number" integer NOT NULL,
	"text_ar" text NOT NULL,
	"text_fr" text NOT NULL,
	"audio_id" uuid,
	CONSTRAINT "verses_surah_number_pk" PRIMARY KEY("surah","number")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "member_records" (
	"user_id" uuid NOT NULL,
	"kind" "record_kind" NOT NULL,
	"key" text NOT NULL,
	"value" jsonb,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"sequence_number" bigint NOT NULL,
	CONSTRAINT "member_records_user_id_kind_key_pk" PRIMARY KEY("user_id","kind","key")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_sequence_number" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "travel_countries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"name_ar" text,
	"summary" text NOT NULL,
	"passports" text NOT NULL,
	"notes" text,
	"documents" jsonb NOT NULL,
	"links" jsonb NOT NULL,
	"revised_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "travel_countries_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "wills" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"change_id" uuid NOT NULL,
	"envelope" jsonb,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "arabic_letters" ADD CONSTRAINT "arabic_letters_audio_id_media_id_fk" FOREIGN KEY ("audio_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vocabulary_words" ADD CONSTRAINT "vocabulary_words_list_id_vocabulary_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."vocabulary_lists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vocabulary_words" ADD CONSTRAINT "vocabulary_words_audio_id_media_id_fk" FOREIGN KEY ("audio_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_invitations" ADD CONSTRAINT "staff_invitations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "divine_names" ADD CONSTRAINT "divine_names_audio_id_media_id_fk" FOREIGN KEY ("audio_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_items" ADD CONSTRAINT "guide_items_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invocations" ADD CONSTRAINT "invocations_occasion_id_occasions_id_fk" FOREIGN KEY ("occasion_id") REFERENCES "public"."occasions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invocations" ADD CONSTRAINT "invocations_audio_id_media_id_fk" FOREIGN KEY ("audio_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_series" ADD CONSTRAINT "lesson_series_cover_id_media_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_series_id_lesson_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."lesson_series"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_items" ADD CONSTRAINT "news_items_image_id_media_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_requests" ADD CONSTRAINT "partner_requests_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_requests" ADD CONSTRAINT "partner_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_requests" ADD CONSTRAINT "partner_requests_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partners" ADD CONSTRAINT "partners_logo_id_media_id_fk" FOREIGN KEY ("logo_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_news_item_id_news_items_id_fk" FOREIGN KEY ("news_item_id") REFERENCES "public"."news_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_answers" ADD CONSTRAINT "published_answers_id_questions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_scholar_id_users_id_fk" FOREIGN KEY ("scholar_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_questions" ADD CONSTRAINT "quiz_questions_theme_id_quiz_themes_id_fk" FOREIGN KEY ("theme_id") REFERENCES "public"."quiz_themes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verses" ADD CONSTRAINT "verses_surah_surahs_number_fk" FOREIGN KEY ("surah") REFERENCES "public"."surahs"("number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verses" ADD CONSTRAINT "verses_audio_id_media_id_fk" FOREIGN KEY ("audio_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_records" ADD CONSTRAINT "member_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wills" ADD CONSTRAINT "wills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "vocabulary_words_search_index" ON "vocabulary_words" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "devices_user_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_session_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "glossary_terms_term_index" ON "glossary_terms" USING btree (fold_text("term"),"id","term");--> statement-breakpoint
CREATE INDEX "glossary_terms_search_index" ON "glossary_terms" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "guide_items_search_index" ON "guide_items" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "invocations_search_index" ON "invocations" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "lessons_series_index" ON "lessons" USING btree ("series_id","position","status","media_id");--> statement-breakpoint
CREATE INDEX "lessons_position_index" ON "lessons" USING btree ("position","id");--> statement-breakpoint
CREATE INDEX "lessons_search_index" ON "lessons" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "news_items_feed_index" ON "news_items" USING btree ("status","published_at","id");--> statement-breakpoint
CREATE INDEX "news_items_category_feed_index" ON "news_items" USING btree ("status","category","published_at","id");--> statement-breakpoint
CREATE INDEX "news_items_date_index" ON "news_items" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "news_items_title_index" ON "news_items" USING btree (fold_text("title"),"id","title");--> statement-breakpoint
CREATE INDEX "news_items_search_index" ON "news_items" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "partner_requests_partner_index" ON "partner_requests" USING btree ("partner_id");--> statement-breakpoint
CREATE INDEX "partner_requests_user_index" ON "partner_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "partner_requests_device_index" ON "partner_requests" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "partner_requests_date_index" ON "partner_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "partner_requests_contact_name_index" ON "partner_requests" USING btree (fold_text("contact_name"),"id","contact_name");--> statement-breakpoint
CREATE INDEX "partner_requests_search_index" ON "partner_requests" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "published_answers_date_index" ON "published_answers" USING btree ("answered_at","id");--> statement-breakpoint
CREATE INDEX "published_answers_topic_index" ON "published_answers" USING btree ("topic","answered_at","id");--> statement-breakpoint
CREATE INDEX "published_answers_question_index" ON "published_answers" USING gin ("question_lexemes") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "published_answers_search_index" ON "published_answers" USING gin ("all_lexemes") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "questions_user_index" ON "questions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "questions_date_index" ON "questions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "questions_status_index" ON "questions" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_scholar_index" ON "questions" USING btree ("scholar_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_scholar_date_index" ON "questions" USING btree ("scholar_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_search_index" ON "questions" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "questions_scholar_search_index" ON "questions" USING gin (list_suffixes("scholar_search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "quiz_questions_prompt_index" ON "quiz_questions" USING btree (fold_text("prompt"),"id","prompt");--> statement-breakpoint
CREATE INDEX "quiz_questions_search_index" ON "quiz_questions" USING gin (list_suffixes("search_text")) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "verses_audio_id_index" ON "verses" USING btree ("audio_id");--> statement-breakpoint
CREATE INDEX "member_records_sequence_index" ON "member_records" USING btree ("user_id","sequence_number");--> statement-breakpoint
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
