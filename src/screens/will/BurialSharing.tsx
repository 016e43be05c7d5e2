import type { ReactElement } from 'react';
import { Notice } from '../../components/ui';
import type { WillContent } from '../../domain/will/will';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';

/** Shares the burial wishes, and nothing else of the will. */
export function BurialSharing({
  testatorName,
  burialWishes,
}: Pick<WillContent, 'testatorName' | 'burialWishes'>): ReactElement | null {
  const shareText = useShareText();
  if (burialWishes.trim() === '') return null;
  const title = t('will.burial.shareTitle');
  const message = [title, burialWishes.trim(), testatorName]
    .join('\n\n')
    .trim();
  return (
    <Notice
      icon="account-heart-outline"
      message={t('will.burial.advice')}
      action={{
        label: t('will.burial.share'),
        onPress: () => shareText({ title, message }),
      }}
    />
  );
}
