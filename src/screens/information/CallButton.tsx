import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { createPhoneUrl } from '../../domain/links/createPhoneUrl';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export function CallButton({ number }: { number: string }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Button
      variant="dangerTonal"
      icon="phone"
      label={t('information.death.call', { number })}
      onPress={() => openUrl(createPhoneUrl(number))}
    />
  );
}
