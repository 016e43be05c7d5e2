import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import {
  AppText,
  Button,
  Card,
  Icon,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../components/ui';
import { createPhoneUrl } from '../../domain/links/createPhoneUrl';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';
import type { Partner } from '../../services/queries/partnerQueries';
import { colors, playerGradients, spacing } from '../../theme';
import { KIND_ARTWORK, PartnerCover } from './PartnerCover';

export function PartnerProfile({
  partner,
}: {
  partner: Partner;
}): ReactElement {
  const openUrl = useOpenUrl();
  const { kind, services, phone, email, websiteUrl } = partner;
  // After a death, people call: the number comes before any text.
  const isPhoneFirst = kind === 'funeral';
  return (
    <>
      <HeroCard gradient={playerGradients[KIND_ARTWORK[kind].tint]}>
        <PartnerCover partner={partner} size={72} />
        <AppText
          role="heading"
          variant="title"
          color="onDark"
          align="center"
          style={styles.name}
        >
          {partner.name}
        </AppText>
        <AppText color="goldOnDark" align="center">
          {partner.summary}
        </AppText>
      </HeroCard>
      {phone && isPhoneFirst && (
        <Button
          icon="phone"
          label={t('partners.detail.call', { number: phone })}
          onPress={() => openUrl(createPhoneUrl(phone))}
        />
      )}
      <AppText variant="reading" style={styles.description}>
        {partner.description}
      </AppText>
      {services.length > 0 && (
        <>
          <SectionHeader title={t('partners.detail.services')} />
          <Card style={styles.services}>
            {services.map((service) => (
              <View key={service} style={styles.service}>
                <Icon name="check-circle-outline" color={colors.primary} />
                <AppText style={styles.serviceText}>{service}</AppText>
              </View>
            ))}
          </Card>
        </>
      )}
      <SectionHeader title={t('partners.detail.contact')} />
      <ListGroup>
        {phone && !isPhoneFirst && (
          <ListRow
            icon="phone-outline"
            title={t('partners.detail.phone')}
            subtitle={phone}
            onPress={() => openUrl(createPhoneUrl(phone))}
          />
        )}
        <ListRow
          icon="email-outline"
          title={t('partners.detail.email')}
          subtitle={email}
          onPress={() => openUrl(`mailto:${email}`)}
        />
        {websiteUrl && (
          <ListRow
            icon="web"
            title={t('partners.detail.website')}
            subtitle={websiteUrl.replace(/^https:\/\/(www\.)?|\/$/g, '')}
            onPress={() => openUrl(websiteUrl)}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.sm },
  description: { paddingVertical: spacing.xs },
  services: { gap: spacing.md },
  service: { flexDirection: 'row', gap: spacing.md },
  serviceText: { flex: 1 },
});
