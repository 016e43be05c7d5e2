import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { t } from '../../i18n';
import { colors, radii, spacing, textVariants } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

function ClearButton({
  onChangeText,
}: Pick<SearchFieldProps, 'onChangeText'>): ReactElement {
  return (
    <IconButton
      icon="close"
      variant="plain"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
}

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <ClearButton onChangeText={inputProps.onChangeText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.sm,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
