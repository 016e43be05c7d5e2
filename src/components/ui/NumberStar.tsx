import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { AppText } from './AppText';
import { Star } from './Star';

/** The number of a surah, a verse or a name. */
export function NumberStar({ number }: { number: number }): ReactElement {
  return (
    <Star size={38} stroke={colors.gold}>
      <AppText
        variant="caption"
        weight="medium"
        color="goldText"
        allowFontScaling={false}
      >
        {number}
      </AppText>
    </Star>
  );
}
