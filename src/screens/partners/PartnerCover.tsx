import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { Cover, type IconName } from '../../components/ui';
import type { Partner } from '../../services/queries/partnerQueries';
import { colors, type TintName } from '../../theme';

export const KIND_ARTWORK: Record<
  Partner['kind'],
  { tint: TintName; icon: IconName }
> = {
  food_aid: { tint: 'gold', icon: 'basket-outline' },
  funeral: { tint: 'green', icon: 'leaf' },
  proxy_pilgrimage: { tint: 'blue', icon: 'airplane' },
  design: { tint: 'plum', icon: 'palette-outline' },
  translation: { tint: 'clay', icon: 'translate' },
};

interface PartnerCoverProps {
  partner: Pick<Partner, 'kind'> & Partial<Pick<Partner, 'logoUrl'>>;
  size: number;
}

/** The partner's logo, or the artwork of its kind. */
export function PartnerCover({
  partner: { kind, logoUrl },
  size,
}: PartnerCoverProps): ReactElement {
  // The artwork shows until the logo has loaded, which may never happen offline.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <Cover {...KIND_ARTWORK[kind]} height={size}>
      {logoUrl && (
        <RemoteImage
          key={logoUrl}
          path={logoUrl}
          aria-hidden
          resizeMode="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[
            StyleSheet.absoluteFill,
            loadedUrl === logoUrl && styles.logo,
          ]}
        />
      )}
    </Cover>
  );
}

const styles = StyleSheet.create({ logo: { backgroundColor: colors.surface } });
