import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTitle, Screen, ScreenBody } from '../../components/ui';

export function InformationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <LargeTitle
          title={t('information.title')}
          subtitle={t('information.subtitle')}
        />
      </ScreenBody>
    </Screen>
  );
}
