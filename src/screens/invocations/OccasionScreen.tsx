import { useState, type ReactElement } from 'react';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useOccasions } from '../../hooks/useInvocations';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { DisplaySheet } from './DisplaySheet';
import { InvocationList } from './InvocationList';

export function OccasionScreen({
  route: { params },
}: ScreenProps<'Occasion'>): ReactElement {
  const query = useOccasions();
  const [isDisplayVisible, setIsDisplayVisible] = useState(false);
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

  return (
    <Screen>
      <ScreenHeader
        title={occasion.title}
        subtitle={t('invocations.count', {
          count: occasion.invocations.length,
        })}
        action={
          <IconButton
            icon="format-size"
            label={t('invocations.display.title')}
            onPress={() => setIsDisplayVisible(true)}
          />
        }
      />
      <InvocationList
        key={`${occasion.id}/${params.invocationId}`}
        occasion={occasion}
        initialId={params.invocationId}
      />
      <DisplaySheet
        isVisible={isDisplayVisible}
        onClose={() => setIsDisplayVisible(false)}
      />
    </Screen>
  );
}
