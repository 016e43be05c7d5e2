CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- French full-text search that ignores accents: to_tsvector('french_unaccent', text).
CREATE TEXT SEARCH CONFIGURATION french_unaccent (COPY = french);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION french_unaccent
  ALTER MAPPING FOR hword, hword_part, word WITH unaccent, french_stem;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
-- Removes case and accents. A generated column needs an IMMUTABLE function, and unaccent is not one.
-- Names are qualified because pg_restore runs with an empty search_path.
CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS $$ SELECT lower(public.unaccent('public.unaccent', $1)) $$;
