import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MainPackRow } from '../../components/packs/MainPackRow';
import { Card } from '../../components/ui';
import { useDownloadState } from '../../hooks/useDownloads';
import { usePack } from '../../hooks/usePack';

/** Offers the text pack, or its update, until the current one is on the phone. */
export function TextPackOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { data: request } = usePack('quran_text', t('packs.names.quran_text'));
  const { status } = useDownloadState(request ? [request] : []);
  if (status === 'downloaded') return null;
  return (
    <Card tone="primary" isPadded={false}>
      <MainPackRow id="quran_text" />
    </Card>
  );
}
