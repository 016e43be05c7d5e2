import { useState, type ReactElement } from 'react';
import { Icon, ListRow, OptionSheet } from '../../components/ui';
import type {
  CalculationMethod,
  MethodChoice,
} from '../../domain/prayer/calculationMethod';
import { useIsRamadan } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { formatMethodAngles } from '../../i18n/formatPrayer';
import { colors } from '../../theme';

interface MethodRowProps {
  choice: MethodChoice;
  methods: readonly CalculationMethod[];
  onChange: (method: CalculationMethod) => void;
}

export function MethodRow({
  choice,
  methods,
  onChange,
}: MethodRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isInRamadan = useIsRamadan();

  function describeMethod(method: CalculationMethod): string {
    const region = t(`prayer.methods.${method}.region`);
    return method === 'custom'
      ? region
      : `${region} · ${formatMethodAngles({ method }, isInRamadan)}`;
  }

  return (
    <>
      <ListRow
        icon="angle-acute"
        title={t(`prayer.methods.${choice.method}.name`)}
        subtitle={`${t('prayer.settings.method')} · ${formatMethodAngles(choice, isInRamadan)}`}
        accessory={<Icon name="chevron-down" color={colors.textSecondary} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        label={t('prayer.settings.method')}
        options={methods.map((value) => ({
          value,
          label: t(`prayer.methods.${value}.name`),
          description: describeMethod(value),
        }))}
        value={choice.method}
        onChange={onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
