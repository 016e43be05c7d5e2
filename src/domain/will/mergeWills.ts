import {
  WILL_SECTIONS,
  type Will,
  type WillContent,
  type WillSection,
} from './will';

export const SIDES = ['local', 'server'] as const;

export type Side = (typeof SIDES)[number];

export type SectionChoices = Partial<Record<WillSection, Side>>;

export interface DivergedWills extends Record<Side, Will> {
  /** The version that both started from, or null when there is none or it is unknown. */
  base: Will | null;
}

function pickSection(
  will: WillContent,
  section: WillSection,
): Partial<WillContent> {
  return section === 'testator'
    ? { testatorName: will.testatorName, place: will.place }
    : { [section]: will[section] };
}

function isSameSection(
  will: WillContent,
  other: WillContent,
  section: WillSection,
): boolean {
  return (
    JSON.stringify(pickSection(will, section)) ===
    JSON.stringify(pickSection(other, section))
  );
}

/** Locking settles the whole text, so it counts as a change to every section. */
function hasChanged(
  wills: DivergedWills,
  side: Side,
  section: WillSection,
): boolean {
  const { base, [side]: will } = wills;
  return (
    !base || will.status === 'locked' || !isSameSection(will, base, section)
  );
}

/** The sections that both sides changed, to different texts. */
export function listConflictingSections(wills: DivergedWills): WillSection[] {
  return WILL_SECTIONS.filter(
    (section) =>
      !isSameSection(wills.local, wills.server, section) &&
      SIDES.every((side) => hasChanged(wills, side, section)),
  );
}

/**
 * Takes each section from the side that changed it, and a conflicting one from its side in
 * `choices`. Returns one of the two wills when the result is its text. Any other result is a draft.
 */
export function mergeWills(
  wills: DivergedWills,
  choices: SectionChoices,
  updatedAt: string,
): Will {
  const merged: Will = {
    ...wills.server,
    status: 'draft',
    date: null,
    updatedAt,
  };
  for (const section of WILL_SECTIONS) {
    const side =
      choices[section] ??
      (hasChanged(wills, 'local', section) ? 'local' : 'server');
    Object.assign(merged, pickSection(wills[side], section));
  }
  const equalWills = [wills.server, wills.local].filter((will) =>
    WILL_SECTIONS.every((section) => isSameSection(will, merged, section)),
  );
  return (
    equalWills.find(({ status }) => status === 'locked') ??
    equalWills[0] ??
    merged
  );
}
