import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { colors, MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText, Card, Icon } from './ui';

interface StepButtonsProps<Item> {
  previous: Item | undefined;
  next: Item | undefined;
  getLabel: (item: Item) => string;
  onSelect: (item: Item) => void;
}

/** For a screen's footer: opens the neighbours of the item in view. */
export function StepButtons<Item>({
  getLabel,
  onSelect,
  ...neighbours
}: StepButtonsProps<Item>): ReactElement[] {
  return (['previous', 'next'] as const).map((direction) => {
    const item = neighbours[direction];
    if (item === undefined) return <View key={direction} style={styles.slot} />;
    const label = getLabel(item);
    const isNext = direction === 'next';
    return (
      <View key={direction} style={styles.slot}>
        <Card
          isPadded={false}
          label={t(`common.content.${direction}`, { label })}
          onPress={() => onSelect(item)}
          style={[styles.button, isNext && styles.nextButton]}
        >
          <Icon
            name={isNext ? 'chevron-right' : 'chevron-left'}
            color={colors.primary}
          />
          <AppText
            variant="label"
            color="primary"
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        </Card>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  nextButton: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});
