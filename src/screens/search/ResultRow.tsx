import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText, ArabicText, Icon, Touchable } from '../../components/ui';
import { createExcerpt, splitByMatches } from '../../domain/search/highlight';
import type { SearchResult } from '../../domain/search/searchEverything';
import type { SearchQuery } from '../../domain/search/searchQuery';
import { colors, spacing } from '../../theme';
import { describeResult } from './describeResult';

const STARTS_IN_ARABIC = /^[^a-z]*[ء-ي]/i;

function Highlights({
  text,
  query,
}: {
  text: string;
  query: SearchQuery;
}): ReactElement[] {
  return splitByMatches(text, query).map((segment, index) => (
    <Text key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </Text>
  ));
}

interface ResultRowProps {
  result: SearchResult;
  query: SearchQuery;
}

export function ResultRow({ result, query }: ResultRowProps): ReactElement {
  const navigation = useNavigation();
  const { icon, title, texts, isQuran, action } = describeResult(result);
  const excerpt = createExcerpt(texts, query);
  const highlightedExcerpt = <Highlights text={excerpt} query={query} />;
  return (
    <Touchable onPress={() => navigation.dispatch(action)} style={styles.row}>
      <Icon name={icon} color={colors.primary} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          <Highlights text={title} query={query} />
        </AppText>
        {STARTS_IN_ARABIC.test(excerpt) ? (
          <ArabicText
            size={18}
            script={isQuran ? 'quran' : 'arabic'}
            numberOfLines={2}
          >
            {highlightedExcerpt}
          </ArabicText>
        ) : (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {highlightedExcerpt}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  match: { backgroundColor: colors.goldTint, color: colors.text },
});
