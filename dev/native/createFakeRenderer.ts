/** A stand-in for Fabric: it holds the committed view tree, and sends events to it. It lays nothing out. */

type Props = Record<string, unknown>;

export interface NativeView {
  viewName: string;
  props: Props;
  children: NativeView[];
  instanceHandle: unknown;
}

export interface FakeRenderer {
  /** The value of the global `nativeFabricUIManager`. */
  uiManager: object;
  /** The `NativeDOMCxx` module. */
  dom: object;
  /** The views in drawing order, without the screens that others cover. */
  listVisibleViews(): NativeView[];
  /** The `performance.now()` of the last change of the tree. */
  getLastCommitTime(): number;
  sendEvent(view: NativeView, name: string, payload?: object): void;
}

export const SCREEN_SIZE = { width: 390, height: 844 };
const ROW_HEIGHT = 80;
const DEFAULT_PRIORITY = 0;
const DISCRETE_PRIORITY = 1;

export function getViewText({ viewName, props, children }: NativeView): string {
  return viewName === 'RCTRawText'
    ? String(props.text)
    : children.map(getViewText).join('');
}

function listVisibleDescendants(view: NativeView): NativeView[] {
  const isInactiveTab =
    view.viewName === 'RNSScreen' && view.props.activityState === 0;
  if (isInactiveTab) return [];
  const children =
    view.viewName === 'RNSScreenStack'
      ? view.children.slice(-1)
      : view.children;
  return [view, ...children.flatMap(listVisibleDescendants)];
}

/** A list's row is positioned absolutely. Any other view fills the screen. */
function getViewSize({ props }: NativeView): [width: number, height: number] {
  return [
    SCREEN_SIZE.width,
    props.position === 'absolute' ? ROW_HEIGHT : SCREEN_SIZE.height,
  ];
}

export function createFakeRenderer(): FakeRenderer {
  let rootViews: NativeView[] = [];
  let lastCommitTime = 0;
  let eventPriority = DEFAULT_PRIORITY;
  let handleEvent: (
    instanceHandle: unknown,
    name: string,
    payload: object,
  ) => void;

  function cloneView(
    view: NativeView,
    props?: Props,
    children = [...view.children],
  ): NativeView {
    return { ...view, props: { ...view.props, ...props }, children };
  }

  const measurements = {
    measure: (view: NativeView, report: (...values: number[]) => void) =>
      report(0, 0, ...getViewSize(view), 0, 0),
    measureInWindow: (
      view: NativeView,
      report: (...values: number[]) => void,
    ) => report(0, 0, ...getViewSize(view)),
    measureLayout: (
      view: NativeView,
      _parent: unknown,
      _fail: unknown,
      report: (...values: number[]) => void,
    ) => report(0, 0, ...getViewSize(view)),
    getBoundingClientRect: (view: NativeView) => [0, 0, ...getViewSize(view)],
    setNativeProps() {},
  };

  return {
    uiManager: {
      ...measurements,
      createNode: (
        _tag: number,
        viewName: string,
        _rootTag: number,
        props: Props | null,
        instanceHandle: unknown,
      ): NativeView => ({
        viewName,
        props: props ?? {},
        children: [],
        instanceHandle,
      }),
      cloneNodeWithNewProps: (view: NativeView, props: Props) =>
        cloneView(view, props),
      cloneNodeWithNewChildren: (view: NativeView) => cloneView(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view: NativeView, props: Props) =>
        cloneView(view, props, []),
      appendChild: (parent: NativeView, child: NativeView) =>
        parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (views: NativeView[], view: NativeView) =>
        views.push(view),
      completeRoot(_rootTag: number, views: NativeView[]) {
        rootViews = views;
        lastCommitTime = performance.now();
      },
      registerEventHandler(handler: typeof handleEvent) {
        handleEvent = handler;
      },
      dispatchCommand() {},
      sendAccessibilityEvent() {},
      setIsJSResponder() {},
      findShadowNodeByTag_DEPRECATED: () => null,
      unstable_DefaultEventPriority: DEFAULT_PRIORITY,
      unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
      unstable_getCurrentEventPriority: () => eventPriority,
    },
    dom: {
      ...measurements,
      linkRootNode: () => ({}),
      isConnected: () => true,
      getParentNode: () => null,
    },
    getLastCommitTime: () => lastCommitTime,
    listVisibleViews: () => rootViews.flatMap(listVisibleDescendants),
    sendEvent(view, name, payload = {}) {
      eventPriority = DISCRETE_PRIORITY;
      handleEvent(view.instanceHandle, name, payload);
      eventPriority = DEFAULT_PRIORITY;
    },
  };
}
