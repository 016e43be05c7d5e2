import { getContentColumns } from '../../db/columns.js';
import type { Database } from '../../db/database.js';
import type { GlossaryTerm } from './schemas.js';
import { glossaryTerms } from './tables.js';

export function listGlossaryTerms(db: Database): Promise<GlossaryTerm[]> {
  return db
    .select(getContentColumns(glossaryTerms))
    .from(glossaryTerms)
    .orderBy(glossaryTerms.term, glossaryTerms.id);
}
