import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Cover,
  IconButton,
  ListGroupItem,
  ListRow,
  type IconName,
} from '../../components/ui';
import type { DownloadSection } from '../../domain/downloads/groupDownloads';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import { spacing } from '../../theme';

interface DownloadGroupRowProps {
  section: DownloadSection;
  onRemove: () => void;
}

export function DownloadGroupRow({
  section: { group, requests, storedCount, storedBytes },
  onRemove,
}: DownloadGroupRowProps): ReactElement {
  return (
    <View style={styles.group}>
      <ListGroupItem isFirst isLast={false}>
        <ListRow
          leading={
            <Cover
              height={52}
              tint={group.tint}
              icon={group.icon as IconName | undefined}
              arabicWord={group.arabicWord ?? undefined}
            />
          }
          title={group.title}
          subtitle={
            storedCount === 0
              ? t('downloads.nothingStored')
              : t('downloads.groupSummary', {
                  count: storedCount,
                  size: formatFileSize(storedBytes),
                })
          }
          action={
            requests.length > 1 && (
              <IconButton
                icon="delete-sweep-outline"
                variant="plain"
                label={t('downloads.actions.remove', { title: group.title })}
                onPress={onRemove}
              />
            )
          }
        />
      </ListGroupItem>
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: spacing.md } });
