import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

function createList(data) {
  return (
    <FlashList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

function getLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

it('ignores the layout event of a row that has left the data', async () => {
  render(createList(['first', 'second']));
  const reportLayout = getLayoutHandler('second');
  screen.rerender(createList(['first']));

  await act(async () =>
    reportLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }),
  );

  expect(screen.getByText('first')).toBeOnTheScreen();
});
