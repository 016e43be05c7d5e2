import { useRef, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Called once the sheet is hidden, so it may present another modal. */
  onPress: () => void;
}

interface ActionSheetProps extends SheetVisibilityProps {
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction>(null);

  function runSelectedAction(): void {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onHidden={runSelectedAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'default'}
            accessory={null}
            onPress={() => {
              selectedActionRef.current = action;
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
