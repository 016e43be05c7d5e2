import { normalizeSearchText } from '../text/normalizeSearchText';
import type { IsoDate } from '../time/isoDate';
import {
  MAX_TOTAL_BASIS_POINTS,
  parseShare,
  sumShares,
  type ShareError,
} from './bequestShare';
import { parseTypedDate } from '../time/typedDate';
import type { WillSection, WillStatus } from './will';
import { isBlankRow, type WillForm } from './willForm';

/** About twelve printed pages for each section. */
export const MAX_TEXT_LENGTH = 40_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_BEQUEST_COUNT = 50;

/** An earlier year is a typing error. */
const EARLIEST_DATE = '1970-01-01';

export type WillErrorCode =
  | ShareError
  | 'totalAboveThird'
  | 'beneficiaryMissing'
  | 'nameTooLong'
  | 'textTooLong'
  | 'dateInvalid'
  | 'dateTooEarly'
  | 'dateInFuture'
  | 'testatorNameMissing'
  | 'witnessIsTestator'
  | 'witnessNameMissing'
  | 'witnessDateMissing'
  | 'witnessRepeated';

/** By path, in the form's order. A path starts with its section: `debts`, `bequests.0.share`. */
export type WillErrors = Record<string, WillErrorCode | undefined>;

function checkName(name: string): WillErrorCode | undefined {
  return name.trim().length > MAX_NAME_LENGTH ? 'nameTooLong' : undefined;
}

function checkText(text: string): WillErrorCode | undefined {
  return text.trim().length > MAX_TEXT_LENGTH ? 'textTooLong' : undefined;
}

function checkBequests(bequests: WillForm['bequests']): WillErrors {
  const errors: WillErrors = {};
  bequests.forEach((row, index) => {
    if (isBlankRow(row)) return;
    const share = parseShare(row.share);
    errors[`bequests.${index}.beneficiary`] = row.beneficiary.trim()
      ? checkName(row.beneficiary)
      : 'beneficiaryMissing';
    if (typeof share === 'string') errors[`bequests.${index}.share`] = share;
  });
  if (sumShares(bequests) > MAX_TOTAL_BASIS_POINTS) {
    errors.bequests = 'totalAboveThird';
  }
  return errors;
}

/** Ignores case, accents and punctuation. The order counts: Mohamed Ali is not Ali Mohamed. */
function isSameName(name: string, otherName: string): boolean {
  return normalizeSearchText(name) === normalizeSearchText(otherName);
}

function checkWitnessName(
  form: WillForm,
  name: string,
  index: number,
): WillErrorCode | undefined {
  if (normalizeSearchText(name) === '') return 'witnessNameMissing';
  if (isSameName(name, form.testatorName)) return 'witnessIsTestator';
  const previous = form.witnesses.slice(0, index);
  return previous.some((witness) => isSameName(name, witness.name))
    ? 'witnessRepeated'
    : undefined;
}

function checkWitnessDate(
  date: IsoDate | null,
  today: IsoDate,
): WillErrorCode | undefined {
  if (!date) return 'witnessDateMissing';
  if (date < EARLIEST_DATE) return 'dateTooEarly';
  return date > today ? 'dateInFuture' : undefined;
}

function checkWitnesses(
  form: WillForm,
  status: WillStatus,
  today: IsoDate,
): WillErrors {
  const errors: WillErrors = {};
  form.witnesses.forEach(({ name, date: dateText }, index) => {
    const namePath = `witnesses.${index}.name`;
    const datePath = `witnesses.${index}.date`;
    const date = parseTypedDate(dateText);
    errors[namePath] = checkName(name);
    errors[datePath] = dateText.trim() && !date ? 'dateInvalid' : undefined;
    if (status === 'draft') return;
    errors[namePath] ??= checkWitnessName(form, name, index);
    errors[datePath] ??= checkWitnessDate(date, today);
  });
  return errors;
}

/** Returns what prevents saving `form` with `status`. */
export function validateWillForm(
  form: WillForm,
  status: WillStatus,
  today: IsoDate,
): WillErrors {
  const isNameMissing =
    status === 'locked' && normalizeSearchText(form.testatorName) === '';
  const errors: WillErrors = {
    'testator.name': isNameMissing
      ? 'testatorNameMissing'
      : checkName(form.testatorName),
    'testator.place': checkName(form.place),
    faithDeclaration: checkText(form.faithDeclaration),
    debts: checkText(form.debts),
    ...checkBequests(form.bequests),
    burialWishes: checkText(form.burialWishes),
    ...checkWitnesses(form, status, today),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, code]) => code));
}

export function listInvalidSections(errors: WillErrors): WillSection[] {
  return Object.keys(errors).map((path) => path.split('.')[0] as WillSection);
}
