/** True when at most one insertion, deletion, substitution or swap of neighbours separates the texts. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const isSwap =
    first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isSwap && first.slice(index + 2) === second.slice(index + 2))
  );
}
