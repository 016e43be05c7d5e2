import { useState, type ReactElement } from 'react';
import { usePlaybackRate } from '../../hooks/usePlayer';
import { Chip } from '../ui';
import { formatRate, SpeedSheet } from './SpeedSheet';

/** The remembered speed of lessons and guide items, audio or video. */
export function SpeedChip(): ReactElement {
  const rate = usePlaybackRate('speech');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip
        icon="speedometer"
        label={formatRate(rate)}
        onPress={() => setIsSheetVisible(true)}
      />
      <SpeedSheet
        category="speech"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
