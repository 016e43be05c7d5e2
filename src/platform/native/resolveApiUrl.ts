/** The development server, reached from Android through `adb reverse tcp:3000 tcp:3000`. */
const DEBUG_API_URL = 'http://localhost:3000';

/** Validates OULFA_API_URL and returns it without a trailing slash. */
export function resolveApiUrl(
  configuredUrl: string | undefined,
  { isDebug }: { isDebug: boolean },
): string {
  const url = configuredUrl?.trim() || (isDebug ? DEBUG_API_URL : '');
  const pattern = isDebug ? /^https?:\/\/[^\s/]\S*$/ : /^https:\/\/[^\s/]\S*$/;
  if (!pattern.test(url)) {
    const schemes = isDebug ? 'http or https' : 'https';
    throw new Error(
      `OULFA_API_URL must be an ${schemes} URL, received '${url}'`,
    );
  }
  return url.replace(/\/+$/, '');
}
