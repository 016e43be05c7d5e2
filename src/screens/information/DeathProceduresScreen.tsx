import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
  SegmentedControl,
} from '../../components/ui';
import { useChecklist } from '../../hooks/useChecklist';
import { useProcedureSteps } from '../../hooks/useInformation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { CallButton } from './CallButton';
import { FuneralPartnerButton } from './FuneralPartnerButton';
import { ProcedureStepCard } from './ProcedureStepCard';
import { ResetChecklistButton } from './ResetChecklistButton';

const COUNTRY_CODES = ['FR', 'BE', 'CH'] as const;

export function DeathProceduresScreen(): ReactElement {
  const { prayerSettingsStore, procedureSettingsStore } = useServices();
  const preferredCode =
    useStore(procedureSettingsStore, (state) => state.countryCode) ??
    prayerSettingsStore.getState().place?.countryCode;
  const countryCode =
    COUNTRY_CODES.find((code) => code === preferredCode) ?? 'FR';
  // Undefined follows the first step that is not done; null is all collapsed.
  const [selectedId, setSelectedId] = useState<string | null>();
  const steps = useProcedureSteps().filter(
    (step) => step.countryCode === countryCode,
  );
  const checklist = useChecklist(
    `death:${countryCode}`,
    steps.map(({ id }) => id),
  );
  const expandedId =
    selectedId === undefined
      ? steps.find(({ id }) => !checklist.isChecked(id))?.id
      : selectedId;

  const stepCards = steps.map((step, index) => (
    <ProcedureStepCard
      key={step.id}
      step={step}
      stepNumber={index + 1}
      isLast={index === steps.length - 1}
      isChecked={checklist.isChecked(step.id)}
      isExpanded={step.id === expandedId}
      onToggleChecked={() => {
        checklist.toggleItem(step.id);
        setSelectedId(undefined);
      }}
      onToggleExpanded={() =>
        setSelectedId(step.id === expandedId ? null : step.id)
      }
    />
  ));

  return (
    <Screen>
      <ScreenHeader
        title={t('information.death.title')}
        subtitle={
          checklist.checkedCount > 0
            ? t('information.death.progress', {
                count: checklist.checkedCount,
                total: steps.length,
              })
            : undefined
        }
        action={<ResetChecklistButton checklist={checklist} />}
      />
      <ScreenBody>
        <SegmentedControl
          label={t('information.death.country')}
          options={COUNTRY_CODES.map((value) => ({
            value,
            label: t(`information.death.countries.${value}`),
          }))}
          value={countryCode}
          onChange={(code) => {
            procedureSettingsStore.setState({ countryCode: code });
            setSelectedId(undefined);
          }}
        />
        {stepCards}
        {steps.length === 0 && (
          <>
            <CallButton number={t('information.death.emergencyNumber')} />
            <EmptyState icon="leaf" title={t('information.death.empty')} />
          </>
        )}
        <FuneralPartnerButton countryCode={countryCode} />
      </ScreenBody>
    </Screen>
  );
}
