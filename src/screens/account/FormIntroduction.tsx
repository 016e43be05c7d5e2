import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppLogo,
  AppText,
  Medallion,
  type IconName,
} from '../../components/ui';
import { spacing } from '../../theme';

interface FormIntroductionProps {
  /** Defaults to the app's logo. */
  icon?: IconName;
  title: string;
  message: string;
  /** On a line of its own, where a typing mistake is easy to see. */
  email?: string;
}

export function FormIntroduction({
  icon,
  title,
  message,
  email,
}: FormIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      {icon ? <Medallion icon={icon} size={84} /> : <AppLogo size={72} />}
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {email ? (
        <AppText weight="semiBold" align="center" style={styles.message}>
          {email}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.md },
  message: { alignSelf: 'stretch' },
});
