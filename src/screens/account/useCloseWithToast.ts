import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../hooks/useToast';

/** Confirms a finished task and closes its screen, unless the user left during the request. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  return (message) => {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  };
}
