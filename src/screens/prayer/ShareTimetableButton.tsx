import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import type { Place } from '../../domain/location/place';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import type { TimetablePeriod } from '../../domain/prayer/timetablePeriod';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { createTimetablePdf } from './createTimetablePdf';

interface ShareTimetableButtonProps {
  place: Place;
  parameters: PrayerParameters;
  period: TimetablePeriod;
}

export function ShareTimetableButton({
  place,
  parameters,
  period,
}: ShareTimetableButtonProps): ReactElement {
  const { pdfSharing, reportError } = useServices();
  const showToast = useToast();
  const { mutate: sharePdf, isPending } = useMutation({
    mutationFn: () =>
      pdfSharing.sharePdf(createTimetablePdf(place, parameters, period)),
    onError(error) {
      reportError(error);
      showToast(t('prayer.timetable.shareFailed'));
    },
  });
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('prayer.timetable.share')}
      isDisabled={isPending}
      onPress={() => sharePdf()}
    />
  );
}
