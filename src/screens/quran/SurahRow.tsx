import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import {
  ArabicText,
  ListGroupItem,
  ListRow,
  NumberStar,
  type GroupPosition,
} from '../../components/ui';
import type { SurahMatch } from '../../domain/quran/searchSurahs';
import { t } from '../../i18n';
import type { SurahSummary } from '../../services/queries/quranQueries';

export const SurahRow = memo(function SurahRow({
  surah,
  verse,
  ...position
}: SurahMatch<SurahSummary> & GroupPosition): ReactElement {
  const navigation = useNavigation();
  const { number, nameFr, verseCount } = surah;
  return (
    <ListGroupItem {...position}>
      <ListRow
        leading={<NumberStar number={number} />}
        title={surah.transliteration}
        subtitle={
          verse
            ? t('quran.verseOfCount', { number: verse, verseCount })
            : t('quran.surahSummary', { name: nameFr, count: verseCount })
        }
        accessory={
          <ArabicText size={21} color="primary">
            {surah.nameAr}
          </ArabicText>
        }
        onPress={() =>
          navigation.navigate('Surah', {
            surah: String(number),
            verse: verse?.toString(),
          })
        }
      />
    </ListGroupItem>
  );
});
