import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui';
import { formatShare } from '../../domain/will/bequestShare';
import type { WillSection, WillWithStatus } from '../../domain/will/will';
import { t } from '../../i18n';
import { formatWillDate } from '../../i18n/formatWill';
import { spacing } from '../../theme';

interface Line {
  text: string;
  value?: string;
}

function listLines(will: WillWithStatus, section: WillSection): Line[] {
  switch (section) {
    case 'testator': {
      const date = will.status === 'locked' ? will.date : null;
      const placeAndDate = [will.place, formatWillDate(date)];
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

interface SectionTextProps {
  will: WillWithStatus;
  section: WillSection;
}

export function SectionText({ will, section }: SectionTextProps): ReactElement {
  const lines = listLines(will, section);
  if (lines.length === 0)
    return <AppText color="textSecondary">{t('will.notWritten')}</AppText>;
  return (
    <>
      {lines.map((line, index) => (
        <DocumentLine key={index} {...line} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
