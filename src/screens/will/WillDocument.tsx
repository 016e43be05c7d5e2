import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, ListGroup, screenStyles } from '../../components/ui';
import { formatShare } from '../../domain/will/bequestShare';
import {
  WILL_SECTIONS,
  type WillContent,
  type WillSection,
} from '../../domain/will/will';
import { t } from '../../i18n';
import { formatWillDate } from '../../i18n/formatWill';
import { spacing } from '../../theme';

interface Line {
  text: string;
  value?: string;
}

function listLines(will: WillContent, section: WillSection): Line[] {
  switch (section) {
    case 'testator': {
      const placeAndDate = [will.place, formatWillDate(will.date)];
      return [will.testatorName, placeAndDate.filter(Boolean).join(', ')]
        .filter(Boolean)
        .map((text) => ({ text }));
    }
    case 'bequests':
      return will.bequests.map(({ beneficiary, basisPoints }) => ({
        text: beneficiary,
        value: formatShare(basisPoints),
      }));
    case 'witnesses':
      return will.witnesses.map(({ name, date }) => ({
        text: name,
        value: formatWillDate(date),
      }));
    default:
      // A paragraph of its own gives each line the direction of its script.
      return will[section]
        .split('\n')
        .filter((text) => text.trim())
        .map((text) => ({ text }));
  }
}

function DocumentLine({ text, value }: Line): ReactElement {
  return (
    <View style={styles.row}>
      <AppText selectable variant="reading" style={styles.text}>
        {text}
      </AppText>
      {value ? (
        <AppText weight="medium" color="textSecondary">
          {value}
        </AppText>
      ) : null}
    </View>
  );
}

interface WillDocumentProps {
  will: WillContent;
  /** Marks the sections that differ from this version. */
  comparedWill?: WillContent;
}

/** The whole will, read-only. */
export function WillDocument({
  will,
  comparedWill = will,
}: WillDocumentProps): ReactElement {
  return (
    <ListGroup>
      {WILL_SECTIONS.map((section) => {
        const lines = listLines(will, section);
        const comparedLines = listLines(comparedWill, section);
        return (
          <View key={section} style={styles.section}>
            <View style={styles.row}>
              <AppText
                role="heading"
                variant="secondary"
                weight="semiBold"
                color="primary"
                style={screenStyles.fill}
              >
                {t(`will.sections.${section}`)}
              </AppText>
              {JSON.stringify(lines) !== JSON.stringify(comparedLines) && (
                <Badge tone="gold" label={t('will.conflict.differs')} />
              )}
            </View>
            {lines.map((line, index) => (
              <DocumentLine key={index} {...line} />
            ))}
            {lines.length === 0 && (
              <AppText color="textSecondary">{t('will.notWritten')}</AppText>
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, padding: spacing.lg },
  text: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
