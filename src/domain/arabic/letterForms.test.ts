import { getLetterForms } from './letterForms';

it('joins a regular letter on both sides', () => {
  expect(getLetterForms('ب')).toEqual({
    isolated: 'ب',
    initial: 'بـ',
    medial: 'ـبـ',
    final: 'ـب',
  });
});

it.each(['ا', 'د', 'ذ', 'ر', 'ز', 'و'])(
  'never joins %s to the next letter',
  (letter) => {
    expect(getLetterForms(letter)).toEqual({
      isolated: letter,
      initial: letter,
      medial: `ـ${letter}`,
      final: `ـ${letter}`,
    });
  },
);
