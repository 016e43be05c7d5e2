import type { ReactElement } from 'react';
import { QueryPlaceholder } from '../../components/QueryView';
import {
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import type { useGuideItem } from '../../hooks/useGuide';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';

/** The screen of an item that is loading, cannot be loaded, or was withdrawn. */
export function MissingGuideItem({
  query,
}: {
  query: ReturnType<typeof useGuideItem>;
}): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Screen>
      <ScreenHeader title={t('guide.title')} />
      <ScreenBody>
        {query.isUnavailable || query.data ? (
          <EmptyState
            icon="archive-outline"
            title={t('guide.unavailable.title')}
            message={t('guide.unavailable.message')}
            action={{
              label: t('guide.showAll'),
              onPress: () => openUrl('oulfa://guide'),
            }}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScreenBody>
    </Screen>
  );
}
