import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { AppText, Star } from '../../components/ui';

/** The number of a surah or of a verse. */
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
