import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { SelectionProps } from './Option';

interface FilterChipsProps<Value> extends SelectionProps<Value> {
  /** Other chips of the same row, before and after the options. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Scrolls from edge to edge: place it in a container that has the screen's padding. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  leading,
  trailing,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {leading}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {trailing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  options: { flexDirection: 'row', gap: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
