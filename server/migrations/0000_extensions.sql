CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- French full-text search that ignores accents: to_tsvector('french_unaccent', text).
CREATE TEXT SEARCH CONFIGURATION french_unaccent (COPY = french);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION french_unaccent
  ALTER MAPPING FOR hword, hword_part, word WITH unaccent, french_stem;
