import { readFileSync } from 'node:fs';
import { createContext, runInContext, Script } from 'node:vm';
import { createCoreModules } from './coreModules';
import { createFakeRenderer, type FakeRenderer } from './createFakeRenderer';
import { createDeviceModules } from './deviceModules';
import type { FakeModules, NativeContext, NativeState } from './nativeContext';
import { createStorageModules } from './storageModules';

export interface NativeCall {
  /** `module.method`. */
  name: string;
  args: unknown[];
}

/** A release bundle that runs in its own realm, on fake native modules. */
export interface NativeProcess {
  renderer: FakeRenderer;
  calls: NativeCall[];
  /** Exceptions, and the lines of `console.error`. */
  errors: string[];
  emitEvent: NativeContext['emitEvent'];
  /** Mounts the interface. Android also runs the bundle without it. */
  startInterface(): void;
  startHeadlessTask(name: string, data: object): void;
  stop(): void;
}

interface AppRegistry {
  runApplication(name: string, parameters: object): void;
  startHeadlessTask(taskId: number, name: string, data: object): void;
}

const ERROR_LOG_LEVEL = 3;

/** Optional modules, whose absence the bundle handles. */
const ABSENT_MODULES = new Set([
  'NativePerformanceCxx',
  'NativeIdleCallbacksCxx',
  'RNSentry',
  'UIManager',
]);

const REMOVE_APIS_THAT_HERMES_LACKS = `
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Intl.PluralRules;
  delete Intl.RelativeTimeFormat;`;

/** The app's clock starts here at each launch, so that no test depends on the real date. */
export const LAUNCH_TIME_MS = Date.parse('2027-01-11T01:51:00Z');

const SET_CLOCK = `{
  const offsetMs = ${LAUNCH_TIME_MS} - Date.now();
  Date = class extends Date {
    static now() { return super.now() + offsetMs; }
    constructor(...values) { super(...(values.length > 0 ? values : [Date.now()])); }
  };
}`;

export function compileBundle(filePath: string): Script {
  return new Script(readFileSync(filePath, 'utf8'), { filename: filePath });
}

function createRecordingModule(
  moduleName: string,
  members: object,
  calls: NativeCall[],
): object {
  return new Proxy(members, {
    get(target, key) {
      const member: unknown = Reflect.get(target, key);
      if (member !== undefined && typeof member !== 'function') return member;
      if (typeof key === 'symbol' || key === 'then' || key.startsWith('__'))
        return undefined;
      // A constant that the fake does not set stands for itself.
      if (/^[A-Z]/.test(key)) return key;
      return (...args: unknown[]) => {
        calls.push({ name: `${moduleName}.${key}`, args });
        if (member) return member(...args);
        return key === 'getConstants' ? target : Promise.resolve();
      };
    },
  });
}

function createTimers(): { globals: object; cancelAll(): void } {
  const timers = new Set<NodeJS.Timeout>();
  let isCancelled = false;

  function trackTimer(timer: NodeJS.Timeout): number {
    if (isCancelled) clearTimeout(timer);
    timers.add(timer);
    return Number(timer);
  }

  return {
    globals: {
      setTimeout: (run: () => void, delayMs = 0) =>
        trackTimer(setTimeout(run, delayMs)),
      setInterval: (run: () => void, delayMs = 0) =>
        trackTimer(setInterval(run, delayMs)),
      requestAnimationFrame: (run: (timeMs: number) => void) =>
        trackTimer(setTimeout(() => run(performance.now()), 16)),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    },
    cancelAll() {
      isCancelled = true;
      timers.forEach(clearTimeout);
    },
  };
}

export function launchBundle(
  bundle: Script,
  platform: NativeContext['platform'],
  state: NativeState,
): NativeProcess {
  const calls: NativeCall[] = [];
  const errors: string[] = [];
  const renderer = createFakeRenderer();
  const timers = createTimers();
  const context: NativeContext = {
    platform,
    state,
    emitEvent: (name, payload) =>
      realm.__rctDeviceEventEmitter.emit(name, payload),
    reportError: (message) => errors.push(message),
  };
  const fakeModules: FakeModules = {
    ...createCoreModules(context),
    ...createStorageModules(context),
    ...createDeviceModules(context),
    NativeDOMCxx: renderer.dom,
  };

  function getModule(name: string): object | null {
    if (ABSENT_MODULES.has(name)) return null;
    return createRecordingModule(name, fakeModules[name] ?? {}, calls);
  }

  const realm = createContext({
    ...timers.globals,
    // Hermes provides these three.
    atob,
    btoa,
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException(error: Error) {
      errors.push(String(error.stack));
      return true;
    },
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LOG_LEVEL) errors.push(message);
    },
    nativePerformanceNow: () => performance.now(),
    nativeFabricUIManager: renderer.uiManager,
    nativeModuleProxy: new Proxy(
      {},
      { get: (_target, name: string) => getModule(name) },
    ),
    __nativeComponentRegistry__hasComponent: () => true,
  });
  runInContext(REMOVE_APIS_THAT_HERMES_LACKS + SET_CLOCK, realm);
  bundle.runInContext(realm);
  const appRegistry = realm.RN$AppRegistry as AppRegistry;

  return {
    renderer,
    calls,
    errors,
    emitEvent: context.emitEvent,
    startInterface: () =>
      appRegistry.runApplication('Oulfa', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      }),
    startHeadlessTask: (name, data) =>
      appRegistry.startHeadlessTask(1, name, data),
    stop: timers.cancelAll,
  };
}
