import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  percent: number;
  color: string;
  /** Centred inside the ring. */
  children: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth,
  percent,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth,
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} strokeOpacity={0.22} />
        <Circle
          {...ring}
          strokeDasharray={[(circumference * percent) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
