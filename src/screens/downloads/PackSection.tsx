import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MainPackRow } from '../../components/packs/MainPackRow';
import { ListGroup, ListRow, SectionHeader } from '../../components/ui';
import { sumFileSizes } from '../../domain/downloads/download';
import { isMainPackId, PACK_GROUP_ID } from '../../domain/packs/packId';
import { useCompletedDownloads } from '../../hooks/useDownloads';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import { spacing } from '../../theme';

export function PackSection(): ReactElement {
  const navigation = useNavigation();
  const recitations = useCompletedDownloads().filter(
    ({ id, group }) => group.id === PACK_GROUP_ID && !isMainPackId(id),
  );
  const sizeBytes = sumFileSizes(recitations.flatMap(({ files }) => files));
  return (
    <View style={styles.section}>
      <SectionHeader title={t('packs.title')} />
      <ListGroup>
        <MainPackRow id="quran_text" />
        <ListRow
          icon="headphones"
          title={t('packs.recitation.title')}
          subtitle={
            recitations.length === 0
              ? t('packs.recitation.hint')
              : t('packs.recitation.summary', {
                  count: recitations.length,
                  size: formatFileSize(sizeBytes),
                })
          }
          onPress={() => navigation.navigate('RecitationDownloads')}
        />
        <MainPackRow id="invocations" />
        <MainPackRow id="names" />
        <MainPackRow id="glossary" />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.md },
});
