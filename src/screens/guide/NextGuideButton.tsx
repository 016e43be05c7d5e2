import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { t } from '../../i18n';
import { useFirstSteps } from './useFirstSteps';

/** On a finished guide of the beginner's path, leads to the next one. */
export function NextGuideButton({
  guideId,
}: {
  guideId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const { nextGuide, checklist } = useFirstSteps();
  if (!nextGuide || !checklist.isChecked(guideId)) return null;
  return (
    <Button
      variant="gold"
      label={t('guide.firstSteps.next', { title: nextGuide.title })}
      // Replaces the screen, so that Back returns to the path.
      onPress={() =>
        navigation.dispatch(
          StackActions.replace('GuideItem', { id: nextGuide.id }),
        )
      }
    />
  );
}
