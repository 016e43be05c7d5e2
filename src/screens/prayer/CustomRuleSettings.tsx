import type { ReactElement } from 'react';
import { StepperRow } from '../../components/prayer/StepperRow';
import { ListGroup, SwitchRow } from '../../components/ui';
import type {
  AngleRule,
  FixedAngle,
  TwilightRules,
} from '../../domain/prayer/calculationMethod';
import { t } from '../../i18n';
import { formatTwilightRule } from '../../i18n/formatPrayer';

const ANGLE_RANGE = { min: 10, max: 21, step: 0.5 };
const INTERVAL_RANGE = { min: 45, max: 150, step: 5 };
const INITIAL_INTERVAL = { intervalMinutes: 90 };
const INITIAL_ISHA_ANGLE = { angle: 17 };

interface AngleRowProps {
  label: string;
  rule: AngleRule;
  onChange: (rule: FixedAngle) => void;
}

/** A step turns a seasonal angle into a fixed one. */
function AngleRow({ label, rule, onChange }: AngleRowProps): ReactElement {
  const angle = 'angle' in rule ? rule.angle : rule.winterAngle;
  return (
    <StepperRow
      {...ANGLE_RANGE}
      label={label}
      subtitle={
        'angle' in rule ? undefined : t('prayer.settings.custom.seasonal')
      }
      value={angle}
      valueText={formatTwilightRule(rule)}
      onChange={(value) => onChange({ angle: value })}
    />
  );
}

interface CustomRuleSettingsProps {
  rules: TwilightRules;
  onChange: (rules: TwilightRules) => void;
}

export function CustomRuleSettings({
  rules: { fajr, isha },
  onChange,
}: CustomRuleSettingsProps): ReactElement {
  return (
    <ListGroup>
      <AngleRow
        label={t('prayer.settings.custom.fajrAngle')}
        rule={fajr}
        onChange={(rule) => onChange({ fajr: rule, isha })}
      />
      <SwitchRow
        title={t('prayer.settings.custom.hasInterval')}
        isOn={'intervalMinutes' in isha}
        onChange={(isOn) =>
          onChange({ fajr, isha: isOn ? INITIAL_INTERVAL : INITIAL_ISHA_ANGLE })
        }
      />
      {'intervalMinutes' in isha ? (
        <StepperRow
          {...INTERVAL_RANGE}
          label={t('prayer.settings.custom.interval')}
          value={isha.intervalMinutes}
          valueText={formatTwilightRule(isha)}
          onChange={(intervalMinutes) =>
            onChange({ fajr, isha: { intervalMinutes } })
          }
        />
      ) : (
        <AngleRow
          label={t('prayer.settings.custom.ishaAngle')}
          rule={isha}
          onChange={(rule) => onChange({ fajr, isha: rule })}
        />
      )}
    </ListGroup>
  );
}
