import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../../components/ui';
import { t } from '../../i18n';

/** The props of a button that opens the Ask form. */
export function useAskAction(): {
  label: string;
  icon: IconName;
  onPress: () => void;
} {
  const navigation = useNavigation();
  return {
    label: t('questions.ask.title'),
    icon: 'plus',
    onPress: () => navigation.navigate('AskQuestion'),
  };
}
