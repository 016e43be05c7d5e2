import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import {
  findDivision,
  getDivisionStart,
  PAGE_COUNT,
} from '../../domain/quran/divisions';
import type { PlanStatus } from '../../domain/quran/readingPlan';
import type { VersePosition } from '../../domain/quran/verseId';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { useReadingPlan } from '../../hooks/useReadingPlan';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { savePageRead } from '../../store/memberRecords/readingPlanRecords';
import { formatLocation } from './formatLocation';
import { formatPlanTitle } from './formatPlan';
import { PageView } from './PageView';
import { ReaderFrame } from './ReaderFrame';

interface PlanReaderProps {
  status: PlanStatus;
  onFinish: () => void;
}

function PlanReader({ status, onFinish }: PlanReaderProps): ReactElement {
  const { memberRecords } = useServices();
  const [position, setPosition] = useState(() =>
    getDivisionStart('page', Math.min(status.readPageCount + 1, PAGE_COUNT)),
  );
  const page = findDivision('page', position);
  const isNextPage = page === status.readPageCount + 1;

  function markPageRead(): void {
    if (!isNextPage) return;
    savePageRead(memberRecords, page, getDeviceDate(new Date()));
  }

  function changePosition(nextPosition: VersePosition): void {
    if (findDivision('page', nextPosition) === page + 1) markPageRead();
    setPosition(nextPosition);
  }

  const footerContent =
    page === PAGE_COUNT && isNextPage ? (
      <Button
        variant="text"
        icon="check"
        label={t('readingPlan.finish')}
        onPress={() => {
          markPageRead();
          onFinish();
        }}
      />
    ) : (
      <AppText
        aria-live="polite"
        variant="secondary"
        weight="medium"
        color={status.phase === 'portionRead' ? 'primary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {`${t('quran.page.number', { page })} · ${formatPlanTitle(status)}`}
      </AppText>
    );

  return (
    <ReaderFrame position={position} subtitle={formatLocation(position)}>
      {(selection) => (
        <PageView
          position={position}
          selection={selection}
          onPositionChange={changePosition}
          footerContent={footerContent}
        />
      )}
    </ReaderFrame>
  );
}

/** Opens at the plan's next page. Turning a page marks it as read, and leaves the saved positions alone. */
export function PlanReaderScreen({
  navigation,
}: ScreenProps<'PlanReader'>): ReactElement {
  const activePlan = useReadingPlan();
  if (activePlan) {
    return (
      <PlanReader
        key={activePlan.plan.id}
        status={activePlan.status}
        onFinish={() => navigation.popTo('Quran')}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('readingPlan.title')} />
      <ScreenBody>
        <EmptyState
          icon="calendar-check-outline"
          title={t('readingPlan.empty.title')}
          message={t('readingPlan.empty.message')}
          action={{
            label: t('readingPlan.invitation.action'),
            onPress: () => navigation.replace('PlanSettings'),
          }}
        />
      </ScreenBody>
    </Screen>
  );
}
