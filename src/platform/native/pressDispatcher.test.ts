import { createPressDispatcher } from './pressDispatcher';

describe('createPressDispatcher', () => {
  it('delivers a tap that is reported twice only once', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.subscribe(listener);

    dispatcher.dispatch('a', 'oulfa://news/1');
    dispatcher.dispatch('a', 'oulfa://news/1');

    expect(listener.mock.calls).toEqual([['oulfa://news/1']]);
  });

  it('delivers taps on two notifications with the same link', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.subscribe(listener);

    dispatcher.dispatch('a', 'oulfa://prayer');
    dispatcher.dispatch('b', 'oulfa://prayer');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('holds a tap until a listener subscribes', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    dispatcher.dispatch('a', 'oulfa://news/1');

    dispatcher.subscribe(listener);

    expect(listener.mock.calls).toEqual([['oulfa://news/1']]);
  });

  it('does not replay a held tap to a later listener', () => {
    const dispatcher = createPressDispatcher();
    const laterListener = jest.fn();
    dispatcher.dispatch('a', 'oulfa://news/1');
    dispatcher.subscribe(jest.fn());

    dispatcher.subscribe(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });

  it('stops calling a listener that has unsubscribed', () => {
    const dispatcher = createPressDispatcher();
    const listener = jest.fn();
    const unsubscribe = dispatcher.subscribe(listener);
    unsubscribe();

    dispatcher.dispatch('a', 'oulfa://news/1');

    expect(listener).not.toHaveBeenCalled();
  });
});
