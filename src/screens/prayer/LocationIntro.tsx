import { memo, useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../components/ui';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';

/** Hidden while the keyboard is open, which leaves room for the results above it. */
export const LocationIntro = memo(
  function LocationIntro(): ReactElement | null {
    const isDenied = usePrayerSettings(
      ({ locationPermission }) => locationPermission === 'denied',
    );
    const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

    useEffect(() => {
      const subscriptions = [
        Keyboard.addListener('keyboardDidShow', () =>
          setIsKeyboardVisible(true),
        ),
        Keyboard.addListener('keyboardDidHide', () =>
          setIsKeyboardVisible(false),
        ),
      ];
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    return isKeyboardVisible ? null : (
      <EmptyState
        isCompact
        icon="map-marker-outline"
        title={t('prayer.location.heading')}
        message={t(
          isDenied ? 'prayer.location.introDenied' : 'prayer.location.intro',
        )}
      />
    );
  },
);
