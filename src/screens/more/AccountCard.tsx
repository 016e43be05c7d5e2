import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '../../components/account/MemberAvatar';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import {
  AppLogo,
  AppText,
  Button,
  Icon,
  PatternBackground,
  Touchable,
} from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { SessionUser } from '../../store/sessionStore';
import { colors, heroGradients, radii, spacing } from '../../theme';

function VisitorCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <PatternBackground gradient={heroGradients.day} />
      <View style={styles.row}>
        <AppLogo size={54} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" color="onDark">
            {t('account.card.title')}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary">
            {t('account.card.message')}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="gold"
          label={t('account.signUp.action')}
          style={styles.action}
          onPress={() => navigation.navigate('SignIn', { step: 'signUp' })}
        />
        <Button
          variant="onDark"
          label={t('account.signIn.action')}
          style={styles.action}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </View>
  );
}

function MemberCard({ user }: { user: SessionUser }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('account.card.open', { name: user.displayName })}
      style={[styles.card, styles.row]}
      onPress={() => navigation.navigate('Account')}
    >
      <PatternBackground gradient={heroGradients.day} />
      <MemberAvatar name={user.displayName} size={64} />
      <View style={styles.texts}>
        <AppText variant="heading" color="onDark" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="secondary" color="onDarkSecondary" numberOfLines={1}>
          {user.email}
        </AppText>
      </View>
      <View>
        <Icon name="chevron-right" color={colors.onDark} />
      </View>
    </Touchable>
  );
}

export function AccountCard(): ReactElement {
  const { user } = useSession();
  return (
    <>
      {user ? <MemberCard user={user} /> : <VisitorCard />}
      <SessionExpiredNotice />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: heroGradients.day[1],
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
