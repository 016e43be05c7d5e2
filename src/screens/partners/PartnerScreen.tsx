import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import {
  Button,
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
  screenStyles,
} from '../../components/ui';
import { usePartners } from '../../hooks/usePartners';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { PartnerProfile } from './PartnerProfile';

export function PartnerScreen({
  navigation,
  route: { params },
}: ScreenProps<'Partner'>): ReactElement {
  const query = usePartners();
  const partner = query.data?.find(({ id }) => id === params.id);
  const requestButton = partner && (
    <Button
      variant={
        partner.kind === 'funeral' && partner.phone ? 'outline' : 'primary'
      }
      icon="email-edit-outline"
      label={t('partners.detail.request')}
      style={screenStyles.fill}
      onPress={() => {
        const { id, name, kind } = partner;
        navigation.navigate('PartnerRequestForm', {
          partner: { id, name, kind },
        });
      }}
    />
  );
  return (
    <Screen footer={requestButton}>
      <ScreenHeader title={t('partners.detail.title')} />
      <ScreenBody>
        <QueryView query={query}>
          {() =>
            partner ? (
              <PartnerProfile partner={partner} />
            ) : (
              <EmptyState
                icon="handshake-outline"
                title={t('partners.unavailable')}
              />
            )
          }
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
