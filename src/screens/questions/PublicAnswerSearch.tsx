import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedListFooter } from '../../components/PagedListFooter';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  FilterChips,
  ListSkeleton,
  ScreenBody,
  SearchField,
  SearchResults,
} from '../../components/ui';
import {
  QUESTION_TOPICS,
  type QuestionTopic,
} from '../../domain/questions/questionRules';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePublicAnswers } from '../../hooks/usePublicAnswers';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { PublicAnswerList } from './PublicAnswerList';
import { useAskAction } from './useAskAction';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

function NoAnswers({
  isFiltered,
  isOffline,
}: {
  isFiltered: boolean;
  isOffline: boolean;
}): ReactElement {
  const state = isFiltered ? 'noResults' : 'empty';
  return (
    <EmptyState
      icon={isFiltered ? 'magnify' : 'message-question-outline'}
      title={t(`questions.public.${state}.title`)}
      message={
        isFiltered && isOffline
          ? t('questions.public.noResults.offlineMessage')
          : t(`questions.public.${state}.message`)
      }
      action={useAskAction()}
    />
  );
}

export function PublicAnswerSearch(): ReactElement {
  const [topic, setTopic] = useState<QuestionTopic>();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const answers = usePublicAnswers({ topic, searchText });
  const pullToRefresh = usePullToRefresh(answers.refetch);

  const isFiltered = Boolean(topic ?? searchText);
  const hasNothingToSearch =
    answers.data?.length === 0 && !isFiltered && !typedText;
  const filters = (
    <>
      <SearchField
        label={t('questions.public.search')}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <FilterChips
        label={t('questions.public.filter')}
        value={topic}
        onChange={setTopic}
        options={[
          { value: undefined, label: t('common.all') },
          ...QUESTION_TOPICS.map((value) => ({
            value,
            label: t(`questions.topics.${value}`),
          })),
        ]}
      />
    </>
  );

  return (
    <SearchResults
      controls={
        <>
          {!hasNothingToSearch && filters}
          <OfflineBanner query={answers} />
        </>
      }
      controlsStyle={styles.controls}
      data={answers.data ?? []}
      List={PublicAnswerList}
      listProps={{
        ...pullToRefresh,
        extraData: `${topic} ${searchText}`,
        onEndReached: answers.loadMore,
        ListFooterComponent: (
          <PagedListFooter
            list={answers}
            offlineMessage={t('questions.public.moreOnline')}
          />
        ),
      }}
      emptyState={
        <ScreenBody refreshControl={<RefreshControl {...pullToRefresh} />}>
          <QueryView query={answers} skeleton={<ListSkeleton coverSize={0} />}>
            {() => (
              <NoAnswers
                isFiltered={isFiltered}
                isOffline={Boolean(answers.error)}
              />
            )}
          </QueryView>
        </ScreenBody>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingTop: spacing.xs },
});
