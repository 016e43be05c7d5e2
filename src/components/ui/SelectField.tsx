import type { ReactElement } from 'react';
import {
  StatusBar,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import {
  colors,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  textVariants,
} from '../../theme';
import { AppText } from './AppText';
import { FieldFrame, LABEL_OVERLAP } from './FieldFrame';
import { Icon } from './Icon';
import type { Option, SelectionProps } from './Option';
import { FieldMessage } from './TextField';

/** The library adds the status bar to the field's position, which edge-to-edge Android already includes. */
const MENU_OFFSET = StatusBar.currentHeight ?? 0;

interface SelectFieldProps<Value> extends Omit<SelectionProps<Value>, 'value'> {
  value: Value | undefined;
  placeholder?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = '',
  error,
  style,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <View style={style}>
      <FieldFrame label={label} isInvalid={Boolean(error)}>
        <View style={styles.container}>
          <Dropdown
            accessibilityLabel={label}
            data={[...options]}
            labelField="label"
            valueField="value"
            value={value}
            placeholder={placeholder}
            autoScroll={false}
            fontFamily={fonts.regular}
            activeColor={colors.primaryTint}
            onChange={(option: Option<Value>) => onChange(option.value)}
            renderRightIcon={() => <Icon name="chevron-down" />}
            renderItem={(option: Option<Value>) => (
              <AppText style={styles.option}>{option.label}</AppText>
            )}
            selectedTextProps={{ numberOfLines: 1 }}
            style={styles.dropdown}
            selectedTextStyle={styles.value}
            placeholderStyle={styles.placeholder}
            containerStyle={styles.menu}
          />
        </View>
      </FieldFrame>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: -LABEL_OVERLAP },
  dropdown: {
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  value: { fontSize: textVariants.reading.fontSize, color: colors.text },
  placeholder: {
    fontSize: textVariants.reading.fontSize,
    color: colors.textSecondary,
  },
  menu: {
    marginTop: -MENU_OFFSET,
    marginBottom: MENU_OFFSET,
    borderRadius: radii.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  option: { padding: spacing.md },
});
