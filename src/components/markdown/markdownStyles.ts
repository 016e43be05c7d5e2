import { StyleSheet } from 'react-native';
import { colors, fonts, radii, spacing, textVariants } from '../../theme';

const heading = { marginTop: spacing.md, marginBottom: spacing.sm };
const code = {
  fontFamily: fonts.regular,
  borderWidth: 0,
  borderRadius: radii.field,
  backgroundColor: colors.surfaceMuted,
};

/** The keys are the node types of react-native-markdown-display. */
export const markdownStyles = StyleSheet.create({
  body: { ...textVariants.reading, color: colors.text },
  paragraph: { marginTop: 0, marginBottom: spacing.md },
  heading1: { ...textVariants.title, ...heading },
  heading2: { ...textVariants.heading, ...heading },
  heading3: { ...textVariants.label, ...heading, fontSize: 16 },
  heading4: { ...textVariants.label, ...heading },
  heading5: { ...textVariants.label, ...heading },
  heading6: { ...textVariants.label, ...heading },
  // Each weight is a font family of its own; `bold` would make Android fall back to the system font.
  strong: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  // The typeface has no italic: iOS would show no emphasis, and Android the system font.
  em: { fontFamily: fonts.medium, fontStyle: 'normal' },
  link: { color: colors.primary },
  blocklink: { borderBottomWidth: 0 },
  bullet_list: { marginBottom: spacing.md },
  ordered_list: { marginBottom: spacing.md },
  list_item: { marginBottom: spacing.xs },
  bullet_list_icon: { marginLeft: 0, marginRight: spacing.sm },
  ordered_list_icon: { marginLeft: 0, marginRight: spacing.sm },
  blockquote: {
    marginLeft: 0,
    marginBottom: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 0,
    borderRadius: radii.button,
    backgroundColor: colors.goldTint,
  },
  hr: { marginVertical: spacing.md, backgroundColor: colors.border },
  code_inline: { ...code, padding: 0 },
  fence: code,
  table: { marginBottom: spacing.md, borderColor: colors.border },
  tr: { borderColor: colors.border },
});

export const compactMarkdownStyles = StyleSheet.create({
  ...markdownStyles,
  // The negative margin cancels that of the last block.
  body: {
    ...textVariants.body,
    color: colors.textSecondary,
    marginBottom: -spacing.md,
  },
  heading3: { ...textVariants.label, color: colors.text },
});
