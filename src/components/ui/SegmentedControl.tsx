import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { AttentionDot } from './AttentionDot';
import type { SelectionProps } from './Option';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              option.attention && `${option.label}, ${option.attention}`
            }
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              collapsable={false}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText
                weight="medium"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {option.attention && <AttentionDot style={styles.dot} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderRadius: radii.cover,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.surface },
  label: { fontSize: 14 },
  dot: { position: 'absolute', top: 6, right: 6 },
});
