import { renderHook } from '@testing-library/react-native';
import { useStableArray } from './useStableArray';

it('keeps the previous array when the elements are the same', () => {
  const initialProps = ['a', 'b'];
  const { result, rerender } = renderHook(useStableArray, { initialProps });

  rerender(['a', 'b']);

  expect(result.current).toBe(initialProps);
});

it.each([[['a']], [['b', 'a']], [['a', 'b', 'c']]])(
  'returns %j when it follows a and b',
  (items) => {
    const { result, rerender } = renderHook(useStableArray, {
      initialProps: ['a', 'b'],
    });

    rerender(items);

    expect(result.current).toBe(items);
  },
);
