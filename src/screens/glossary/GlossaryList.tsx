import type { FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, screenStyles, VirtualList } from '../../components/ui';
import type { GlossaryRow } from '../../domain/glossary/glossaryIndex';
import { spacing } from '../../theme';
import { TermRow } from './TermRow';

/** The terms under their initials, or the ranked results of a search. */
export const GlossaryList = memo(function GlossaryList({
  rows,
}: {
  rows: GlossaryRow[];
}): ReactElement {
  const listRef = useRef<FlashListRef<GlossaryRow>>(null);
  const isSearchResult = typeof rows[0] !== 'string';

  useLayoutEffect(() => listRef.current?.scrollToTop(), [rows]);

  return (
    <VirtualList
      ref={listRef}
      data={rows}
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
      maintainVisibleContentPosition={{ disabled: true }}
      isSearchResult={isSearchResult}
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.listContent}
    />
  );
});

const styles = StyleSheet.create({
  initial: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
