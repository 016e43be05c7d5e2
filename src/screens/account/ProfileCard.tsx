import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '../../components/account/MemberAvatar';
import { AppText, PatternBackground } from '../../components/ui';
import { formatDate } from '../../i18n/formatDate';
import type { SessionUser } from '../../store/sessionStore';
import { heroGradients, radii, spacing } from '../../theme';

export function ProfileCard({ user }: { user: SessionUser }): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(new Date(user.createdAt), 'MMMM yyyy');
  return (
    <View style={styles.card}>
      <PatternBackground gradient={heroGradients.day} />
      <MemberAvatar name={user.displayName} size={84} />
      <View style={styles.texts}>
        <AppText variant="title" color="onDark" align="center">
          {user.displayName}
        </AppText>
        <AppText color="onDarkSecondary" align="center">
          {user.email}
        </AppText>
      </View>
      <AppText variant="secondary" color="goldOnDark" align="center">
        {user.role === 'member'
          ? t('account.memberSince', { date })
          : t(`account.roles.${user.role}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: heroGradients.day[1],
    overflow: 'hidden',
  },
  texts: { alignSelf: 'stretch' },
});
