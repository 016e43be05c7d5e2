import type { ImportReport } from './importAudio.js';

/** Writes each run of consecutive ids as a range: `2:1-286, 3:7`. */
function formatIdRanges(ids: string[]): string {
  const ranges: { prefix: string; first: number; last: number }[] = [];
  for (const id of ids) {
    const prefix = id.slice(0, id.indexOf(':') + 1);
    const number = Number(id.slice(prefix.length));
    const range = ranges.at(-1);
    if (range?.prefix === prefix && range.last === number - 1) {
      range.last = number;
    } else {
      ranges.push({ prefix, first: number, last: number });
    }
  }
  return ranges
    .map(({ prefix, first, last }) =>
      first === last ? `${prefix}${first}` : `${prefix}${first}-${last}`,
    )
    .join(', ');
}

export function formatReport(report: ImportReport): string {
  const { missingIds, unreadablePaths, unrecognizedPaths } = report;
  return [
    `Imported ${report.importedCount}, unchanged ${report.unchangedCount}, missing ${missingIds.length}, unreadable ${unreadablePaths.length}.`,
    ...(missingIds.length > 0
      ? [`No file for: ${formatIdRanges(missingIds)}`]
      : []),
    ...unreadablePaths.map((filePath) => `Not readable audio: ${filePath}`),
    ...unrecognizedPaths.map((filePath) => `Unrecognized name: ${filePath}`),
  ].join('\n');
}
