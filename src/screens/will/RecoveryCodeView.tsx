import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Notice,
  screenStyles,
} from '../../components/ui';
import { splitRecoveryCode } from '../../domain/will/recoveryCode';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { WillLayout } from './WillLayout';

interface RecoveryCodeViewProps {
  code: string;
  onConfirm: () => void;
}

export function RecoveryCodeView({
  code,
  onConfirm,
}: RecoveryCodeViewProps): ReactElement {
  const shareText = useShareText();
  const groups = splitRecoveryCode(code);
  const lines = [groups.slice(0, 2), groups.slice(2, 4), groups.slice(4)];
  return (
    <WillLayout
      footer={
        <Button
          label={t('will.code.confirm')}
          onPress={onConfirm}
          style={screenStyles.fill}
        />
      }
    >
      <EmptyState
        isCompact
        icon="key-outline"
        title={t('will.code.title')}
        message={t('will.code.message')}
      />
      <Card tone="primary">
        <AppText variant="caption" color="textSecondary" align="center">
          {t('will.code.label')}
        </AppText>
        <AppText
          selectable
          variant="title"
          color="darkSurface"
          align="center"
          style={styles.code}
        >
          {lines.map((line) => line.join(' - ')).join('\n')}
        </AppText>
      </Card>
      <Notice tone="warning" message={t('will.code.warning')} />
      <Button
        label={t('will.code.share')}
        icon="share-variant-outline"
        variant="text"
        onPress={() =>
          shareText({
            title: t('will.code.shareTitle'),
            message: groups.join('-'),
          })
        }
      />
    </WillLayout>
  );
}

const styles = StyleSheet.create({
  code: { paddingTop: spacing.sm, letterSpacing: 2, lineHeight: 38 },
});
