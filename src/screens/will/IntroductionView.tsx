import type { ReactElement, ReactNode } from 'react';
import { Button, EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { LegalNotice } from './LegalNotice';
import { footerStyles, WillLayout } from './WillLayout';

interface IntroductionViewProps {
  notices: ReactNode;
  onStart: () => void;
}

export function IntroductionView({
  notices,
  onStart,
}: IntroductionViewProps): ReactElement {
  return (
    <WillLayout
      footer={
        <Button
          label={t('will.introduction.action')}
          icon="pencil-outline"
          onPress={onStart}
          style={footerStyles.button}
        />
      }
    >
      {notices}
      <EmptyState
        icon="script-text-outline"
        title={t('will.introduction.title')}
        message={t('will.introduction.message')}
      />
      <LegalNotice />
    </WillLayout>
  );
}
