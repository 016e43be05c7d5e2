import type { ReactElement } from 'react';
import { PackRow } from '../../components/packs/PackRow';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  ListGroupItem,
  NumberStar,
  Screen,
  ScreenHeader,
  VirtualList,
} from '../../components/ui';
import { getRecitationPackId } from '../../domain/packs/packId';
import { useSurahs } from '../../hooks/useQuran';
import { t } from '../../i18n';

export function RecitationDownloadsScreen(): ReactElement {
  const query = useSurahs();
  const surahs = query.data?.filter(({ hasAudio }) => hasAudio) ?? [];
  return (
    <Screen>
      <ScreenHeader title={t('packs.recitation.title')} />
      <VirtualList
        data={surahs}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item: { number, transliteration }, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === surahs.length - 1}
          >
            <PackRow
              id={getRecitationPackId(number)}
              title={transliteration}
              leading={<NumberStar number={number} />}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="headphones"
                title={t('packs.recitation.empty.title')}
                message={t('packs.recitation.empty.message')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
