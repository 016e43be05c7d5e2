import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ArabicText,
  Button,
  PatternBackground,
} from '../../components/ui';
import { t } from '../../i18n';
import { heroGradients, radii, spacing } from '../../theme';

/** Stands in for the prayer card until a place is set. Home itself never asks for the location. */
export function PlaceInvitation(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <PatternBackground gradient={heroGradients.night} />
      <ArabicText size={28} color="goldOnDark" style={styles.greeting}>
        {t('home.invitation.greeting')}
      </ArabicText>
      <AppText role="heading" variant="title" color="onDark">
        {t('home.invitation.title')}
      </AppText>
      <AppText variant="secondary" color="onDarkSecondary">
        {t('home.invitation.message')}
      </AppText>
      <Button
        variant="gold"
        icon="map-marker-outline"
        label={t('home.invitation.action')}
        onPress={() => navigation.navigate('PrayerTimes')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  greeting: { alignSelf: 'flex-start' },
  action: { marginTop: spacing.sm },
});
