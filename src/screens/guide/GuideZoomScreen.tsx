import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { AppText, IconButton, Screen, ScreenHeader } from '../../components/ui';
import {
  INITIAL_ZOOM,
  MAX_SCALE,
  scaleZoom,
  translateZoom,
  type Size,
} from '../../domain/guide/zoom';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { STEP_ASPECT_RATIO, StepImage } from './StepImage';

const BUTTON_FACTOR = 1.5;
const DOUBLE_TAP_SCALE = 2.5;

export function GuideZoomScreen({
  route: { params: step },
}: ScreenProps<'GuideZoom'>): ReactElement {
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(viewport.width, viewport.height * STEP_ASPECT_RATIO);
  const content = { width, height: width / STEP_ASPECT_RATIO };
  const layout = { viewport, content };

  /** `x` and `y` are measured from the viewport's top left corner, as gestures report them. */
  function scaleBy(
    factor: number,
    x = viewport.width / 2,
    y = viewport.height / 2,
  ): void {
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    setZoom((current) => scaleZoom(current, factor, focus, layout));
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: (event) =>
        scaleBy(event.scaleChange, event.focalX, event.focalY),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: ({ changeX: x, changeY: y }) =>
        setZoom((current) => translateZoom(current, { x, y }, layout)),
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 20,
      onActivate: ({ x, y }) =>
        zoom.scale > 1
          ? setZoom(INITIAL_ZOOM)
          : scaleBy(DOUBLE_TAP_SCALE, x, y),
    }),
  );

  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];

  return (
    <Screen hasDarkTop background={<View style={styles.background} />}>
      <ScreenHeader title={step.title} backIcon="close" variant="onDark" />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          style={styles.viewport}
        >
          <View style={[styles.content, { width, transform }]}>
            <StepImage step={step} isRounded={false} />
          </View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          variant="onDark"
          label={t('guide.zoom.zoomOut')}
          isDisabled={zoom.scale === 1}
          onPress={() => scaleBy(1 / BUTTON_FACTOR)}
        />
        <AppText
          weight="medium"
          color="onDark"
          align="center"
          style={styles.percent}
        >
          {t('guide.zoom.percent', { percent: Math.round(zoom.scale * 100) })}
        </AppText>
        <IconButton
          icon="plus"
          variant="onDark"
          label={t('guide.zoom.zoomIn')}
          isDisabled={zoom.scale === MAX_SCALE}
          onPress={() => scaleBy(BUTTON_FACTOR)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.darkSurface,
  },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: { pointerEvents: 'none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  percent: { minWidth: 64 },
});
