import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListGroup } from '../../components/ui';
import { WILL_SECTIONS, type WillWithStatus } from '../../domain/will/will';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { BurialSharing } from './BurialSharing';
import { SectionText } from './SectionText';

interface WillDocumentProps {
  will: WillWithStatus;
  canShareBurialWishes?: boolean;
}

/** The whole will, read-only. */
export function WillDocument({
  will,
  canShareBurialWishes = false,
}: WillDocumentProps): ReactElement {
  return (
    <ListGroup>
      {WILL_SECTIONS.map((section) => (
        <View key={section} style={styles.section}>
          <AppText
            role="heading"
            variant="secondary"
            weight="semiBold"
            color="primary"
          >
            {t(`will.sections.${section}`)}
          </AppText>
          <SectionText will={will} section={section} />
          {section === 'burialWishes' && canShareBurialWishes && (
            <BurialSharing {...will} />
          )}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, padding: spacing.lg },
});
