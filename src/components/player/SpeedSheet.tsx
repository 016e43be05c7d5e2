import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PLAYBACK_RATES,
  type RateCategory,
} from '../../domain/player/playbackRules';
import { usePlaybackRate } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { formatDecimal } from '../../i18n/formatQuantity';
import { OptionSheet, type SheetVisibilityProps } from '../ui';

export function formatRate(rate: number): string {
  return `${formatDecimal(rate)}×`;
}

export function SpeedSheet({
  category,
  ...sheetProps
}: SheetVisibilityProps & { category: RateCategory }): ReactElement {
  const { t } = useTranslation();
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
