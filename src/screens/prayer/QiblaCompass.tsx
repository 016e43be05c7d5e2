import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Icon,
  ScreenBody,
  useAnnouncement,
  type IconName,
} from '../../components/ui';
import { getTurnAdvice, type Qibla } from '../../domain/qibla/qibla';
import { useCompass, type CompassState } from '../../hooks/useCompass';
import { t } from '../../i18n';
import { formatDistance } from '../../i18n/formatQuantity';
import { colors, radii, spacing } from '../../theme';
import { QiblaDial } from './QiblaDial';

const MAX_DIAL_SIZE = 380;

const HINT_ICONS = {
  holdFlat: 'cellphone',
  calibrate: 'infinity',
  noSensor: 'compass-off-outline',
} satisfies Record<string, IconName>;

function getHint(compass: CompassState): keyof typeof HINT_ICONS {
  if (compass === 'unavailable') return 'noSensor';
  return compass !== 'starting' && compass.needsCalibration
    ? 'calibrate'
    : 'holdFlat';
}

export function QiblaCompass({ qibla }: { qibla: Qibla }): ReactElement {
  const { width, height } = useWindowDimensions();
  const compass = useCompass();
  const heading =
    typeof compass === 'string'
      ? null
      : compass.magneticHeading + qibla.declination;
  const hint = getHint(compass);
  // An uncalibrated sensor can be tens of degrees off, so it gives no advice.
  const advice =
    heading === null || hint === 'calibrate'
      ? null
      : getTurnAdvice(heading, qibla.bearing);
  const bearingText = t('qibla.bearing', {
    degrees: Math.round(qibla.bearing) % 360,
  });
  const distanceText = t('qibla.distance', {
    distance: formatDistance(qibla.distanceKm),
  });

  function getTitle(): string {
    if (advice) return t(`qibla.advice.${advice}`);
    return hint === 'calibrate' ? t('qibla.needsCalibration') : bearingText;
  }

  const title = getTitle();
  useAnnouncement(title);
  const hintColor = hint === 'calibrate' ? 'goldText' : 'onDark';
  return (
    <ScreenBody contentContainerStyle={styles.content}>
      <View style={styles.compass}>
        <View>
          <AppText
            role="status"
            variant="title"
            color="goldOnDark"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          <AppText variant="secondary" color="onDark" align="center">
            {heading === null
              ? distanceText
              : `${bearingText} · ${distanceText}`}
          </AppText>
        </View>
        <QiblaDial
          size={Math.min(MAX_DIAL_SIZE, width - 2 * spacing.xl, height / 2)}
          bearing={qibla.bearing}
          heading={heading}
          isAligned={advice === 'aligned'}
        />
      </View>
      <View style={[styles.hint, hint === 'calibrate' && styles.warning]}>
        <Icon
          name={HINT_ICONS[hint]}
          color={hint === 'calibrate' ? colors.goldText : colors.goldOnDark}
        />
        <AppText variant="secondary" color={hintColor} style={styles.hintText}>
          {t(`qibla.hints.${hint}`)}
        </AppText>
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  compass: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.lg,
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.cover,
    backgroundColor: colors.onDarkOverlay,
  },
  warning: { backgroundColor: colors.goldTint },
  hintText: { flex: 1 },
});
