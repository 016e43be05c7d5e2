import { useState, type ReactElement } from 'react';
import {
  Icon,
  ListRow,
  OptionSheet,
  type SheetVisibilityProps,
} from '../../components/ui';
import {
  HIGH_LATITUDE_RULES,
  type HighLatitudeRule,
} from '../../domain/prayer/highLatitudeRule';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { changePlaceSettings } from '../../store/prayerSettingsStore';
import { colors } from '../../theme';

export function HighLatitudeRuleSheet({
  rule,
  ...sheetProps
}: { rule: HighLatitudeRule } & SheetVisibilityProps): ReactElement {
  const { prayerSettingsStore } = useServices();
  return (
    <OptionSheet
      {...sheetProps}
      label={t('prayer.settings.highLatitudeRule')}
      options={HIGH_LATITUDE_RULES.map((value) => ({
        value,
        label: t(`prayer.highLatitudeRules.${value}.name`),
        description: t(`prayer.highLatitudeRules.${value}.description`),
      }))}
      value={rule}
      onChange={(highLatitudeRule) =>
        changePlaceSettings(prayerSettingsStore, { highLatitudeRule })
      }
    />
  );
}

export function HighLatitudeRuleRow({
  rule,
}: {
  rule: HighLatitudeRule;
}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={t(`prayer.highLatitudeRules.${rule}.name`)}
        subtitle={t('prayer.settings.highLatitudeRule')}
        accessory={<Icon name="chevron-down" color={colors.textSecondary} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <HighLatitudeRuleSheet
        rule={rule}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
