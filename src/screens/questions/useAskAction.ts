import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui';

/** The props of a button that opens the Ask form. */
export function useAskAction(): {
  label: string;
  icon: IconName;
  onPress: () => void;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('questions.ask.title'),
    icon: 'plus',
    onPress: () => navigation.navigate('AskQuestion'),
  };
}
