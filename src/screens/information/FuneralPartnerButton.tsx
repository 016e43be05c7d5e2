import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { usePartners } from '../../hooks/usePartners';
import { t } from '../../i18n';

/** Opens the first funeral partner. Shows nothing while there is none. */
export function FuneralPartnerButton(): ReactElement | null {
  const navigation = useNavigation();
  const partner = usePartners().data?.find(({ kind }) => kind === 'funeral');
  if (!partner) return null;
  return (
    <Button
      icon="handshake-outline"
      label={t('partners.contactFuneralPartner')}
      onPress={() => navigation.navigate('Partner', { id: partner.id })}
    />
  );
}
