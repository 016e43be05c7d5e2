import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/api/ApiError';
import { MIN_TOUCH_SIZE } from '../../theme';

const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({
  sendCode,
}: {
  sendCode: () => Promise<unknown>;
}): ReactElement {
  const showToast = useToast();
  // Clock times, not a counter: timers stop while the user is in the mail app.
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const elapsedMs = Math.max(0, now - sentAt);
  const seconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isWaiting]);

  const resend = useMutation({
    mutationFn: sendCode,
    onSuccess() {
      setSentAt(Date.now());
      showToast(t('account.code.resent'));
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <View>
      {isWaiting ? (
        <View style={styles.countdown}>
          <AppText weight="medium" color="textSecondary" align="center">
            {t('account.code.resendIn', { seconds })}
          </AppText>
        </View>
      ) : (
        <Button
          variant="text"
          label={t('account.code.resend')}
          isBusy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('account.code.notReceived')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
