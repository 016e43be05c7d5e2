import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  FieldMessage,
  IconButton,
  Notice,
  ProgressBar,
  TextField,
  useIsLargeText,
} from '../../components/ui';
import {
  formatShare,
  MAX_TOTAL_BASIS_POINTS,
  parseShare,
  sumShares,
} from '../../domain/will/bequestShare';
import { MAX_BEQUEST_COUNT } from '../../domain/will/validateWillForm';
import type { WillForm } from '../../domain/will/willForm';
import { t } from '../../i18n';
import { formatWillError } from '../../i18n/formatWill';
import { spacing } from '../../theme';
import { updateRow, type SectionProps } from './SectionProps';

export function BequestTotal({
  bequests,
}: Pick<WillForm, 'bequests'>): ReactElement {
  const total = sumShares(bequests);
  return (
    <AppText
      weight="semiBold"
      color={total > MAX_TOTAL_BASIS_POINTS ? 'error' : 'primary'}
    >
      {t('will.bequests.total', {
        total: formatShare(total),
        maximum: formatShare(MAX_TOTAL_BASIS_POINTS),
      })}
    </AppText>
  );
}

function BequestRow({
  form: { bequests },
  errors,
  onChange,
  index,
  isAboveThird,
}: SectionProps & { index: number; isAboveThird: boolean }): ReactElement {
  const { beneficiary, share } = bequests[index]!;
  const number = index + 1;
  const isLargeText = useIsLargeText();
  const beneficiaryError = errors[`bequests.${index}.beneficiary`];
  const shareError = errors[`bequests.${index}.share`];

  function updateBequest(changes: Partial<(typeof bequests)[0]>): void {
    onChange({ bequests: updateRow(bequests, index, changes) });
  }

  function addPercentSign(): void {
    const basisPoints = parseShare(share);
    if (typeof basisPoints !== 'number') return;
    const text = formatShare(basisPoints);
    if (text !== share) updateBequest({ share: text });
  }

  return (
    <View>
      <View style={[styles.row, isLargeText && styles.wrappedRow]}>
        <TextField
          label={t('will.bequests.beneficiary')}
          aria-label={t('will.bequests.beneficiaryLabel', { number })}
          value={beneficiary}
          isInvalid={!!beneficiaryError}
          onChangeText={(text) => updateBequest({ beneficiary: text })}
          style={isLargeText ? styles.fullWidth : styles.beneficiary}
        />
        <TextField
          label={t('will.bequests.share')}
          aria-label={t('will.bequests.shareLabel', { number })}
          inputMode="decimal"
          placeholder="%"
          value={share}
          isInvalid={isAboveThird || !!shareError}
          onChangeText={(text) => updateBequest({ share: text })}
          onBlur={addPercentSign}
          style={isLargeText ? styles.wideShare : styles.share}
        />
        <IconButton
          icon="close"
          variant="plain"
          label={t('will.bequests.remove', { number })}
          onPress={() =>
            onChange({
              bequests: bequests.filter((_, rowIndex) => rowIndex !== index),
            })
          }
        />
      </View>
      <FieldMessage error={formatWillError(beneficiaryError)} />
      <FieldMessage error={formatWillError(shareError)} />
    </View>
  );
}

export function BequestFields(props: SectionProps): ReactElement {
  const { bequests } = props.form;
  const total = sumShares(bequests);
  const isAboveThird = total > MAX_TOTAL_BASIS_POINTS;
  return (
    <>
      <ProgressBar
        label={t('will.bequests.gauge')}
        ratio={total / MAX_TOTAL_BASIS_POINTS}
        color={isAboveThird ? 'error' : 'primary'}
      />
      {bequests.map((_, index) => (
        <BequestRow
          key={index}
          {...props}
          index={index}
          isAboveThird={isAboveThird}
        />
      ))}
      {isAboveThird ? (
        <Notice tone="error" message={t('will.errors.totalAboveThird')} />
      ) : (
        <FieldMessage hint={t('will.bequests.hint')} />
      )}
      {bequests.length < MAX_BEQUEST_COUNT && (
        <Button
          label={t('will.bequests.add')}
          icon="plus"
          variant="text"
          onPress={() =>
            props.onChange({
              bequests: [...bequests, { beneficiary: '', share: '' }],
            })
          }
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  wrappedRow: { flexWrap: 'wrap', rowGap: spacing.sm, marginRight: 0 },
  fullWidth: { width: '100%' },
  beneficiary: { flex: 1, marginRight: 6 },
  share: { width: 88 },
  wideShare: { width: '60%' },
  addButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
