import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { createPhoneUrl } from '../../domain/links/createPhoneUrl';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';

export function CallButton({ number }: { number: string }): ReactElement {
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
