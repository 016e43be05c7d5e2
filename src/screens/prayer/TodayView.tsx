import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceNotices } from '../../components/prayer/PlaceNotices';
import { PrayerCard } from '../../components/prayer/PrayerCard';
import { Card, ListGroup, ListRow, ScreenBody } from '../../components/ui';
import { isRamadan } from '../../domain/hijri/hijriDate';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer';
import type { PrayerStatus } from '../../domain/prayer/prayerSchedule';
import { usePrayerStatus } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { MosqueOffer } from './MosqueOffer';
import { PrayerNotes } from './PrayerNotes';
import { PrayerTimeRow, type RowPosition } from './PrayerTimeRow';
import { ReminderNotices } from './reminders/ReminderNotices';
import { NearbyTwilightJumpNotice } from './TwilightJumpNotice';

function getRowPosition(
  prayer: PrayerName,
  { today, nextPrayer, lastPassedTime }: PrayerStatus,
): RowPosition {
  if (nextPrayer.prayer === prayer && nextPrayer.date === today.date)
    return 'next';
  const time = today.times[prayer]?.time;
  return time && time > lastPassedTime ? 'later' : 'past';
}

export function TodayView({
  parameters,
}: {
  parameters: PrayerParameters;
}): ReactElement {
  const navigation = useNavigation();
  const status = usePrayerStatus(parameters);
  return (
    <ScreenBody>
      <PrayerCard parameters={parameters} status={status} />
      <PlaceNotices />
      <NearbyTwilightJumpNotice
        parameters={parameters}
        date={status.today.date}
      />
      <ReminderNotices />
      <Card isPadded={false} style={styles.list}>
        {PRAYER_NAMES.map((prayer) => (
          <PrayerTimeRow
            key={prayer}
            prayer={prayer}
            day={status.today}
            timeZone={parameters.timeZone}
            position={getRowPosition(prayer, status)}
          />
        ))}
      </Card>
      <MosqueOffer />
      <ListGroup>
        <ListRow
          icon="compass-outline"
          title={t('qibla.title')}
          subtitle={t('qibla.open')}
          onPress={() => navigation.navigate('Qibla')}
        />
      </ListGroup>
      <PrayerNotes
        parameters={parameters}
        days={[status.today, status.nextPrayerDay]}
        isInRamadan={isRamadan(status.today.date, parameters)}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ list: { padding: 6 } });
