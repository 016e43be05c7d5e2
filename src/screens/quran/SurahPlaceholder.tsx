import type { ReactElement } from 'react';
import { QueryPlaceholder } from '../../components/QueryView';
import { ListSkeleton } from '../../components/ui';
import type { useSurah } from '../../hooks/useQuran';

export function SurahPlaceholder({
  query,
}: {
  query: ReturnType<typeof useSurah>;
}): ReactElement | null {
  // A file is read within a few frames, during which a skeleton would only flash.
  if (query.isReadingFile) return null;
  return (
    <QueryPlaceholder
      query={query}
      skeleton={<ListSkeleton rowCount={5} coverSize={0} />}
    />
  );
}
