import { illustratedGuides } from '../content/guide/index.js';
import occasions from '../content/invocations.json' with { type: 'json' };
import steps from '../content/procedures.json' with { type: 'json' };
import { HIJRI_MONTH_NAMES } from '../src/features/calendar/hijriMonthNames.js';
import { getContentId } from '../src/features/content/ledger.js';

/** The ids of `keys`, which are the same in every database. */
function getIdsByKey(
  namespace: string,
  items: { key: string }[],
  keys: string[],
): Record<string, string> {
  const unknownKey = keys.find(
    (key) => !items.some((item) => item.key === key),
  );
  if (unknownKey) throw new Error(`no ${namespace} has the key ${unknownKey}`);
  return Object.fromEntries(
    keys.map((key) => [key, getContentId(namespace, key)]),
  );
}

function formatExport(name: string, value: unknown, suffix: string): string {
  return `export const ${name} = ${JSON.stringify(value, null, 2)} ${suffix};\n`;
}

const HEADER = '// Generated from the server by `npm run generate:api`.\n\n';

/** The module that lets the app open given items without searching for them. */
export function createContentIdsModule(): string {
  const ids = {
    occasion: getIdsByKey('occasion', occasions, [
      'morning',
      'evening',
      'fasting',
      'eid',
    ]),
    invocation: getIdsByKey(
      'invocation',
      occasions.flatMap<{ key: string }>(({ invocations }) => invocations),
      ['fasting-breaking', 'fasting-laylat-al-qadr'],
    ),
    procedureStep: getIdsByKey('procedureStep', steps, [
      'fr-prayer',
      'be-prayer',
      'ch-prayer',
    ]),
    guideItem: getIdsByKey(
      'guideItem',
      illustratedGuides,
      illustratedGuides.map(({ key }) => key),
    ),
  };
  return HEADER + formatExport('CONTENT_IDS', ids, 'as const');
}

/** The module that holds the response of `GET /procedures` on a new server. */
export function createProcedureStepsModule(): string {
  const items = steps.map(({ key, position, ...step }) => ({
    id: getContentId('procedureStep', key),
    order: position,
    ...step,
  }));
  return [
    HEADER,
    "import type { components } from '../api/schema.generated';\n\n",
    formatExport(
      'BUNDLED_PROCEDURE_STEPS',
      items,
      "satisfies components['schemas']['ProcedureStep'][]",
    ),
  ].join('');
}

/** The module that spells the months in the app as the back office and the notifications do. */
export function createHijriMonthNamesModule(): string {
  return (
    HEADER + formatExport('HIJRI_MONTH_NAMES', HIJRI_MONTH_NAMES, 'as const')
  );
}
