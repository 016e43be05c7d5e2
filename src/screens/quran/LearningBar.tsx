import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, Touchable } from '../../components/ui';
import { useRecitationState } from '../../hooks/useRecitationState';
import { t } from '../../i18n';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { LearningPassage } from './useVerseSelection';

/** "2e écoute sur 5", or "2e écoute" in a loop. */
function formatPlayNumber(
  number: number,
  count: LearningPassage['repeatCount'],
): string {
  const play =
    number === 1
      ? t('quran.learning.firstPlay')
      : t('quran.learning.laterPlay', { number });
  return count === 'forever'
    ? play
    : t('quran.learning.playOfCount', { play, count });
}

interface LearningBarProps {
  passage: LearningPassage;
  onEdit: () => void;
  onToggleText: () => void;
  onStop: () => void;
}

export function LearningBar({
  passage: { firstVerse, lastVerse, isHidden },
  onEdit,
  onToggleText,
  onStop,
}: LearningBarProps): ReactElement {
  const { range } = useRecitationState();
  const count = lastVerse - firstVerse + 1;
  const texts = [
    t('quran.learning.range', { count, firstVerse, lastVerse }),
    ...(range ? [formatPlayNumber(range.playNumber, range.repeatCount)] : []),
  ];
  return (
    <View style={styles.bar}>
      <Touchable onPress={onEdit} style={styles.summary}>
        <Icon name="repeat" size={20} color={colors.goldText} />
        <AppText
          variant="secondary"
          weight="medium"
          color="goldText"
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {texts.join(' · ')}
        </AppText>
      </Touchable>
      <IconButton
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        variant="plain"
        color="goldText"
        label={t(`quran.learning.${isHidden ? 'showText' : 'hideText'}`)}
        onPress={onToggleText}
      />
      <IconButton
        icon="close"
        variant="plain"
        color="goldText"
        label={t('quran.learning.stop')}
        onPress={onStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.goldTint,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});
