import type { ErrorEvent } from '@sentry/react-native';

const REDACTED = '[redacted]';

const SENSITIVE_PATTERNS = [
  // JSON body, possibly truncated
  /[{[]\s*["{][\s\S]*/g,
  // Query string
  /\?[^\s=]+=\S*/g,
  // E-mail address, plain or percent-encoded
  /[^\s"'<>(/@]{1,64}(?:@|%40)[^\s"'<>)/@]+/g,
  // Bearer credential, or any string as long as a token
  /\bBearer\s+\S+|[\w+=-]{32,}/gi,
  // Coordinate
  /-?\b\d{1,3}\.\d{2,}\b/g,
];

/** The contexts that the SDK fills with hardware and version information. */
const ALLOWED_CONTEXTS = ['app', 'device', 'os', 'react_native_context'];

function redactText(text: string | undefined): string | undefined {
  if (text === undefined) return undefined;
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REDACTED),
    text,
  );
}

/**
 * Copies only the fields that identify a fault, so that `user`, `request`,
 * `extra`, `breadcrumbs` and any field added by a later SDK are dropped.
 */
export function scrubErrorEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    message: redactText(event.message),
    contexts: Object.fromEntries(
      Object.entries(event.contexts ?? {}).filter(([name]) =>
        ALLOWED_CONTEXTS.includes(name),
      ),
    ),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
