import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { SelectionProps } from './Option';

/** Scrolls from edge to edge: place it in a container that has the screen's padding. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
