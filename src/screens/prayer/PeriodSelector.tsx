import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components/ui';
import type { TimetablePeriod } from '../../domain/prayer/timetablePeriod';
import { t } from '../../i18n';
import {
  formatPeriodRange,
  formatPeriodTitle,
} from '../../i18n/formatTimetable';

interface PeriodSelectorProps {
  period: TimetablePeriod;
  onMove: (step: -1 | 1) => void;
}

export function PeriodSelector({
  period,
  onMove,
}: PeriodSelectorProps): ReactElement {
  const unit = period.kind === 'ramadan' ? 'ramadan' : 'month';
  return (
    <View style={styles.selector}>
      <IconButton
        isRepeatable
        variant="plain"
        color="primary"
        icon="chevron-left"
        label={t(`prayer.timetable.previous.${unit}`)}
        onPress={() => onMove(-1)}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          aria-live="polite"
          weight="semiBold"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {formatPeriodTitle(period)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {formatPeriodRange(period)}
          {period.kind === 'ramadan' &&
            !period.isConfirmed &&
            ` · ${t('prayer.timetable.shortForecast')}`}
        </AppText>
      </View>
      <IconButton
        isRepeatable
        variant="plain"
        color="primary"
        icon="chevron-right"
        label={t(`prayer.timetable.next.${unit}`)}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
