import type { ReactElement } from 'react';
import { HeroCard } from '../../components/HeroCard';
import {
  AppLogo,
  AppText,
  ArabicText,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
} from '../../components/ui';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme';

const externalLinkIcon = (
  <Icon name="open-in-new" size={18} color={colors.textSecondary} />
);

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { adapters, api } = useServices();
  const openUrl = useOpenUrl();
  const { appVersion, buildNumber } = adapters.deviceInfo;
  const sources = Object.values(t('about.sources', { returnObjects: true }));
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenBody>
        <HeroCard>
          <AppLogo size={72} />
          <ArabicText size={32} color="goldOnDark" align="center">
            {t('about.nameAr')}
          </ArabicText>
          <AppText color="onDark" align="center">
            {t('about.tagline')}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary">
            {t('about.version', { version: appVersion, buildNumber })}
          </AppText>
        </HeroCard>

        <SectionHeader title={t('about.privacy.title')} />
        <ListGroup>
          <ListRow
            icon="map-marker-outline"
            title={t('about.privacy.location')}
          />
          <ListRow icon="lock-outline" title={t('about.privacy.will')} />
          <ListRow icon="eye-off-outline" title={t('about.privacy.tracking')} />
          <ListRow
            icon="shield-check-outline"
            title={t('about.privacy.policy')}
            accessory={externalLinkIcon}
            onPress={() => openUrl(api.resolveUrl('/privacy'))}
          />
        </ListGroup>

        <SectionHeader title={t('about.sourcesTitle')} />
        <Notice message={t('about.reviewNotice')} />
        <ListGroup>
          {sources.map((source) => (
            <ListRow
              key={source.title}
              title={source.title}
              subtitle={source.credit}
              {...('url' in source && {
                accessory: externalLinkIcon,
                onPress: () => openUrl(source.url),
              })}
            />
          ))}
          <ListRow
            title={t('about.software')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
