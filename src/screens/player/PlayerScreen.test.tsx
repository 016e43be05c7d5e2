import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  createLessonHandlers,
  createSeries,
  createTrack,
} from '../../../dev/testing/factories/lessons';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

const tracks = [createTrack('first'), createTrack('second')];

function renderPlaying(screenName, queue = tracks) {
  return renderApp({
    screen: screenName,
    arrange: ({ services }) => services.player.playQueue(queue),
  });
}

async function swipeMiniPlayer(translation) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('mini-player-swipe'), [
      {},
      translation,
    ]);
    await jest.advanceTimersByTimeAsync(500);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('mini-player', () => {
  it('opens the full player on a swipe up', async () => {
    await renderPlaying('More');

    await swipeMiniPlayer({ translationX: 0, translationY: -80 });

    expect(
      screen.getByRole('heading', { name: 'Titre first' }),
    ).toBeOnTheScreen();
  });

  it('stops and closes on a sideways swipe', async () => {
    const { adapters } = await renderPlaying('More');

    await swipeMiniPlayer({ translationX: 200 });

    expect(screen.queryByLabelText('Lecture en cours')).toBeNull();
    expect(adapters.audioPlayer.source).toBeNull();
  });

  it('is not shown for a single letter', async () => {
    const { adapters } = await renderPlaying('More', [
      createTrack('alif', { kind: 'letter' }),
    ]);

    expect(adapters.audioPlayer.isPlaying).toBe(true);
    expect(screen.queryByLabelText('Lecture en cours')).toBeNull();
  });
});

describe('full player', () => {
  it('seeks where the slider is released', async () => {
    const { adapters } = await renderPlaying('Player');

    await act(async () =>
      fireEvent(
        screen.getByTestId('seek-slider', { includeHiddenElements: true }),
        'slidingComplete',
        900,
      ),
    );

    expect(adapters.audioPlayer.source.positionSec).toBe(900);
  });

  it('seeks when a screen reader adjusts the slider', async () => {
    const { adapters } = await renderPlaying('Player');

    await act(async () =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );

    expect(adapters.audioPlayer.source.positionSec).toBe(30);
  });

  it('changes the speed of the playing track', async () => {
    const { adapters } = await renderPlaying('Player');
    await pressButton(/^Vitesse de lecture/);

    await userEvent.press(screen.getByRole('radio', { name: '1,25×' }));

    expect(adapters.audioPlayer.source.rate).toBe(1.25);
  });

  it('plays an episode chosen in the list', async () => {
    const { adapters } = await renderPlaying('Player');
    await pressButton('À suivre');

    await pressButton(/^Titre second/);

    expect(adapters.audioPlayer.source.title).toBe('Titre second');
  });

  it.each([
    /^Monter\s: Titre third/,
    /^Descendre\s: Titre second/,
    /^Retirer.*Titre second/,
  ])('changes the next episode with %s', async (label) => {
    const { adapters } = await renderPlaying('Player', [
      ...tracks,
      createTrack('third'),
    ]);
    await pressButton('À suivre');
    await pressButton('Réorganiser');
    await pressButton(label);

    await act(async () => adapters.audioPlayer.emit({ type: 'ended' }));

    expect(adapters.audioPlayer.source.title).toBe('Titre third');
  });

  it('says why playback stopped before an episode that is not downloaded', async () => {
    const { adapters, device } = await renderPlaying('Player');

    await act(async () => {
      adapters.audioPlayer.emit({
        type: 'progress',
        positionSec: 1800,
        durationSec: 1800,
      });
      device.setState({ isOnline: false });
      adapters.audioPlayer.emit({ type: 'ended' });
    });

    expect(screen.getByText(/n’est pas téléchargé/)).toBeOnTheScreen();
  });

  it('closes at the end of the queue', async () => {
    const { adapters } = await renderPlaying('Player', [tracks[0]]);

    await act(async () => adapters.audioPlayer.emit({ type: 'ended' }));

    expect(screen.getByRole('tab', { name: 'Accueil' })).toBeOnTheScreen();
  });
});

/** A host element gets a new props object whenever its parent component renders. */
function getHostProps() {
  return new Map(
    screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').map(
      (node) => [node, node.props],
    ),
  );
}

it('renders only the progress controls on a position tick', async () => {
  const { adapters } = await renderApp({
    screen: 'LessonSeries',
    params: { id: 'prayer' },
    handlers: createLessonHandlers(createSeries()),
  });
  await pressButton('Commencer la série');
  await pressButton(/^1\. Leçon 1.*en lecture$/);
  const propsBefore = getHostProps();

  act(() =>
    adapters.audioPlayer.emit({
      type: 'progress',
      positionSec: 2,
      durationSec: 1800,
    }),
  );

  const renderedLabels = [...getHostProps()]
    .filter(([node, props]) => propsBefore.get(node) !== props)
    .map(([node, props]) =>
      node.type === 'Text' ? props.children : props['aria-label'],
    )
    .filter(Boolean);
  expect(renderedLabels).toEqual([
    'Progression',
    'Position de lecture',
    '0:02',
    '−29:58',
  ]);
});
