import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from './ChoiceRow';
import { ListGroup } from './ListGroup';
import type { Option, SelectionProps } from './Option';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface OptionSheetProps<Value>
  extends SelectionProps<Value>, SheetVisibilityProps {
  options: readonly (Option<Value> & { description?: string })[];
}

/** Picks one option, then closes. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={label} {...sheetProps}>
      <View role="radiogroup" aria-label={label}>
        <ListGroup>
          {options.map((option) => (
            <ChoiceRow
              key={option.label}
              role="radio"
              title={option.label}
              subtitle={option.description}
              isChecked={option.value === value}
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
