import { resolveApiUrl } from './resolveApiUrl';

describe('resolveApiUrl', () => {
  it.each([undefined, ''])(
    'defaults %p to the local server in a debug build',
    (url) => {
      expect(resolveApiUrl(url, { isDebug: true })).toBe(
        'http://localhost:3000',
      );
    },
  );

  it('removes surrounding spaces and a trailing slash', () => {
    expect(resolveApiUrl(' https://example.org/ ', { isDebug: false })).toBe(
      'https://example.org',
    );
  });

  it('rejects an address without a scheme in a debug build', () => {
    expect(() => resolveApiUrl('example.org', { isDebug: true })).toThrow(
      "OULFA_API_URL must be an http or https URL, received 'example.org'",
    );
  });

  it.each([undefined, '', 'http://example.org', 'https://'])(
    'rejects %p in a release build',
    (url) => {
      expect(() => resolveApiUrl(url, { isDebug: false })).toThrow(
        'OULFA_API_URL must be an https URL',
      );
    },
  );
});
