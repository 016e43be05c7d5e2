import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

interface ExpiryPrompt {
  isExpired: boolean;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** What a member whose session is refused must do: sign in, or sign up again after a restore. */
export function useExpiryPrompt(): ExpiryPrompt {
  const navigation = useNavigation();
  const { status, user } = useSession();
  const isMissing = useStore(
    useServices().session.accountStatusStore,
    ({ missingUserIds }) => !!user && user.email in missingUserIds,
  );
  const cause = isMissing ? 'missing' : 'expired';
  return {
    isExpired: status === 'expired',
    title: t(`account.${cause}.title`),
    message: t(`account.${cause}.message`),
    action: {
      label: t(`account.${cause}.action`),
      onPress: () =>
        navigation.navigate(
          'SignIn',
          isMissing ? { step: 'signUp' } : undefined,
        ),
    },
  };
}
