import type { ReactElement } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import { AppText, VirtualList } from '../../components/ui';
import type { GlossaryRow } from '../../domain/glossary/glossaryIndex';
import { spacing } from '../../theme';
import { TermRow } from './TermRow';

/** The terms under their initials, or the ranked results of a search. `extraData` identifies the search. */
export function GlossaryList({
  data,
  extraData,
}: FlatListProps<GlossaryRow>): ReactElement {
  const rows = data as GlossaryRow[];

  return (
    <VirtualList
      data={rows}
      scrollResetKey={String(extraData)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <AppText
            role="heading"
            variant="heading"
            color="goldText"
            style={styles.initial}
          >
            {item}
          </AppText>
        ) : (
          <TermRow
            term={item}
            isFirst={typeof rows[index - 1] !== 'object'}
            isLast={typeof rows[index + 1] !== 'object'}
          />
        )
      }
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  initial: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
