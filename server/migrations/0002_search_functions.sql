-- The first 16 characters of every suffix of every word: a text contains a string when one of its suffixes starts with it.
-- Four-byte characters separate words, so that 21,000 characters fit in the 1 MB of a tsvector.
-- A call takes about 1 ms. The COST makes the planner read the index rather than call it on each row.
CREATE FUNCTION list_suffixes(text) RETURNS tsvector LANGUAGE sql IMMUTABLE COST 10000
  AS $$
    SELECT array_to_tsvector(array(
      SELECT substr(word, generate_series(1, length(word)), 16)
      FROM (SELECT DISTINCT unnest(string_to_array(regexp_replace($1, '[\n\U00010000-\U0010FFFF]', ' ', 'g'), ' ')) AS word) AS words
    ))
  $$;--> statement-breakpoint
-- The first part of a search word that list_suffixes can hold, or NULL when there is none.
CREATE FUNCTION get_suffix_key(text) RETURNS text LANGUAGE sql IMMUTABLE
  AS $$ SELECT substring($1 FROM '[^ \n\U00010000-\U0010FFFF]{1,16}') $$;
