import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDownloadState } from '../../hooks/useDownloads';
import { usePack } from '../../hooks/usePack';
import { t } from '../../i18n';
import { Card } from '../ui';
import { MainPackRow } from './MainPackRow';

interface AudioPackOfferProps {
  id: 'invocations' | 'names';
  style?: StyleProp<ViewStyle>;
}

/** Offers a collection's recordings, or their update, until the current ones are on the phone. */
export function AudioPackOffer({
  id,
  style,
}: AudioPackOfferProps): ReactElement | null {
  const { data: request } = usePack(id, t(`packs.names.${id}`));
  const { status } = useDownloadState(request ? [request] : []);
  if (status === 'downloaded') return null;
  return (
    <Card tone="primary" isPadded={false} style={style}>
      <MainPackRow id={id} />
    </Card>
  );
}
