import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WordSummary } from '../../components/WordSummary';
import {
  AppText,
  ListGroupItem,
  type GroupPosition,
} from '../../components/ui';
import type { GlossaryTerm } from '../../domain/glossary/glossaryIndex';
import { spacing } from '../../theme';

export const TermRow = memo(function TermRow({
  term,
  ...position
}: GroupPosition & { term: GlossaryTerm }): ReactElement {
  return (
    <ListGroupItem {...position}>
      <View accessible style={styles.row}>
        <WordSummary
          title={term.term}
          subtitle={term.meaningFr}
          textAr={term.termAr}
        />
        <AppText color="textSecondary">{term.definition}</AppText>
      </View>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
