import { createWill } from '../../../dev/testing/wills';
import { MAX_TEXT_LENGTH, validateWillForm } from './validateWillForm';
import { toWillContent, toWillForm } from './willForm';

const TODAY = '2027-01-11';
const form = toWillForm(createWill());

function validateShares(shares) {
  const bequests = shares.map((share) => ({ beneficiary: 'Un puits', share }));
  return validateWillForm({ ...form, bequests }, 'draft', TODAY);
}

function replaceSecondWitness(witness) {
  return { ...form, witnesses: [form.witnesses[0], witness] };
}

it.each([[['33,33']], [['33.33']], [['20 %']], [['15', '17,2', '1,13']]])(
  'accepts the shares %j',
  (shares) => {
    expect(validateShares(shares)).toEqual({});
  },
);

it.each([
  [['20', '15'], { bequests: 'totalAboveThird' }],
  [['33,34'], { bequests: 'totalAboveThird' }],
  [['30', '-5'], { 'bequests.1.share': 'shareNotPositive' }],
  [['1e1'], { 'bequests.0.share': 'shareNotNumeric' }],
])('refuses the shares %j', (shares, expected) => {
  expect(validateShares(shares)).toEqual(expected);
});

it('refuses a share without a beneficiary', () => {
  const bequests = [{ beneficiary: ' ', share: '5' }];

  expect(validateWillForm({ ...form, bequests }, 'draft', TODAY)).toEqual({
    'bequests.0.beneficiary': 'beneficiaryMissing',
  });
});

it('drops a blank bequest row', () => {
  const bequests = [{ beneficiary: '', share: ' ' }];

  expect(toWillContent({ ...form, bequests }).bequests).toEqual([]);
});

it('refuses a text above the maximum length', () => {
  const debts = 'a'.repeat(MAX_TEXT_LENGTH + 1);

  expect(validateWillForm({ ...form, debts }, 'draft', TODAY)).toEqual({
    debts: 'textTooLong',
  });
});

it('accepts a draft with a missing witness', () => {
  const draft = replaceSecondWitness({ name: '', date: '' });

  expect(validateWillForm(draft, 'draft', TODAY)).toEqual({});
});

it('accepts a lock with two distinct, named and dated witnesses', () => {
  expect(validateWillForm(form, 'locked', TODAY)).toEqual({});
});

it.each([
  [' ', '14/03/2026', { 'witnesses.1.name': 'witnessNameMissing' }],
  ['Youssef', '', { 'witnesses.1.date': 'witnessDateMissing' }],
  ['Youssef', '31/02/2026', { 'witnesses.1.date': 'dateInvalid' }],
  [' KARÎM  haddad', '14/03/2026', { 'witnesses.1.name': 'witnessRepeated' }],
  ['amina benali', '14/03/2026', { 'witnesses.1.name': 'witnessIsTestator' }],
  ['Youssef', '14/03/1027', { 'witnesses.1.date': 'dateTooEarly' }],
  ['Youssef', '14/03/2207', { 'witnesses.1.date': 'dateInFuture' }],
])('refuses a lock with the witness %j dated %j', (name, date, expected) => {
  const errors = validateWillForm(
    replaceSecondWitness({ name, date }),
    'locked',
    TODAY,
  );

  expect(errors).toEqual(expected);
});

it('accepts as witnesses two people whose names are in opposite order', () => {
  const witnesses = ['Mohamed Ali', 'Ali Mohamed'].map((name) => ({
    name,
    date: '11/01/2027',
  }));

  expect(validateWillForm({ ...form, witnesses }, 'locked', TODAY)).toEqual({});
});

it('refuses a lock without the name of the testator', () => {
  expect(
    validateWillForm({ ...form, testatorName: ' ' }, 'locked', TODAY),
  ).toEqual({
    'testator.name': 'testatorNameMissing',
  });
});
