import { parseTypedDate } from './typedDate';

it.each([
  '05/03/2026',
  '5/3/2026',
  '05.03.2026',
  ' 5 3 2026 ',
  '05032026',
  '٠٥/٠٣/٢٠٢٦',
])('reads %j', (text) => {
  expect(parseTypedDate(text)).toBe('2026-03-05');
});

it.each(['29/02/2026', '31/04/2026', '03/25/2026', '5/3/26', 'hier', ''])(
  'refuses %j',
  (text) => {
    expect(parseTypedDate(text)).toBeNull();
  },
);
