import type { ReactElement } from 'react';
import { MainPackRow } from '../../components/packs/MainPackRow';
import { Card } from '../../components/ui';
import { useDownloadState } from '../../hooks/useDownloads';
import { usePack } from '../../hooks/usePack';
import { t } from '../../i18n';

/** Offers the text pack, or its update, until the current one is on the phone. */
export function TextPackOffer(): ReactElement | null {
  const { data: request } = usePack('quran_text', t('packs.names.quran_text'));
  const { status } = useDownloadState(request ? [request] : []);
  if (status === 'downloaded') return null;
  return (
    <Card tone="primary" isPadded={false}>
      <MainPackRow id="quran_text" />
    </Card>
  );
}
