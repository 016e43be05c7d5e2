import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDownloadState } from '../../hooks/useDownloads';
import { usePack } from '../../hooks/usePack';
import { t } from '../../i18n';
import { Card } from '../ui';
import { MainPackRow } from './MainPackRow';

interface PackOfferProps {
  id: 'quran_text' | 'invocations' | 'names';
  style?: StyleProp<ViewStyle>;
}

/** Offers a pack, or its update, until the current one is on the phone. */
export function PackOffer({ id, style }: PackOfferProps): ReactElement | null {
  const { data: request } = usePack(id, t(`packs.names.${id}`));
  const { status } = useDownloadState(request ? [request] : []);
  if (status === 'downloaded') return null;
  return (
    <Card tone="primary" isPadded={false} style={style}>
      <MainPackRow id={id} label={t(`packs.offers.${id}`)} />
    </Card>
  );
}
