/** The inner radius of two overlapping squares, relative to their outer radius. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** The SVG path of an eight-point star around (`center`, `center`). */
export function createStarPath(center: number, radius: number): string {
  const points = Array.from({ length: 16 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const angle = (index * Math.PI) / 8;
    const x = center + distance * Math.sin(angle);
    const y = center - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}
