/** The inner radius of two overlapping squares, relative to their outer radius. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** The SVG path of an eight-point star around (`centerX`, `centerY`). */
export function createStarPath(
  centerX: number,
  centerY: number,
  radius: number,
): string {
  const points = Array.from({ length: 16 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const angle = (index * Math.PI) / 8;
    const x = centerX + distance * Math.sin(angle);
    const y = centerY - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

/** The SVG path of the pattern's square tile whose top left corner is (`left`, `top`). */
export function createTilePath(size: number, left = 0, top = 0): string {
  const radius = size / 2;
  const [centerX, centerY] = [left + radius, top + radius];
  const inset = (radius * (1 - Math.SQRT1_2)).toFixed(2);
  const [right, bottom] = [left + size, top + size];
  return [
    createStarPath(centerX, centerY, radius),
    createStarPath(centerX, centerY, size / 5),
    `M${left} ${top}l${inset} ${inset}`,
    `M${right} ${top}l-${inset} ${inset}`,
    `M${left} ${bottom}l${inset} -${inset}`,
    `M${right} ${bottom}l-${inset} -${inset}`,
  ].join('');
}
