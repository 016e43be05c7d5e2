import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AfterFirstFrame } from './firstFrame';
import { createStarPath } from './starGeometry';

const STAR_PATH = createStarPath(50, 50, 48);

interface StarProps {
  size: number;
  fill?: string;
  stroke?: string;
  children?: ReactNode;
}

const StarShape = memo(function StarShape({
  size,
  fill = 'none',
  stroke,
}: Omit<StarProps, 'children'>): ReactElement {
  return (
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
  );
});

/** Oulfa's eight-point star, with `children` centred on it. */
export function Star({ children, ...shapeProps }: StarProps): ReactElement {
  const { size } = shapeProps;
  return (
    <View style={[styles.star, { width: size, height: size }]}>
      <AfterFirstFrame>
        <StarShape {...shapeProps} />
      </AfterFirstFrame>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
