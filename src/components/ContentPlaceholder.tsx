import type { ReactElement } from 'react';
import type { QueryState } from '../hooks/QueryState';
import { t } from '../i18n';
import { QueryView } from './QueryView';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
} from './ui';

interface ContentPlaceholderProps {
  title: string;
  query: QueryState<unknown>;
  /** Why there is nothing to show once `query` has loaded. */
  reason: 'empty' | 'removed';
}

/** The whole screen while its content is loading, has failed, is empty or no longer exists. */
export function ContentPlaceholder({
  title,
  query,
  reason,
}: ContentPlaceholderProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        <QueryView
          query={query}
          skeleton={<ListSkeleton rowCount={7} coverSize={48} />}
        >
          {() => (
            <EmptyState
              icon="book-open-blank-variant-outline"
              title={t(`common.content.${reason}.title`)}
              message={t(`common.content.${reason}.message`)}
            />
          )}
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
