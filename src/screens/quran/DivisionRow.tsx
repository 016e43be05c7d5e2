import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  ListGroupItem,
  ListRow,
  NumberStar,
  ProgressBar,
  Star,
  type GroupPosition,
} from '../../components/ui';
import {
  findDivision,
  getDivisionStart,
  getReadRatio,
} from '../../domain/quran/divisions';
import { t } from '../../i18n';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { colors } from '../../theme';

interface DivisionRowProps extends GroupPosition {
  division: 'juz' | 'hizb';
  number: number;
  surahs: SurahSummary[];
  /** The pages read in the reading plan. */
  readPageCount: number;
}

export function DivisionRow({
  division,
  number,
  surahs,
  readPageCount,
  ...position
}: DivisionRowProps): ReactElement {
  const navigation = useNavigation();
  const start = getDivisionStart(division, number);
  const ratio = getReadRatio(division, number, readPageCount);
  return (
    <ListGroupItem {...position}>
      <ListRow
        leading={
          ratio === 1 ? (
            <View role="img" aria-label={t('quran.index.read')}>
              <Star size={38} fill={colors.primaryTintStrong}>
                <Icon name="check" size={18} color={colors.primary} />
              </Star>
            </View>
          ) : (
            <NumberStar number={number} />
          )
        }
        title={t(`quran.division.${division}`, { number })}
        subtitle={t('quran.index.start', {
          name: surahs[start.surah - 1]?.transliteration ?? '',
          verse: start.verse,
          page: findDivision('page', start),
        })}
        accessory={
          ratio > 0 && ratio < 1 ? (
            <View aria-hidden style={styles.progress}>
              <ProgressBar label={t('quran.index.progress')} ratio={ratio} />
            </View>
          ) : null
        }
        onPress={() =>
          navigation.navigate('Surah', {
            surah: String(start.surah),
            verse: String(start.verse),
          })
        }
      />
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({ progress: { width: 56 } });
