import { useMemo, useState, type ReactElement } from 'react';
import { RemoveDownloadSheet } from '../../components/RemoveDownloadSheet';
import {
  EmptyState,
  ListGroupItem,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SectionHeader,
  VirtualList,
} from '../../components/ui';
import type { DownloadRequest } from '../../domain/downloads/download';
import {
  groupDownloads,
  type DownloadSection,
} from '../../domain/downloads/groupDownloads';
import { PACK_GROUP_ID } from '../../domain/packs/packId';
import { useDownloadsStore } from '../../hooks/useDownloads';
import { useSeriesList } from '../../hooks/useLessons';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { DownloadGroupRow } from './DownloadGroupRow';
import { DownloadRow } from './DownloadRow';
import { PackSection } from './PackSection';
import { RemoveAllButton } from './RemoveAllButton';
import { StorageSummary } from './StorageSummary';

type Row =
  | { type: 'group'; id: string; section: DownloadSection }
  | { type: 'download'; id: string; request: DownloadRequest; isLast: boolean };

function listRows(section: DownloadSection): Row[] {
  return [
    { type: 'group', id: section.group.id, section },
    ...section.requests.map((request, index) => ({
      type: 'download' as const,
      id: request.id,
      request,
      isLast: index === section.requests.length - 1,
    })),
  ];
}

export function DownloadsScreen({
  navigation,
}: ScreenProps<'Downloads'>): ReactElement {
  const isLoaded = useDownloadsStore((state) => state.isLoaded);
  const records = useDownloadsStore((state) => state.records);
  const rows = useMemo(
    () =>
      groupDownloads(records)
        .filter(({ group }) => group.id !== PACK_GROUP_ID)
        .flatMap(listRows),
    [records],
  );
  const hasLessons = (useSeriesList().data?.length ?? 0) > 0;
  // The sheet belongs to the screen, because it outlives the row that it removes.
  const [removal, setRemoval] = useState({
    isVisible: false,
    title: '',
    ids: [] as string[],
  });

  function confirmRemoval(title: string, requests: DownloadRequest[]): void {
    setRemoval({ isVisible: true, title, ids: requests.map(({ id }) => id) });
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'group') {
      const { group, requests } = row.section;
      return (
        <DownloadGroupRow
          section={row.section}
          onRemove={() => confirmRemoval(group.title, requests)}
        />
      );
    }
    return (
      <ListGroupItem isFirst={false} isLast={row.isLast}>
        <DownloadRow
          request={row.request}
          onRemove={() => confirmRemoval(row.request.title, [row.request])}
        />
      </ListGroupItem>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('downloads.title')} action={<RemoveAllButton />} />
      <VirtualList
        data={rows}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        keyExtractor={(row) => `${row.type}:${row.id}`}
        ListHeaderComponent={
          <>
            <StorageSummary />
            <PackSection />
            {(hasLessons || rows.length > 0) && (
              <SectionHeader title={t('downloads.episodes')} />
            )}
          </>
        }
        ListEmptyComponent={
          !hasLessons ? null : isLoaded ? (
            <EmptyState
              isCompact
              icon="tray-arrow-down"
              title={t('downloads.empty.title')}
              message={t('downloads.empty.message')}
              action={{
                label: t('downloads.empty.action'),
                onPress: () => navigation.navigate('Lessons'),
              }}
            />
          ) : (
            <ListSkeleton rowCount={3} coverSize={48} />
          )
        }
      />
      <RemoveDownloadSheet
        {...removal}
        onClose={() => setRemoval({ ...removal, isVisible: false })}
      />
    </Screen>
  );
}
