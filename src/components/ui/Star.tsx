import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStarPath } from './starGeometry';

const STAR_PATH = createStarPath(50, 50, 48);

interface StarProps {
  size: number;
  fill?: string;
  stroke?: string;
  children?: ReactNode;
}

/** Oulfa's eight-point star, with `children` centred on it. */
export function Star({
  size,
  fill = 'none',
  stroke,
  children,
}: StarProps): ReactElement {
  return (
    <View style={[styles.star, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={STAR_PATH}
          fill={fill}
          stroke={stroke}
          strokeWidth={100 / size}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
