import { useState, type ReactElement } from 'react';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { HOUR_MS } from '../../domain/time/isoDate';
import { useClockValue } from '../../hooks/useClockValue';
import { useOccasions } from '../../hooks/useInvocations';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { Occasion } from '../../services/queries/invocationQueries';
import { SessionPager } from './SessionPager';
import { SessionSummary } from './SessionSummary';
import { useInvocationCounter } from './useInvocationCounter';

function Session({ occasion }: { occasion: Occasion }): ReactElement {
  const [openedAt] = useState(() => new Date());
  // A session that passes midnight keeps its day's counts; one left open overnight does not.
  const date = useClockValue((now) =>
    getDeviceDate(
      now.getTime() - openedAt.getTime() < HOUR_MS ? openedAt : now,
    ),
  );
  const counter = useInvocationCounter(occasion, date);
  return counter.progress.isFinished ? (
    <SessionSummary occasion={occasion} onRestart={counter.resetOccasion} />
  ) : (
    <SessionPager key={date} occasion={occasion} counter={counter} />
  );
}

export function InvocationSessionScreen({
  route: { params },
}: ScreenProps<'InvocationSession'>): ReactElement {
  const query = useOccasions();
  const occasion = query.data?.find(({ id }) => id === params.id);
  return occasion ? (
    <Session key={occasion.id} occasion={occasion} />
  ) : (
    <ContentPlaceholder
      title={t('invocations.title')}
      query={query}
      reason="removed"
    />
  );
}
