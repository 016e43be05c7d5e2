import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { Button, EmptyState, type IconName } from '../ui';

interface SignedOutStateProps {
  icon: IconName;
  title: string;
  /** What an account gives on this screen. */
  message: string;
  isCompact?: boolean;
}

/** What a visitor sees in place of members-only content. Signing in returns to the same screen. */
export function SignedOutState(props: SignedOutStateProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('account.signIn.action'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    >
      <Button
        label={t('account.signUp.action')}
        variant="tonal"
        style={styles.button}
        onPress={() => navigation.navigate('SignIn', { step: 'signUp' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'stretch' } });
