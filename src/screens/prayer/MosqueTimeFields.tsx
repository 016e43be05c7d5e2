import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import {
  AppText,
  FieldMessage,
  ListGroup,
  ListRow,
  Notice,
} from '../../components/ui';
import { DAILY_PRAYERS } from '../../domain/prayer/prayer';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ClockTimeInput } from './ClockTimeInput';
import type { MosqueForm } from './useMosqueForm';

export function MosqueTimeFields({ form }: { form: MosqueForm }): ReactElement {
  const { inputs, problem, fridayError } = form;
  const inputRefs = useRef<(TextInput | null)[]>([]);

  /** The iOS number pad has no return key. */
  function focusNextEmptyField(index: number): void {
    const nextIndex = DAILY_PRAYERS.findIndex(
      (prayer, other) => other > index && inputs[prayer] === '',
    );
    if (nextIndex === -1) Keyboard.dismiss();
    else inputRefs.current[nextIndex]?.focus();
  }

  return (
    <>
      <View style={styles.times}>
        {DAILY_PRAYERS.map((prayer, index) => (
          <View key={prayer} style={styles.time}>
            <AppText
              aria-hidden
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.1}
            >
              {t(`prayer.names.${prayer}`)}
            </AppText>
            <ClockTimeInput
              ref={(input) => {
                inputRefs.current[index] = input;
              }}
              label={t(`prayer.names.${prayer}`)}
              value={inputs[prayer]}
              isInvalid={problem?.prayer === prayer && problem.isBlocking}
              onChange={(value) => form.setInput(prayer, value)}
              onFocusChange={(isFocused) => form.setFocus(prayer, isFocused)}
              onComplete={() => focusNextEmptyField(index)}
            />
          </View>
        ))}
      </View>
      {problem && (
        <Notice
          tone={problem.isBlocking ? 'error' : 'warning'}
          message={problem.message}
        />
      )}
      <View>
        <ListGroup>
          <ListRow
            icon="mosque-outline"
            title={t('prayer.friday')}
            subtitle={t('mosque.optional')}
            action={
              <ClockTimeInput
                label={t('prayer.friday')}
                value={inputs.friday}
                isInvalid={fridayError !== undefined}
                onChange={(value) => form.setInput('friday', value)}
                onFocusChange={(isFocused) =>
                  form.setFocus('friday', isFocused)
                }
                onComplete={Keyboard.dismiss}
                style={styles.friday}
              />
            }
          />
        </ListGroup>
        <FieldMessage error={fridayError} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: 6 },
  time: { flex: 1, gap: spacing.xs },
  friday: { width: 72 },
});
