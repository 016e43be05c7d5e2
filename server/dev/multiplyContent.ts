import pg from 'pg';

/** The tables that editors fill, each with the column that tells a copy from its original. */
const LABEL_COLUMNS = {
  news_items: 'title',
  guide_items: 'title',
  lessons: 'title',
  lesson_series: 'title',
  invocations: 'title',
  glossary_terms: 'term',
  vocabulary_words: 'meaning_fr',
  quiz_questions: 'prompt',
  partners: 'name',
};

async function listWritableColumns(
  client: pg.Client,
  table: string,
): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    `select quote_ident(column_name) as name from information_schema.columns
     where table_schema = 'public' and table_name = $1 and is_generated = 'NEVER'`,
    [table],
  );
  return rows.map(({ name }) => name);
}

/** Makes each table `factor` times larger, for benchmarks. Copies are listed after the originals. */
export async function multiplyContent(
  databaseUrl: string,
  factor: number,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    for (const [table, column] of Object.entries(LABEL_COLUMNS)) {
      const columns = await listWritableColumns(client, table);
      // jsonb_populate_record ignores the keys that the table has no column for.
      await client.query(
        `insert into ${table} (${columns.join(', ')})
       select ${columns.map((name) => `copy.${name}`).join(', ')}
       from ${table} original, to_jsonb(original) fields, generate_series(2, $1) number,
         jsonb_populate_record(original, jsonb_build_object(
           'id', gen_random_uuid(),
           '${column}', original.${column} || ' ' || number,
           'position', (fields->>'position')::integer + number * 1000,
           'published_at', (fields->>'published_at')::timestamptz - number * interval '1 year'
         )) copy`,
        [factor],
      );
    }
  } finally {
    await client.end();
  }
}
