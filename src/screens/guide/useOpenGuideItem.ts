import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, so that going back from a related item returns to the first one. */
export function useOpenGuideItem(id: string): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.push('GuideItem', { id }));
}
