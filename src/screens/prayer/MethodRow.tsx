import { useState, type ReactElement } from 'react';
import { Icon, ListRow, OptionSheet } from '../../components/ui';
import {
  CALCULATION_METHODS,
  type CalculationMethod,
} from '../../domain/prayer/calculationMethod';
import { t } from '../../i18n';
import { formatMethodAngles } from '../../i18n/formatPrayer';
import { colors } from '../../theme';

interface MethodRowProps {
  method: CalculationMethod;
  onChange: (method: CalculationMethod) => void;
}

export function MethodRow({ method, onChange }: MethodRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="angle-acute"
        title={t(`prayer.methods.${method}.name`)}
        subtitle={`${t('prayer.settings.method')} · ${formatMethodAngles(method)}`}
        accessory={<Icon name="chevron-down" color={colors.textSecondary} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        label={t('prayer.settings.method')}
        options={CALCULATION_METHODS.map((value) => ({
          value,
          label: t(`prayer.methods.${value}.name`),
          description: `${t(`prayer.methods.${value}.region`)} · ${formatMethodAngles(value)}`,
        }))}
        value={method}
        onChange={onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
