CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- French full-text search that ignores accents: to_tsvector('french_unaccent', text).
CREATE TEXT SEARCH CONFIGURATION french_unaccent (COPY = french);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION french_unaccent
  ALTER MAPPING FOR hword, hword_part, word WITH unaccent, french_stem;--> statement-breakpoint
-- Removes case and accents. A generated column needs an IMMUTABLE function, and unaccent is not one.
-- Names are qualified because pg_restore runs with an empty search_path.
CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS $$ SELECT lower(public.unaccent('public.unaccent', $1)) $$;--> statement-breakpoint
-- The first 16 characters of every suffix of every word: a text contains a string when one of its suffixes starts with it.
-- Four-byte characters separate words, so that 21,000 characters fit in the 1 MB of a tsvector.
-- substr reads its text from the start, so a long word is first cut into parts that overlap by 15 characters.
-- A call takes about 1 ms. The COST makes the planner read the index rather than call it on each row.
-- The planner expects 1,000 rows from each generate_series, so it would compile the query at each call, in about 12 ms.
CREATE FUNCTION list_suffixes(text) RETURNS tsvector LANGUAGE sql IMMUTABLE COST 10000 SET jit = off
  AS $$
    SELECT array_to_tsvector(array(
      WITH words AS (
        SELECT DISTINCT unnest(string_to_array(regexp_replace($1, '[\n\U00010000-\U0010FFFF]', ' ', 'g'), ' ')) AS word
      ), parts AS (
        SELECT substr(word, generate_series(1, length(word), 100), 115) AS part FROM words
      )
      SELECT substr(part, generate_series(1, least(length(part), 100)), 16) FROM parts
    ))
  $$;--> statement-breakpoint
-- The first part of a search word that list_suffixes can hold, or NULL when there is none.
CREATE FUNCTION get_suffix_key(text) RETURNS text LANGUAGE sql IMMUTABLE
  AS $$ SELECT substring($1 FROM '[^ \n\U00010000-\U0010FFFF]{1,16}') $$;
