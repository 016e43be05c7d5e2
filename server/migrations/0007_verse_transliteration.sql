ALTER TABLE "surahs" ADD COLUMN "is_translation_imported" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "verses" ADD COLUMN "transliteration" text DEFAULT '' NOT NULL;--> statement-breakpoint
-- The digest is that of the French which version 1.0.0 loaded. Any other text came from translation:import.
UPDATE "surahs" SET "is_translation_imported" = true
WHERE (SELECT md5(string_agg("text_fr", '' ORDER BY "surah", "number")) FROM "verses") <> '9fabb4f73c0dfc55f3d8736978a45d63';
