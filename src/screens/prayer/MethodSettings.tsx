import type { ReactElement } from 'react';
import { AppText, ListGroup, SectionHeader } from '../../components/ui';
import {
  CALCULATION_METHODS,
  getMethodRules,
} from '../../domain/prayer/calculationMethod';
import {
  getMethodChanges,
  type PlaceSettings,
} from '../../domain/prayer/placeSettings';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatMinuteOffsets, prefixWithDe } from '../../i18n/formatPrayer';
import { changePlaceSettings } from '../../store/prayerSettingsStore';
import { CustomRuleSettings } from './CustomRuleSettings';
import { HighLatitudeRuleRow } from './HighLatitudeRuleRow';
import { MethodRow } from './MethodRow';

export function MethodSettings({
  settings,
}: {
  settings: PlaceSettings;
}): ReactElement {
  const { prayerSettingsStore } = useServices();
  const rules = getMethodRules(settings);
  const margins = formatMinuteOffsets(rules.margins);
  return (
    <>
      <SectionHeader title={t('prayer.settings.calculation')} />
      <ListGroup>
        <MethodRow
          choice={settings}
          methods={CALCULATION_METHODS}
          onChange={(method) =>
            changePlaceSettings(
              prayerSettingsStore,
              getMethodChanges(settings, method),
            )
          }
        />
        <HighLatitudeRuleRow rule={settings.highLatitudeRule} />
      </ListGroup>
      {settings.method === 'custom' && (
        <CustomRuleSettings
          rules={rules}
          onChange={(customRules) =>
            changePlaceSettings(prayerSettingsStore, { customRules })
          }
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {margins && `${t('prayer.settings.margins', { margins })} `}
        {t('prayer.settings.scope', {
          ofPlace: prefixWithDe(settings.place.placeName),
        })}
      </AppText>
    </>
  );
}
