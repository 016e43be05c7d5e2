import { openPushSocket } from './openPushSocket';

async function openSocket() {
  const sockets = [];
  const options = {
    createSocket() {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
    getDeviceToken: async () => 'device-token',
    onFrame: jest.fn(),
    onUnauthorized: jest.fn(),
    onError: jest.fn(),
  };
  const close = openPushSocket(options);
  await jest.advanceTimersByTimeAsync(0);
  return { sockets, options, close };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('authenticates in its first frame', async () => {
  const { sockets } = await openSocket();

  sockets[0].onopen();

  expect(JSON.parse(sockets[0].send.mock.calls[0][0])).toEqual({
    type: 'authenticate',
    deviceToken: 'device-token',
    protocolVersion: 2,
  });
});

it('reconnects between 1 and 2 seconds after a close', async () => {
  const { sockets } = await openSocket();

  sockets[0].onclose({ code: 1006 });

  await jest.advanceTimersByTimeAsync(999);
  expect(sockets).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1_001);
  expect(sockets).toHaveLength(2);
});

it('replaces a socket that receives no heartbeat', async () => {
  const { sockets } = await openSocket();

  await jest.advanceTimersByTimeAsync(62_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a socket that receives heartbeats', async () => {
  const { sockets } = await openSocket();

  await jest.advanceTimersByTimeAsync(50_000);
  sockets[0].onmessage({ data: '{"type":"heartbeat"}' });
  await jest.advanceTimersByTimeAsync(50_000);

  expect(sockets).toHaveLength(1);
});

it('signals a refused token', async () => {
  const { sockets, options } = await openSocket();

  sockets[0].onclose({ code: 4401 });

  expect(options.onUnauthorized).toHaveBeenCalled();
});

it('does not reconnect once it is closed', async () => {
  const { sockets, close } = await openSocket();
  sockets[0].onclose({ code: 1006 });

  close();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets).toHaveLength(1);
});
