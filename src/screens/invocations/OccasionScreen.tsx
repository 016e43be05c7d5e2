import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { Screen, ScreenHeader, screenStyles } from '../../components/ui';
import { useOccasions } from '../../hooks/useInvocations';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { InvocationCard } from './InvocationCard';

export function OccasionScreen({
  route: { params },
}: ScreenProps<'Occasion'>): ReactElement {
  const query = useOccasions();
  // Held here, because the list recycles its cards.
  const [counts, setCounts] = useState<Record<string, number>>({});
  const occasion = query.data?.find(({ id }) => id === params.id);
  if (!occasion) {
    return (
      <ContentPlaceholder
        title={t('invocations.title')}
        query={query}
        reason="removed"
      />
    );
  }

  const { invocations } = occasion;
  const targetIndex = invocations.findIndex(
    ({ id }) => id === params.invocationId,
  );
  return (
    <Screen>
      <ScreenHeader
        title={occasion.title}
        subtitle={t('invocations.count', { count: invocations.length })}
      />
      <FlashList
        key={`${occasion.id}/${targetIndex}`}
        data={invocations}
        keyExtractor={({ id }) => id}
        initialScrollIndex={targetIndex > 0 ? targetIndex : undefined}
        renderItem={({ item }) => (
          <InvocationCard
            occasion={occasion}
            invocation={item}
            count={counts[item.id] ?? 0}
            onCountChange={(count) =>
              setCounts((current) => ({ ...current, [item.id]: count }))
            }
          />
        )}
        contentContainerStyle={screenStyles.listContent}
      />
    </Screen>
  );
}
