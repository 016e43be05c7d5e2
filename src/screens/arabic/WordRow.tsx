import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/player/PlayButton';
import { WordSummary } from '../../components/WordSummary';
import { screenStyles } from '../../components/ui';
import type {
  VocabularyList,
  VocabularyWord,
} from '../../services/queries/arabicQueries';
import { spacing } from '../../theme';
import { createWordTrack } from '../../services/tracks/arabicTracks';

interface WordRowProps {
  list: VocabularyList;
  word: VocabularyWord;
}

export function WordRow({ list, word }: WordRowProps): ReactElement {
  const track = createWordTrack(list, word);
  return (
    <View style={[styles.row, track && styles.rowWithAudio]}>
      <View accessible style={screenStyles.fill}>
        <WordSummary
          title={word.meaningFr}
          subtitle={word.transliteration}
          textAr={word.textAr}
        />
      </View>
      {track && <PlayButton track={track} variant="plain" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rowWithAudio: { paddingRight: spacing.xs },
});
