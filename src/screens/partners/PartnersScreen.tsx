import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTitle, Screen, ScreenBody } from '../../components/ui';

export function PartnersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <LargeTitle
          title={t('partners.title')}
          subtitle={t('partners.subtitle')}
        />
      </ScreenBody>
    </Screen>
  );
}
