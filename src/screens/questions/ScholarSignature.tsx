import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Medallion } from '../../components/ui';
import { colors, spacing } from '../../theme';

interface ScholarSignatureProps {
  title: string;
  /** Without it, the signature is one small line. */
  caption?: string;
}

export function ScholarSignature({
  title,
  caption,
}: ScholarSignatureProps): ReactElement {
  return (
    <View style={styles.row}>
      {caption ? (
        <Medallion icon="feather" size={52} />
      ) : (
        <Icon name="feather" size={16} color={colors.primary} />
      )}
      <View style={styles.texts}>
        <AppText
          variant={caption ? 'label' : 'caption'}
          weight="medium"
          color="primary"
        >
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
