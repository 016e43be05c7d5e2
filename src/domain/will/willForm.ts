import { formatShare, parseShare } from './bequestShare';
import { formatTypedDate, parseTypedDate } from '../time/typedDate';
import { WITNESS_COUNT, type WillContent } from './will';

/** The will as it is typed. It always has `WITNESS_COUNT` witness rows. */
export interface WillForm {
  testatorName: string;
  place: string;
  faithDeclaration: string;
  debts: string;
  bequests: { beneficiary: string; share: string }[];
  burialWishes: string;
  witnesses: { name: string; date: string }[];
}

export function isBlankRow(row: Record<string, string>): boolean {
  return Object.values(row).every((text) => text.trim() === '');
}

export function toWillForm(content: WillContent): WillForm {
  return {
    testatorName: content.testatorName,
    place: content.place,
    faithDeclaration: content.faithDeclaration,
    debts: content.debts,
    bequests: content.bequests.map(({ beneficiary, basisPoints }) => ({
      beneficiary,
      share: formatShare(basisPoints),
    })),
    burialWishes: content.burialWishes,
    witnesses: Array.from({ length: WITNESS_COUNT }, (_, index) => ({
      name: content.witnesses[index]?.name ?? '',
      date: formatTypedDate(content.witnesses[index]?.date ?? null),
    })),
  };
}

export function createInitialForm(testatorName: string): WillForm {
  return toWillForm({
    testatorName,
    place: '',
    faithDeclaration: '',
    debts: '',
    bequests: [],
    burialWishes: '',
    witnesses: [],
  });
}

function requireShare(text: string): number {
  const share = parseShare(text);
  if (typeof share === 'number') return share;
  throw new Error(`form must be validated first, received ${share}`);
}

/** Drops the blank rows of a form that `validateWillForm` accepts. */
export function toWillContent(form: WillForm): WillContent {
  return {
    testatorName: form.testatorName.trim(),
    place: form.place.trim(),
    faithDeclaration: form.faithDeclaration.trim(),
    debts: form.debts.trim(),
    bequests: form.bequests
      .filter((row) => !isBlankRow(row))
      .map(({ beneficiary, share }) => ({
        beneficiary: beneficiary.trim(),
        basisPoints: requireShare(share),
      })),
    burialWishes: form.burialWishes.trim(),
    witnesses: form.witnesses
      .filter((row) => !isBlankRow(row))
      .map(({ name, date }) => ({
        name: name.trim(),
        date: parseTypedDate(date),
      })),
  };
}

/** True while only the testator's section, which is prefilled, holds text. */
export function isEmptyForm(form: WillForm): boolean {
  const { faithDeclaration, debts, burialWishes, bequests, witnesses } = form;
  const texts = { faithDeclaration, debts, burialWishes };
  return [texts, ...bequests, ...witnesses].every(isBlankRow);
}
