/** Converts labels by value to the `choices` of a react-admin input or field. */
export function createChoices(
  labels: Record<string, string>,
): { id: string; name: string }[] {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}
