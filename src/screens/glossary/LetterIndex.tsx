import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/ui';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

interface LetterIndexProps {
  letters: string[];
  onSelect: (letter: string) => void;
}

export function LetterIndex({
  letters,
  onSelect,
}: LetterIndexProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.index}
      >
        {letters.map((letter) => (
          <Touchable
            key={letter}
            aria-label={t('glossary.goToLetter', { letter })}
            onPress={() => onSelect(letter)}
            style={styles.button}
          >
            <AppText variant="label" color="primary">
              {letter}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  index: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTintStrong,
  },
});
