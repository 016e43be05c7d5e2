import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '../../components/account/MemberAvatar';
import { HeroCard } from '../../components/HeroCard';
import { AppText } from '../../components/ui';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import type { SessionUser } from '../../store/sessionStore';
import { spacing } from '../../theme';

export function ProfileCard({ user }: { user: SessionUser }): ReactElement {
  const date = formatDate(new Date(user.createdAt), 'MMMM yyyy');
  return (
    <HeroCard>
      <MemberAvatar name={user.displayName} size={84} />
      <View style={styles.texts}>
        <AppText
          variant="title"
          color="onDark"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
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
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch', marginVertical: spacing.xs },
});
