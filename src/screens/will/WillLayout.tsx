import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { Screen, ScreenBody, ScreenHeader } from '../../components/ui';
import type { WillStatus } from '../../domain/will/will';
import { t } from '../../i18n';

interface WillLayoutProps {
  status?: WillStatus;
  action?: ReactNode;
  footer?: ReactNode;
  bodyRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function WillLayout({
  status,
  action,
  footer,
  bodyRef,
  children,
}: WillLayoutProps): ReactElement {
  return (
    <Screen footer={footer}>
      <ScreenHeader
        title={t('will.title')}
        subtitle={t(`will.subtitle.${status ?? 'none'}`)}
        action={action}
      />
      <ScreenBody ref={bodyRef}>
        <SessionExpiredNotice />
        {children}
      </ScreenBody>
    </Screen>
  );
}

/** Two footer buttons share a row, and take a row each when the text is large. */
export const footerStyles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
