import { useMutation } from '@tanstack/react-query';
import { memo, useEffect, type ReactElement } from 'react';
import { Button, Notice } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

interface GpsButtonProps {
  /** Locates without a press, unless the permission was refused before. */
  shouldLocateOnOpen: boolean;
  onLocated?: () => void;
}

export const GpsButton = memo(function GpsButton({
  shouldLocateOnOpen,
  onLocated,
}: GpsButtonProps): ReactElement {
  const { adapters, location, prayerSettingsStore, reportError } =
    useServices();
  const {
    mutate: locate,
    data: result,
    variables: origin,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (_origin: 'open' | 'press') => location.locate(),
    onSuccess(locateResult) {
      if (locateResult === 'located') onLocated?.();
    },
    onError: reportError,
  });

  useEffect(() => {
    const { locationPermission } = prayerSettingsStore.getState();
    if (shouldLocateOnOpen && locationPermission !== 'denied') locate('open');
  }, [locate, prayerSettingsStore, shouldLocateOnOpen]);

  return (
    <>
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t(
          isPending ? 'prayer.location.locating' : 'prayer.location.useGps',
        )}
        isBusy={isPending}
        onPress={() => locate('press')}
      />
      {result === 'denied' && origin === 'press' && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          message={t('prayer.location.denied')}
          action={{
            label: t('notifications.permission.openSettings'),
            onPress: () =>
              void adapters.geolocation.openSettings().catch(reportError),
          }}
        />
      )}
      {(result === 'unavailable' || isError) && (
        <Notice
          tone="warning"
          icon="crosshairs-question"
          message={t('prayer.location.unavailable')}
        />
      )}
    </>
  );
});
