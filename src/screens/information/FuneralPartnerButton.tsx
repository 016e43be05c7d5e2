import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { usePartners } from '../../hooks/usePartners';
import { t } from '../../i18n';
import type { ProcedureCountryCode } from '../../store/procedureSettingsStore';

/** Opens the first funeral partner of the country. Shows nothing while there is none. */
export function FuneralPartnerButton({
  countryCode,
}: {
  countryCode: ProcedureCountryCode;
}): ReactElement | null {
  const navigation = useNavigation();
  const partner = usePartners().data?.find(
    (candidate) =>
      candidate.kind === 'funeral' && candidate.countryCode === countryCode,
  );
  if (!partner) return null;
  return (
    <Button
      icon="handshake-outline"
      label={t('partners.contactFuneralPartner')}
      onPress={() => navigation.navigate('Partner', { id: partner.id })}
    />
  );
}
