export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are offsets from the centre of the viewport, in points. */
export interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The image's size at scale 1. */
  content: Size;
}

export const MAX_SCALE = 4;
export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Moves the image by `offset`, but never further than its edges. */
export function translateZoom(
  { scale, x, y }: Zoom,
  offset: Point,
  { viewport, content }: ZoomLayout,
): Zoom {
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return {
    scale,
    x: clamp(x + offset.x, -maxX, maxX),
    y: clamp(y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the image's point under `focus` in place. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  layout: ZoomLayout,
): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.x - focus.x) * growth,
    y: (zoom.y - focus.y) * growth,
  };
  return translateZoom({ ...zoom, scale }, offset, layout);
}
