import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, heroGradients } from '../../theme';
import { PatternBackground } from './PatternBackground';

const SQUARES_PATH =
  'M25.5,25.5H74.5V74.5H25.5Z M50,15.35L84.65,50L50,84.65L15.35,50Z';
const CRESCENT_PATH =
  'M52.5,35.21A15,15 0 1 0 64.3,54.53A11.4,11.4 0 1 1 52.5,35.21Z';

/** The drawing of assets/icon/icon.svg. */
export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.logo, { borderRadius: size * 0.26 }]}>
      <PatternBackground gradient={heroGradients.day} patternOpacity={0} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={SQUARES_PATH}
            fill="none"
            stroke={colors.gold}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Path d={CRESCENT_PATH} fill={colors.goldOnDark} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ logo: { overflow: 'hidden' } });
