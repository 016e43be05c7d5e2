import type { ReactElement } from 'react';
import {
  EmptyState,
  PatternBackground,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { calculateQibla } from '../../domain/qibla/qibla';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { formatPlaceName } from '../../i18n/formatPrayer';
import { heroGradients } from '../../theme';
import { LocationPicker } from './LocationPicker';
import { QiblaCompass } from './QiblaCompass';

export function QiblaScreen(): ReactElement {
  const place = usePrayerSettings((settings) => settings.place);
  if (!place) {
    return (
      <Screen>
        <ScreenHeader title={t('qibla.title')} />
        <LocationPicker confirmLabel={t('qibla.confirmPlace')} />
      </Screen>
    );
  }

  const qibla = calculateQibla(place);
  const headerProps = {
    title: t('qibla.title'),
    subtitle: formatPlaceName(place),
  };
  if (qibla.isInMakkah) {
    return (
      <Screen>
        <ScreenHeader {...headerProps} />
        <ScreenBody>
          <EmptyState
            icon="mosque"
            title={t('qibla.inMakkah.title')}
            message={t('qibla.inMakkah.message')}
          />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen
      hasDarkTop
      background={<PatternBackground gradient={heroGradients.day} />}
    >
      <ScreenHeader {...headerProps} variant="onDark" />
      <QiblaCompass qibla={qibla} />
    </Screen>
  );
}
