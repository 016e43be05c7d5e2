import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { AfterFirstFrame, FirstFrameProvider } from './firstFrame';

let mountedNames;

beforeEach(() => {
  mountedNames = [];
});

function MountRecorder({ name }) {
  useLayoutEffect(() => void mountedNames.push(name), [name]);
  return null;
}

const deferredContent = (
  <AfterFirstFrame placeholder={<MountRecorder name="placeholder" />}>
    <MountRecorder name="content" />
  </AfterFirstFrame>
);

it('commits the placeholder, then the content', () => {
  render(<FirstFrameProvider>{deferredContent}</FirstFrameProvider>);

  expect(mountedNames).toEqual(['placeholder', 'content']);
});

it('does not delay content that mounts after the first frame', () => {
  const { rerender } = render(<FirstFrameProvider>{null}</FirstFrameProvider>);

  rerender(<FirstFrameProvider>{deferredContent}</FirstFrameProvider>);

  expect(mountedNames).toEqual(['content']);
});

it('does not delay content outside a screen', () => {
  render(deferredContent);

  expect(mountedNames).toEqual(['content']);
});
