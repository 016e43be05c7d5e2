import type { ComponentProps, ReactElement } from 'react';
import { ListRow, Stepper } from '../ui';

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  subtitle?: string;
}

export function StepperRow({
  subtitle,
  ...stepperProps
}: StepperRowProps): ReactElement {
  return (
    <ListRow
      title={stepperProps.label}
      subtitle={subtitle}
      action={<Stepper {...stepperProps} />}
    />
  );
}
