import type { ProxyOptions } from 'vite';
import { API_PREFIX, OFFLINE_COOKIE } from './previewContract.ts';

/** Forwards the preview's API calls. Offline, it drops them, media and WebSockets included. */
export function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    [`${API_PREFIX}/`]: {
      target: apiUrl,
      ws: true,
      rewrite: (path) => path.slice(API_PREFIX.length),
      bypass(request) {
        if (!request.headers.cookie?.includes(`${OFFLINE_COOKIE}=1`)) return;
        request.socket.destroy();
        return false;
      },
    },
  };
}
