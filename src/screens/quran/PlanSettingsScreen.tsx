import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  ChoiceRow,
  ConfirmSheet,
  ListGroup,
  Screen,
  ScreenBody,
  ScreenHeader,
  screenStyles,
  SectionHeader,
  TextField,
} from '../../components/ui';
import { getDailyPageCount, type Period } from '../../domain/quran/readingPlan';
import { addDays } from '../../domain/time/isoDate';
import { formatTypedDate } from '../../domain/time/typedDate';
import { useReadingPlan } from '../../hooks/useReadingPlan';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/formatDay';
import type { ScreenProps } from '../../navigation/types';
import { deleteReadingPlan } from '../../store/memberRecords/readingPlanRecords';
import { PlanReminderSettings } from './PlanReminderSettings';
import { usePlanForm } from './usePlanForm';

export function PlanSettingsScreen({
  navigation,
}: ScreenProps<'PlanSettings'>): ReactElement {
  const { memberRecords } = useServices();
  const activePlan = useReadingPlan();
  const current = activePlan?.status.phase === 'finished' ? null : activePlan;
  const form = usePlanForm(current);
  const { values, setValues, today, typedEndDate, nextPage } = form;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isStopping, setIsStopping] = useState(false);

  function formatPeriod(period: Period): string {
    const count = getDailyPageCount((nextPage ?? 1) - 1, period);
    const pace = t('readingPlan.pace', { count });
    return period.startDate > today
      ? t('readingPlan.form.ramadanSummary', {
          pace,
          startDate: formatDay(period.startDate, 'do MMM'),
          date: formatDay(period.endDate, 'do MMM'),
        })
      : t('readingPlan.form.periodSummary', {
          pace,
          date: formatDay(period.endDate, 'do MMM yyyy'),
        });
  }

  function submit(): void {
    if (form.save()) navigation.popTo('Quran');
    else setHasSubmitted(true);
  }

  return (
    <Screen
      footer={
        <Button
          label={t(`readingPlan.form.${current ? 'save' : 'create'}`)}
          onPress={submit}
          style={screenStyles.fill}
        />
      }
    >
      <ScreenHeader title={t('readingPlan.title')} />
      <ScreenBody>
        <AppText variant="secondary" color="textSecondary">
          {t('readingPlan.form.introduction')}
        </AppText>
        <SectionHeader title={t('readingPlan.form.period')} />
        <View role="radiogroup" aria-label={t('readingPlan.form.period')}>
          <ListGroup>
            {form.choices.map((choice) => (
              <ChoiceRow
                key={choice.name}
                role="radio"
                title={t(`readingPlan.form.periods.${choice.name}`)}
                subtitle={formatPeriod(choice)}
                isChecked={choice.name === values.choiceName}
                onPress={() => setValues({ choiceName: choice.name })}
              />
            ))}
            <ChoiceRow
              role="radio"
              title={t('readingPlan.form.periods.date')}
              subtitle={
                typedEndDate
                  ? formatPeriod({ startDate: today, endDate: typedEndDate })
                  : undefined
              }
              isChecked={values.choiceName === 'date'}
              onPress={() => setValues({ choiceName: 'date' })}
            />
          </ListGroup>
        </View>
        {values.choiceName === 'date' && (
          <TextField
            label={t('readingPlan.form.endDate')}
            placeholder={t('readingPlan.form.endDatePlaceholder')}
            inputMode="numeric"
            value={values.endDateText}
            error={
              hasSubmitted && !typedEndDate
                ? t('readingPlan.form.endDateError', {
                    example: formatTypedDate(addDays(today, 60)),
                  })
                : undefined
            }
            onChangeText={(endDateText) => setValues({ endDateText })}
          />
        )}
        <TextField
          label={t('readingPlan.form.nextPage')}
          hint={t('readingPlan.form.nextPageHint')}
          inputMode="numeric"
          selectTextOnFocus
          value={values.nextPageText}
          error={
            hasSubmitted && !nextPage
              ? t('readingPlan.form.nextPageError')
              : undefined
          }
          onChangeText={(nextPageText) => setValues({ nextPageText })}
        />
        <PlanReminderSettings />
        {activePlan && (
          <Button
            variant="dangerTonal"
            label={t('readingPlan.form.stop')}
            onPress={() => setIsStopping(true)}
          />
        )}
      </ScreenBody>
      <ConfirmSheet
        isDestructive
        title={t('readingPlan.form.stopTitle')}
        message={t('readingPlan.form.stopMessage')}
        confirmLabel={t('readingPlan.form.stopConfirm')}
        isVisible={isStopping}
        onClose={() => setIsStopping(false)}
        onConfirm={() => {
          deleteReadingPlan(memberRecords);
          navigation.popTo('Quran');
        }}
      />
    </Screen>
  );
}
