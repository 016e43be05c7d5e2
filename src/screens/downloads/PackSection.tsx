import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MainPackRow } from '../../components/packs/MainPackRow';
import { ListGroup, ListRow, SectionHeader } from '../../components/ui';
import {
  sumFileSizes,
  type DownloadRequest,
} from '../../domain/downloads/download';
import {
  findPackTextUrl,
  getRecitationPackSurah,
} from '../../domain/packs/packId';
import { useCompletedDownloads } from '../../hooks/useDownloads';
import { useSurahs } from '../../hooks/useQuran';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { spacing } from '../../theme';

function describeRecitations(
  packs: DownloadRequest[],
  surahs: SurahSummary[],
): string {
  if (packs.length === 0) return t('packs.recitation.hint');
  const currentUrls = new Set(surahs.map(({ textUrl }) => textUrl));
  const outdatedCount = packs.filter(
    (pack) =>
      surahs.length > 0 && !currentUrls.has(findPackTextUrl(pack) ?? ''),
  ).length;
  if (outdatedCount > 0) {
    return t('packs.recitation.updates', { count: outdatedCount });
  }
  return t('packs.recitation.summary', {
    count: packs.length,
    size: formatFileSize(sumFileSizes(packs.flatMap(({ files }) => files))),
  });
}

export function PackSection(): ReactElement {
  const navigation = useNavigation();
  const { data: surahs = [] } = useSurahs();
  const recitationPacks = useCompletedDownloads().filter(
    ({ id }) => getRecitationPackSurah(id) !== null,
  );
  const hasRecitation =
    recitationPacks.length > 0 || surahs.some(({ hasAudio }) => hasAudio);
  return (
    <View style={styles.section}>
      <SectionHeader title={t('packs.title')} />
      <ListGroup>
        <MainPackRow id="quran_text" />
        {hasRecitation && (
          <ListRow
            icon="headphones"
            title={t('packs.recitation.title')}
            subtitle={describeRecitations(recitationPacks, surahs)}
            onPress={() => navigation.navigate('RecitationDownloads')}
          />
        )}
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
