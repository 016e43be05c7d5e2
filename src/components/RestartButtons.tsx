import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { t } from '../i18n';
import { Button, screenStyles } from './ui';

interface RestartButtonsProps {
  restartLabel: string;
  onRestart: () => void;
}

/** For the footer of a finished exercise: starts it again, or closes the screen. */
export function RestartButtons({
  restartLabel,
  onRestart,
}: RestartButtonsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Button
        variant="outline"
        label={restartLabel}
        onPress={onRestart}
        style={screenStyles.fill}
      />
      <Button
        label={t('common.content.finish')}
        onPress={() => navigation.goBack()}
        style={screenStyles.fill}
      />
    </>
  );
}
