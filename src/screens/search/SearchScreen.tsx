import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  EmptyState,
  IconButton,
  Screen,
  ScreenBody,
  screenStyles,
  SearchField,
} from '../../components/ui';
import { MAX_QUERY_LENGTH } from '../../domain/search/queryWords';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { ResultList } from './ResultList';
import { useSearchableContent } from './useSearchableContent';

const SUGGESTIONS = ['verse', 'invocation', 'guide', 'word', 'juz'] as const;

export function SearchScreen({
  navigation,
}: ScreenProps<'Search'>): ReactElement {
  const content = useSearchableContent();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText.trim());
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={screenStyles.fill}>
          <SearchField
            autoFocus
            label={t('search.title')}
            placeholder={t('search.label')}
            maxLength={MAX_QUERY_LENGTH}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
      </View>
      {searchText ? (
        <ResultList content={content} searchText={searchText} />
      ) : (
        <ScreenBody>
          <EmptyState
            isCompact
            icon="magnify"
            title={t('search.introduction.title')}
            message={t('search.introduction.message')}
          >
            <View style={styles.suggestions}>
              {SUGGESTIONS.map((name) => t(`search.suggestions.${name}`)).map(
                (label) => (
                  <Chip
                    key={label}
                    label={label}
                    onPress={() => setTypedText(label)}
                  />
                ),
              )}
            </View>
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
