import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Chip,
  ListGroup,
  screenStyles,
  SwitchRow,
  TextField,
} from '../../components/ui';
import type { RepeatCount } from '../../domain/player/queue';
import { parseOrdinal } from '../../domain/quran/verseId';
import { useRecitationState } from '../../hooks/useRecitationState';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Surah } from '../../services/queries/quranQueries';
import { spacing } from '../../theme';
import type { LearningPassage } from './useVerseSelection';

const PASSAGE_REPEAT_COUNTS: RepeatCount[] = [1, 3, 5, 10, 'forever'];
const VERSE_REPEAT_COUNTS: RepeatCount[] = [1, 2, 3, 5, 'forever'];

interface RepeatChoiceProps {
  label: string;
  counts: RepeatCount[];
  value: RepeatCount;
  onChange: (count: RepeatCount) => void;
}

function RepeatChoice({
  label,
  counts,
  value,
  onChange,
}: RepeatChoiceProps): ReactElement {
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {counts.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={
              count === 'forever' ? t('quran.learning.forever') : `${count}×`
            }
            isSelected={count === value}
            onPress={() => onChange(count)}
          />
        ))}
      </View>
    </View>
  );
}

interface LearningFormProps {
  surah: Surah;
  initialPassage: LearningPassage;
  onSubmit: (passage: LearningPassage) => void;
}

/** Chooses the verses to learn, and how often they are recited. */
export function LearningForm({
  surah,
  initialPassage,
  onSubmit,
}: LearningFormProps): ReactElement {
  const { recitation } = useServices();
  const { verseRepeatCount } = useRecitationState();
  const [firstText, setFirstText] = useState(String(initialPassage.firstVerse));
  const [lastText, setLastText] = useState(String(initialPassage.lastVerse));
  const [repeatCount, setRepeatCount] = useState(initialPassage.repeatCount);
  const [isHidden, setIsHidden] = useState(initialPassage.isHidden);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const max = surah.verseCount;
  const firstVerse = parseOrdinal(firstText, max);
  const lastVerse = parseOrdinal(lastText, max);
  const isLastValid = lastVerse !== null && lastVerse >= (firstVerse ?? 1);

  function getError(isValid: boolean, min: number): string | undefined {
    if (isValid || !hasSubmitted) return undefined;
    return t('quran.learning.rangeError', { min, max });
  }

  function submit(): void {
    if (firstVerse === null || !isLastValid) return setHasSubmitted(true);
    onSubmit({
      surah: surah.number,
      firstVerse,
      lastVerse,
      repeatCount,
      isHidden,
    });
  }

  return (
    <>
      <View style={styles.range}>
        <TextField
          label={t('quran.learning.firstVerse')}
          inputMode="numeric"
          selectTextOnFocus
          value={firstText}
          error={getError(firstVerse !== null, 1)}
          onChangeText={setFirstText}
          style={screenStyles.fill}
        />
        <TextField
          label={t('quran.learning.lastVerse')}
          inputMode="numeric"
          selectTextOnFocus
          value={lastText}
          error={getError(isLastValid, firstVerse ?? 1)}
          onChangeText={setLastText}
          style={screenStyles.fill}
        />
      </View>
      {surah.verses.some(({ audioUrl }) => audioUrl) && (
        <>
          <RepeatChoice
            label={t('quran.learning.passageRepeat')}
            counts={PASSAGE_REPEAT_COUNTS}
            value={repeatCount}
            onChange={setRepeatCount}
          />
          <RepeatChoice
            label={t('quran.learning.verseRepeat')}
            counts={VERSE_REPEAT_COUNTS}
            value={verseRepeatCount}
            onChange={recitation.setVerseRepeatCount}
          />
          {verseRepeatCount !== 1 && (
            <AppText variant="secondary" color="textSecondary">
              {t('quran.learning.verseRepeatHint')}
            </AppText>
          )}
        </>
      )}
      <ListGroup>
        <SwitchRow
          title={t('quran.learning.hideText')}
          subtitle={t('quran.learning.hideTextHint')}
          isOn={isHidden}
          onChange={setIsHidden}
        />
      </ListGroup>
      <Button label={t('quran.learning.start')} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
