import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useReducedMotion } from '../../components/ui';
import { createStarPath } from '../../components/ui/starGeometry';
import { calculateTurn } from '../../domain/qibla/qibla';
import { t } from '../../i18n';
import { ANIMATION_DURATION_MS, colors, fonts, spacing } from '../../theme';

/** The drawing is a square of 200 units, centred on the origin. */
const VIEW_BOX = '-100 -100 200 200';
const RIM_RADIUS = 98;
const TICK_RADIUS = 94;
const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;

function createTicksPath(stepDegrees: number, length: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const radians = (index * stepDegrees * Math.PI) / 180;
    const toPoint = (radius: number): string =>
      `${(radius * Math.sin(radians)).toFixed(2)} ${(radius * Math.cos(radians)).toFixed(2)}`;
    return `M${toPoint(TICK_RADIUS)}L${toPoint(TICK_RADIUS - length)}`;
  }).join('');
}

const MINOR_TICKS_PATH = createTicksPath(5, 3.5);
const MAJOR_TICKS_PATH = createTicksPath(30, 8);
const STAR_PATH = createStarPath(0, 0, 46);
const NEEDLE_PATH = 'M0 -60L8.4 -1.2A8.5 8.5 0 1 1 -8.4 -1.2Z';

interface DialFaceProps {
  size: number;
  bearing: number;
  isAligned: boolean;
}

const DialFace = memo(function DialFace({
  size,
  bearing,
  isAligned,
}: DialFaceProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle
        r={RIM_RADIUS}
        fill={colors.darkSurface}
        stroke={isAligned ? colors.gold : colors.onDarkOverlay}
        strokeWidth={isAligned ? 2.5 : 0.8}
      />
      <Path
        d={MINOR_TICKS_PATH}
        stroke={colors.onDark}
        strokeOpacity={0.35}
        strokeWidth={0.6}
      />
      <Path
        d={MAJOR_TICKS_PATH}
        stroke={colors.onDark}
        strokeOpacity={0.8}
        strokeWidth={0.8}
      />
      {CARDINAL_POINTS.map((point, index) => (
        <Text
          key={point}
          transform={`rotate(${index * 90})`}
          y={-71}
          fill={point === 'north' ? colors.gold : colors.onDarkSecondary}
          fontFamily={fonts.semiBold}
          fontSize={11}
          textAnchor="middle"
        >
          {t(`qibla.cardinalPoints.${point}`)}
        </Text>
      ))}
      <Path
        d={STAR_PATH}
        fill={colors.primary}
        fillOpacity={isAligned ? 1 : 0.4}
        stroke={colors.gold}
        strokeWidth={0.6}
      />
      <G transform={`rotate(${bearing})`}>
        <Path d={NEEDLE_PATH} fill={colors.gold} />
        <Circle
          cy={-78}
          r={14.5}
          fill={isAligned ? colors.goldOnDark : colors.surface}
        />
        <Rect
          x={-7.5}
          y={-85.5}
          width={15}
          height={15}
          rx={1.2}
          fill={colors.text}
        />
        <Rect x={-7.5} y={-82} width={15} height={2.4} fill={colors.gold} />
        <Rect x={1.8} y={-76.5} width={3} height={5} fill={colors.gold} />
      </G>
    </Svg>
  );
});

/** Turns the shorter way, so that the dial does not spin when the heading passes north. */
function useDialRotation(
  heading: number,
): Animated.AnimatedInterpolation<string> {
  const isMotionReduced = useReducedMotion();
  const [animatedHeading] = useState(() => new Animated.Value(heading));
  const unwrappedHeading = useRef(heading);

  useEffect(() => {
    unwrappedHeading.current += calculateTurn(
      unwrappedHeading.current,
      heading,
    );
    const animation = Animated.timing(animatedHeading, {
      toValue: unwrappedHeading.current,
      duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedHeading, heading, isMotionReduced]);

  const [rotation] = useState(() =>
    animatedHeading.interpolate({
      inputRange: [0, 360],
      outputRange: ['0deg', '-360deg'],
    }),
  );
  return rotation;
}

interface QiblaDialProps extends DialFaceProps {
  /** From true north. Without one, north is at the top. */
  heading: number | null;
}

export function QiblaDial({
  heading,
  ...faceProps
}: QiblaDialProps): ReactElement {
  const rotate = useDialRotation(heading ?? 0);
  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={20} height={18} opacity={heading === null ? 0 : 1}>
        <Path
          d="M0 0H20L10 18Z"
          fill={faceProps.isAligned ? colors.gold : colors.onDark}
        />
      </Svg>
      <Animated.View style={{ transform: [{ rotate }] }}>
        <DialFace {...faceProps} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated drawing would otherwise extend the scrollable area.
  dial: { alignItems: 'center', gap: spacing.xs, overflow: 'hidden' },
});
