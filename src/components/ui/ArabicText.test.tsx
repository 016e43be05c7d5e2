import { render, screen } from '@testing-library/react-native';
import { ArabicText } from './ArabicText';

it.each([
  ['quran', 12],
  ['arabic', 6],
])(
  'pads %s text of 30 points by %i points, for its marks',
  (script, padding) => {
    render(
      <ArabicText script={script} size={30} allowFontScaling={false}>
        نُورٌ
      </ArabicText>,
    );

    expect(screen.getByText('نُورٌ')).toHaveStyle({ padding });
  },
);
