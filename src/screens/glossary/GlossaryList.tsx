import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import {
  AppText,
  ListGroupItem,
  screenStyles,
  VirtualList,
} from '../../components/ui';
import type { GlossaryRow } from '../../domain/glossary/glossaryIndex';
import { spacing } from '../../theme';
import { TermRow } from './TermRow';

/** The terms under their initials, or the ranked results of a search. */
export function GlossaryList({
  data,
}: FlatListProps<GlossaryRow>): ReactElement {
  const rows = Array.from(data ?? []);
  const listRef = useRef<FlashListRef<GlossaryRow>>(null);
  const isSearchResult = typeof rows[0] !== 'string';

  useLayoutEffect(() => listRef.current?.scrollToTop(), [data]);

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
          <ListGroupItem
            isFirst={typeof rows[index - 1] !== 'object'}
            isLast={typeof rows[index + 1] !== 'object'}
          >
            <TermRow term={item} />
          </ListGroupItem>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      isSearchResult={isSearchResult}
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  initial: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
