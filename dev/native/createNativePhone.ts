import { setTimeout as delay } from 'node:timers/promises';
import { getViewText, type NativeView } from './createFakeRenderer';
import type { NativeProcess } from './launchBundle';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;
const TOUCH = { identifier: 0, pageX: 40, pageY: 40 };

/** A user's actions on a launched bundle. Each waits for what it needs, and throws on the app's first error. */
export interface NativePhone extends NativeProcess {
  waitUntil<Value>(
    description: string,
    getValue: () => Value | undefined | false,
  ): Promise<Value>;
  getScreenText(): string;
  waitForText(pattern: RegExp): Promise<void>;
  /** The arguments of each call of `module.method`, as plain objects of this realm. */
  listCalls(name: string): unknown[][];
  waitForCall(name: string): Promise<unknown[]>;
  /** Activates a control as a screen reader does, without a touch. */
  press(label: RegExp | string): Promise<void>;
  /** Touches a control, always at the same position. `timestampMs` is the touch's own time. */
  tap(label: RegExp | string, timestampMs: number): Promise<void>;
  typeText(label: RegExp, text: string): Promise<void>;
  openLink(path: string): void;
  pressBack(): void;
}

function hasLabel(view: NativeView, label: RegExp | string): boolean {
  const text = String(view.props.accessibilityLabel ?? getViewText(view));
  return typeof label === 'string' ? text === label : label.test(text);
}

export function createNativePhone(app: NativeProcess): NativePhone {
  const { renderer } = app;

  function getScreenText(): string {
    return renderer
      .listVisibleViews()
      .filter(({ viewName }) => viewName === 'RCTText')
      .map(getViewText)
      .join('\n');
  }

  async function waitUntil<Value>(
    description: string,
    getValue: () => Value | undefined | false,
  ): Promise<Value> {
    const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
    while (true) {
      if (app.errors.length > 0) throw new Error(app.errors[0]);
      const value = getValue();
      if (value) return value;
      if (performance.now() > deadlineMs) {
        throw new Error(
          `Timeout while waiting for ${description}. The screen shows:\n${getScreenText()}`,
        );
      }
      await delay(POLL_INTERVAL_MS);
    }
  }

  /** The last match, which is in the sheet when one is open. */
  function waitForView(
    label: RegExp | string,
    isCandidate: (view: NativeView) => unknown,
  ): Promise<NativeView> {
    return waitUntil(`a control labelled ${label}`, () =>
      renderer
        .listVisibleViews()
        .findLast((view) => isCandidate(view) && hasLabel(view, label)),
    );
  }

  function waitForControl(label: RegExp | string): Promise<NativeView> {
    return waitForView(label, ({ props }) => props.accessible && props.role);
  }

  function listCalls(name: string): unknown[][] {
    return app.calls
      .filter((call) => call.name === name)
      .map(({ args }) => JSON.parse(JSON.stringify(args)) as unknown[]);
  }

  return {
    ...app,
    waitUntil,
    getScreenText,
    listCalls,
    async waitForText(pattern) {
      await waitUntil(`the text ${pattern}`, () =>
        pattern.test(getScreenText()),
      );
    },
    waitForCall: (name) =>
      waitUntil(`a call of ${name}`, () => listCalls(name)[0]),
    async press(label) {
      renderer.sendEvent(await waitForControl(label), 'topClick');
    },
    async tap(label, timestampMs) {
      const view = await waitForControl(label);
      const touch = { ...TOUCH, timestamp: timestampMs };
      const payload = { ...touch, changedTouches: [touch] };
      renderer.sendEvent(view, 'topTouchStart', {
        ...payload,
        touches: [touch],
      });
      renderer.sendEvent(view, 'topTouchEnd', { ...payload, touches: [] });
    },
    async typeText(label, text) {
      const view = await waitForView(label, ({ viewName }) =>
        viewName.includes('TextInput'),
      );
      renderer.sendEvent(view, 'topChange', { text, eventCount: 1 });
    },
    openLink: (path) => app.emitEvent('url', { url: `oulfa://${path}` }),
    pressBack() {
      // Android gives the key to the topmost dialog instead of the activity.
      const dialog = renderer
        .listVisibleViews()
        .findLast(({ viewName }) => viewName.includes('ModalHostView'));
      if (dialog) renderer.sendEvent(dialog, 'topRequestClose');
      else app.emitEvent('hardwareBackPress');
    },
  };
}
