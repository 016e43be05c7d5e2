import type { ReactElement } from 'react';
import { t } from '../i18n';
import { ListRow, Stepper } from './ui';

const PERCENT_RANGE = { min: 80, max: 180, step: 20 };

interface TextScaleRowProps {
  /** The size of the text, in percent of the default. */
  percent: number;
  onChange: (percent: number) => void;
}

export function TextScaleRow({
  percent,
  onChange,
}: TextScaleRowProps): ReactElement {
  return (
    <ListRow
      title={t('common.textScale.label')}
      action={
        <Stepper
          {...PERCENT_RANGE}
          label={t('common.textScale.label')}
          value={percent}
          valueText={t('common.textScale.percent', { percent })}
          onChange={onChange}
        />
      }
    />
  );
}
