import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import {
  listOccurrences,
  type PrayerDay,
} from '../../domain/prayer/prayerSchedule';
import { calculateSunPath, type PathPoint } from '../../domain/prayer/sunPath';
import { MINUTE_MS } from '../../domain/time/isoDate';
import { useClockValue } from '../../hooks/useClockValue';
import type { Coordinates } from '../../platform/geolocation';
import { colors } from '../../theme';

const WIDTH = 340;
const HALO_RADIUS = 17;

/** The sun moves about two points in this time, so drawing it each minute would show nothing. */
const SUN_STEP_MS = 5 * MINUTE_MS;

interface SunArcProps {
  day: PrayerDay;
  coordinates: Coordinates;
  /** The last of the six times that has passed. The sun is never drawn before it. */
  lastPassedTime: Date;
  /** In the units of the drawing, which is 340 wide and scales to its parent. */
  height: number;
}

export function SunArc({
  day,
  coordinates,
  lastPassedTime,
  height,
}: SunArcProps): ReactElement {
  const path = useMemo(
    () => calculateSunPath(day, coordinates),
    [day, coordinates],
  );
  const stepMs = useClockValue(
    (now) => now.getTime() - (now.getTime() % SUN_STEP_MS),
  );
  const sun = path.getPoint(Math.max(stepMs, lastPassedTime.getTime()));
  const isSunUp = sun.y < path.horizonY;

  function scalePoint({ x, y }: PathPoint): { cx: number; cy: number } {
    return {
      cx: HALO_RADIUS + x * (WIDTH - 2 * HALO_RADIUS),
      cy: HALO_RADIUS + y * (height - 2 * HALO_RADIUS),
    };
  }

  function formatPoints(points: PathPoint[]): string {
    return points
      .map(scalePoint)
      .map(({ cx, cy }) => `${cx},${cy}`)
      .join(' ');
  }

  const horizonY = scalePoint({ x: 0, y: path.horizonY }).cy;
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        <Line
          x1={8}
          x2={WIDTH - 8}
          y1={horizonY}
          y2={horizonY}
          stroke={colors.onDark}
          strokeOpacity={0.25}
        />
        <Polyline
          points={formatPoints([
            sun,
            ...path.points.filter(({ x }) => x >= sun.x),
          ])}
          fill="none"
          stroke={colors.onDark}
          strokeOpacity={0.5}
          strokeWidth={1.5}
          strokeDasharray="3 4"
        />
        <Polyline
          points={formatPoints([
            ...path.points.filter(({ x }) => x <= sun.x),
            sun,
          ])}
          fill="none"
          stroke={colors.gold}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {listOccurrences([day]).map(({ prayer, time }) => (
          <Circle
            key={prayer}
            {...scalePoint(path.getPoint(time.getTime()))}
            r={4}
            fill={time > lastPassedTime ? colors.onDark : colors.gold}
          />
        ))}
        <Circle
          {...scalePoint(sun)}
          r={isSunUp ? HALO_RADIUS : 11}
          fill={colors.goldOnDark}
          fillOpacity={0.22}
        />
        <Circle
          {...scalePoint(sun)}
          r={isSunUp ? 9 : 6}
          fill={colors.goldOnDark}
        />
      </Svg>
    </View>
  );
}
