import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'check-circle', off: 'circle-outline' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <ListRow
        {...rowProps}
        leading={
          <Icon
            name={ICONS[role][isChecked ? 'on' : 'off']}
            size={24}
            color={isChecked ? colors.primary : colors.borderStrong}
          />
        }
      />
    </Touchable>
  );
}
