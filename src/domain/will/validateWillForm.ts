import { normalizeSearchText } from '../text/normalizeSearchText';
import {
  MAX_TOTAL_BASIS_POINTS,
  parseShare,
  sumShares,
  type ShareError,
} from './bequestShare';
import { parseTypedDate } from './typedDate';
import type { WillSection, WillStatus } from './will';
import { isBlankRow, type WillForm } from './willForm';

/** About twelve printed pages for each section. */
export const MAX_TEXT_LENGTH = 40_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_BEQUEST_COUNT = 50;

export type WillErrorCode =
  | ShareError
  | 'totalAboveThird'
  | 'beneficiaryMissing'
  | 'nameTooLong'
  | 'textTooLong'
  | 'dateInvalid'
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

function checkDate(text: string): WillErrorCode | undefined {
  return text.trim() && !parseTypedDate(text) ? 'dateInvalid' : undefined;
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

/** Ignores case, accents, punctuation and the order of given and family names. */
function getNameKey(name: string): string {
  return normalizeSearchText(name).split(' ').sort().join(' ');
}

function checkWitnesses(
  witnesses: WillForm['witnesses'],
  status: WillStatus,
): WillErrors {
  const errors: WillErrors = {};
  const nameKeys = witnesses.map(({ name }) => getNameKey(name));
  witnesses.forEach(({ name, date }, index) => {
    const namePath = `witnesses.${index}.name`;
    const datePath = `witnesses.${index}.date`;
    errors[namePath] = checkName(name);
    errors[datePath] = checkDate(date);
    if (status === 'draft') return;
    const nameKey = getNameKey(name);
    if (nameKey === '') errors[namePath] = 'witnessNameMissing';
    else if (nameKeys.indexOf(nameKey) < index) {
      errors[namePath] = 'witnessRepeated';
    }
    if (date.trim() === '') errors[datePath] = 'witnessDateMissing';
  });
  return errors;
}

/** Returns what prevents saving `form` with `status`. */
export function validateWillForm(
  form: WillForm,
  status: WillStatus,
): WillErrors {
  const errors: WillErrors = {
    'testator.name': checkName(form.testatorName),
    'testator.place': checkName(form.place),
    'testator.date': checkDate(form.date),
    faithDeclaration: checkText(form.faithDeclaration),
    debts: checkText(form.debts),
    ...checkBequests(form.bequests),
    burialWishes: checkText(form.burialWishes),
    ...checkWitnesses(form.witnesses, status),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, code]) => code));
}

export function listInvalidSections(errors: WillErrors): WillSection[] {
  return Object.keys(errors).map((path) => path.split('.')[0] as WillSection);
}
