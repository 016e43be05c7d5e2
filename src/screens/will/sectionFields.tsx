import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, TextField } from '../../components/ui';
import { t } from '../../i18n';
import { formatWillError } from '../../i18n/formatWill';
import { spacing } from '../../theme';
import { BurialSharing } from './BurialSharing';
import { DateField } from './DateField';
import { updateRow, type SectionProps } from './SectionProps';

export function TestatorFields({
  form,
  errors,
  onChange,
}: SectionProps): ReactElement {
  return (
    <>
      <TextField
        label={t('will.testator.name')}
        autoCapitalize="words"
        autoComplete="name"
        value={form.testatorName}
        error={formatWillError(errors['testator.name'])}
        onChangeText={(testatorName) => onChange({ testatorName })}
      />
      <TextField
        label={t('will.testator.place')}
        autoCapitalize="words"
        value={form.place}
        error={formatWillError(errors['testator.place'])}
        onChangeText={(place) => onChange({ place })}
      />
    </>
  );
}

interface LongTextFieldProps extends SectionProps {
  section: 'faithDeclaration' | 'debts' | 'burialWishes';
}

export function LongTextField({
  section,
  form,
  errors,
  onChange,
}: LongTextFieldProps): ReactElement {
  return (
    <>
      <TextField
        multiline
        label={t(`will.texts.${section}.label`)}
        hint={t(`will.texts.${section}.hint`)}
        value={form[section]}
        error={formatWillError(errors[section])}
        onChangeText={(text) => onChange({ [section]: text })}
      />
      {section === 'burialWishes' && <BurialSharing {...form} />}
      {section === 'faithDeclaration' && form[section] === '' && (
        <Button
          label={t('will.template.action')}
          icon="text-box-plus-outline"
          variant="tonal"
          onPress={() => onChange({ [section]: t('will.template.text') })}
        />
      )}
    </>
  );
}

export function WitnessFields({
  form: { witnesses },
  errors,
  onChange,
}: SectionProps): ReactElement {
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {t('will.witnesses.hint')}
      </AppText>
      {witnesses.map((witness, index) => (
        <View key={index} style={styles.witness}>
          <TextField
            label={t('will.witnesses.name', { number: index + 1 })}
            autoCapitalize="words"
            autoCorrect={false}
            value={witness.name}
            error={formatWillError(errors[`witnesses.${index}.name`])}
            onChangeText={(name) =>
              onChange({ witnesses: updateRow(witnesses, index, { name }) })
            }
          />
          <DateField
            label={t('will.witnesses.date', { number: index + 1 })}
            value={witness.date}
            error={formatWillError(errors[`witnesses.${index}.date`])}
            onChangeText={(date) =>
              onChange({ witnesses: updateRow(witnesses, index, { date }) })
            }
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  witness: { gap: spacing.sm, paddingTop: spacing.sm },
});
