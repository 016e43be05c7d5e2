import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PrayerCard } from '../../components/prayer/PrayerCard';
import { Touchable } from '../../components/ui';
import { getFastStatus } from '../../domain/home/fastStatus';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { usePrayerStatus } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { DailyTimes } from './DailyTimes';
import { RamadanCard } from './RamadanCard';

/** Low enough to leave the first news item in view. */
const ARC_HEIGHT = 80;

export function HomePrayerCard({
  parameters,
}: {
  parameters: PrayerParameters;
}): ReactElement {
  const navigation = useNavigation();
  const { timeZone } = parameters;
  const status = usePrayerStatus(parameters);
  const fast = getFastStatus(status, parameters);
  const times = <DailyTimes status={status} timeZone={timeZone} />;
  return (
    <Touchable
      accessibilityHint={t('prayer.card.openTimes')}
      onPress={() => navigation.navigate('PrayerTimes')}
    >
      {fast ? (
        <RamadanCard fast={fast} status={status} timeZone={timeZone}>
          {times}
        </RamadanCard>
      ) : (
        <PrayerCard
          parameters={parameters}
          status={status}
          arcHeight={ARC_HEIGHT}
        >
          {times}
        </PrayerCard>
      )}
    </Touchable>
  );
}
