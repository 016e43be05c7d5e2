import { scrubErrorEvent } from './scrubErrorEvent';

function scrubExceptionValue(value: string) {
  const event = scrubErrorEvent({
    type: undefined,
    exception: { values: [{ type: 'Error', value }] },
  });
  return event.exception?.values?.[0]?.value;
}

describe('scrubErrorEvent', () => {
  it.each([
    ['an e-mail address', 'No user a.b+c@example.org', 'No user [redacted]'],
    [
      'an encoded e-mail address',
      '/users/a%40example.org',
      '/users/[redacted]',
    ],
    ['coordinates', 'At 48.8566,-2.35', 'At [redacted],[redacted]'],
    ['a bearer credential', 'Bearer abc.def refused', '[redacted] refused'],
    ['a bare token', `Token ${'aB3_-'.repeat(9)}`, 'Token [redacted]'],
    [
      'a query string',
      'GET /news?q=zakat failed',
      'GET /news[redacted] failed',
    ],
    ['a JSON body', 'Rejected {"text":"private"}', 'Rejected [redacted]'],
    ['a truncated JSON body', 'Rejected [{"text":"pri', 'Rejected [redacted]'],
  ])('redacts %s in an exception', (_name, value, expected) => {
    expect(scrubExceptionValue(value)).toBe(expected);
  });

  it('keeps an exception message without personal data', () => {
    const value = 'durationSec must be positive, received -3';

    expect(scrubExceptionValue(value)).toBe(value);
  });

  it('redacts the message of an event', () => {
    const event = scrubErrorEvent({
      type: undefined,
      message: 'Unknown a@example.org',
    });

    expect(event.message).toBe('Unknown [redacted]');
  });

  it('drops the user, request, extra data, breadcrumbs and custom contexts', () => {
    const event = scrubErrorEvent({
      type: undefined,
      user: { email: 'a@example.org' },
      request: { data: 'body', headers: { Authorization: 'secret' } },
      extra: { latitude: 48.8566 },
      breadcrumbs: [{ data: { url: '/news?q=zakat' } }],
      contexts: { AxiosError: { data: 'body' } },
    });

    expect(event).toEqual({ contexts: {} });
  });

  it('keeps the release, system and stack trace', () => {
    const stacktrace = { frames: [{ function: 'render', lineno: 1 }] };
    const event = {
      type: undefined,
      release: 'org.oulfa.app@1.0.0+1',
      contexts: { os: { name: 'Android', version: '16' } },
      exception: { values: [{ type: 'TypeError', stacktrace }] },
    };

    expect(scrubErrorEvent(event)).toEqual(event);
  });
});
