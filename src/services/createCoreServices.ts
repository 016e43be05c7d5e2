import type { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import { t } from '../i18n';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import {
  createConnectionStore,
  type ConnectionStore,
} from '../store/connectionStore';
import type { StoreContext } from '../store/createPersistedStore';
import {
  createToastStore,
  showToast,
  type ToastStore,
} from '../store/toastStore';
import { hasStatus, isRetryableError } from './api/ApiError';
import { createApiClient, type ApiClient } from './api/createApiClient';
import { createLifecycle, type Lifecycle } from './createLifecycle';
import {
  createContentSync,
  type ContentSync,
} from './queries/createContentSync';
import { createQueryClient } from './queries/createQueryClient';
import { createQueryStorage } from './queries/createQueryStorage';

export interface CoreConfig {
  apiUrl: string;
  /** Replaces axios's network transport. */
  httpAdapter?: AxiosAdapter;
}

/** What the service of every area is built from. */
export interface CoreServices {
  adapters: PlatformAdapters;
  api: ApiClient;
  queryClient: QueryClient;
  content: ContentSync;
  lifecycle: Lifecycle;
  storeContext: StoreContext;
  connectionStore: ConnectionStore;
  toastStore: ToastStore;
  /** Resolves once every persisted store has loaded or has failed to. */
  waitUntilLoaded: () => Promise<unknown>;
  /** Reports an error of background work, unless it only means that the server is unavailable or the session has expired. */
  reportError: (error: unknown) => void;
}

export function createCoreServices(
  adapters: PlatformAdapters,
  config: CoreConfig,
): CoreServices {
  const connectionStore = createConnectionStore();
  const toastStore = createToastStore();
  const loadingPromises: Promise<void>[] = [];

  function waitUntilLoaded(): Promise<unknown> {
    return Promise.all(loadingPromises);
  }

  function reportError(error: unknown): void {
    if (isRetryableError(error) || hasStatus(error, 401)) return;
    adapters.errorReporter.report(error);
  }

  const storeContext: StoreContext = {
    storage: adapters.storage,
    trackLoading: (loaded) =>
      void loadingPromises.push(loaded.catch(reportError)),
    onReadError: reportError,
    onWriteError(error) {
      reportError(error);
      showToast(toastStore, t('common.errors.saveFailed'));
    },
  };

  const api = createApiClient(config.apiUrl, config.httpAdapter);
  const storage = createQueryStorage(adapters.storage, reportError);
  const queryClient = createQueryClient(storage, reportError);

  return {
    adapters,
    api,
    queryClient,
    content: createContentSync({ api, queryClient, storage, reportError }),
    lifecycle: createLifecycle({
      adapters,
      connectionStore,
      waitUntilLoaded,
      reportError,
    }),
    storeContext,
    connectionStore,
    toastStore,
    waitUntilLoaded,
    reportError,
  };
}
