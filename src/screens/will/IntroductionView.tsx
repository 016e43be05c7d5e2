import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, screenStyles } from '../../components/ui';
import { LegalNotice } from './LegalNotice';
import { WillLayout } from './WillLayout';

interface IntroductionViewProps {
  notices: ReactNode;
  onStart: () => void;
}

export function IntroductionView({
  notices,
  onStart,
}: IntroductionViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <WillLayout
      footer={
        <Button
          label={t('will.introduction.action')}
          icon="pencil-outline"
          onPress={onStart}
          style={screenStyles.fill}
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
