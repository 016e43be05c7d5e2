import type { ReactElement } from 'react';
import {
  PLAYBACK_RATES,
  type RateCategory,
} from '../../domain/player/playbackRules';
import { usePlaybackRate } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDecimal } from '../../i18n/formatQuantity';
import { OptionSheet, type SheetVisibilityProps } from '../ui';

export function formatRate(rate: number): string {
  return `${formatDecimal(rate)}×`;
}

export function SpeedSheet({
  category,
  ...sheetProps
}: SheetVisibilityProps & { category: RateCategory }): ReactElement {
  const { rateStore } = useServices().player;
  return (
    <OptionSheet
      {...sheetProps}
      label={t('player.speed')}
      options={PLAYBACK_RATES.map((value) => ({
        value,
        label: formatRate(value),
      }))}
      value={usePlaybackRate(category)}
      onChange={(rate) => rateStore.setState({ [category]: rate })}
    />
  );
}
