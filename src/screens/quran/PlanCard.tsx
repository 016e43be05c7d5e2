import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import {
  AppText,
  Button,
  IconButton,
  PatternBackground,
  screenStyles,
} from '../../components/ui';
import { PAGE_COUNT } from '../../domain/quran/divisions';
import { getDailyPageCount } from '../../domain/quran/readingPlan';
import type { ActivePlan } from '../../hooks/useReadingPlan';
import { t } from '../../i18n';
import { colors, heroGradients, radii, spacing } from '../../theme';
import {
  formatPlanDetail,
  formatPlanLabel,
  formatPlanTitle,
} from './formatPlan';
import { useNearRamadan } from './useNearRamadan';

interface PlanHeroProps {
  label: string;
  title: string;
  detail: string;
  accessory?: ReactNode;
  children: ReactNode;
}

function PlanHero({
  label,
  title,
  detail,
  accessory,
  children,
}: PlanHeroProps): ReactElement {
  return (
    <View style={styles.card}>
      <PatternBackground gradient={heroGradients.day} />
      <View style={styles.row}>
        <View style={screenStyles.fill}>
          <AppText variant="secondary" weight="medium" color="goldOnDark">
            {label}
          </AppText>
          <AppText
            role="heading"
            variant="title"
            color="onDark"
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary">
            {detail}
          </AppText>
        </View>
        {accessory}
      </View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

export function PlanInvitation(): ReactElement {
  const navigation = useNavigation();
  const ramadan = useNearRamadan();
  return (
    <PlanHero
      label={t('readingPlan.invitation.label')}
      title={t('readingPlan.invitation.title')}
      detail={
        ramadan
          ? t('readingPlan.invitation.ramadan', {
              count: getDailyPageCount(0, ramadan),
            })
          : t('readingPlan.invitation.anytime')
      }
    >
      <Button
        variant="gold"
        label={t('readingPlan.invitation.action')}
        onPress={() => navigation.navigate('PlanSettings')}
        style={screenStyles.fill}
      />
    </PlanHero>
  );
}

export function PlanCard({ plan, status }: ActivePlan): ReactElement {
  const navigation = useNavigation();
  const { readPageCount, phase } = status;
  const percent = Math.floor((readPageCount / PAGE_COUNT) * 100);
  const openSettings = (): void => navigation.navigate('PlanSettings');
  return (
    <PlanHero
      label={formatPlanLabel(plan, status)}
      title={formatPlanTitle(status)}
      detail={formatPlanDetail(status)}
      accessory={
        <View
          accessible
          role="progressbar"
          aria-label={t('readingPlan.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressRing
            size={60}
            strokeWidth={5}
            percent={percent}
            color={colors.gold}
          >
            <AppText
              variant="caption"
              weight="semiBold"
              color="onDark"
              allowFontScaling={false}
            >
              {t('readingPlan.percent', { percent })}
            </AppText>
          </ProgressRing>
        </View>
      }
    >
      {phase === 'finished' ? (
        <Button
          variant="gold"
          label={t('readingPlan.finished.action')}
          onPress={openSettings}
          style={screenStyles.fill}
        />
      ) : (
        <>
          <Button
            variant="gold"
            label={t(`readingPlan.${readPageCount ? 'continue' : 'start'}`, {
              page: readPageCount + 1,
            })}
            onPress={() => navigation.navigate('PlanReader')}
            style={screenStyles.fill}
          />
          <IconButton
            icon="tune-variant"
            variant="onDark"
            size={48}
            iconSize={22}
            label={t('readingPlan.edit')}
            onPress={openSettings}
          />
        </>
      )}
    </PlanHero>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
