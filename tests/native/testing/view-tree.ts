import { listNoOpMethods, type Runtime } from './runtime';

export const WINDOW = { width: 360, height: 740, scale: 2, fontScale: 1 };
// No layout is computed: a view that flexes or scrolls fills the window, and any other is one row.
const ROW_HEIGHT = 80;
const TEXT_VIEW_NAMES = ['RCTText', 'RCTVirtualText'];

/** The event that each of these native views sends by itself once it is mounted. */
const READY_EVENTS = {
  ViewManagerAdapter_ExpoCamera: 'topCameraReady',
  RNMapsMapView: 'topMapReady',
  RCTModalHostView: 'topShow',
};

export interface NativeView {
  tag: number;
  viewName: string;
  props: Record<string, never>;
  children: NativeView[];
  /** React's handle of the view, to which its events are addressed. */
  fiber: never;
}

export const listDescendants = (views: NativeView[]): NativeView[] =>
  views.flatMap((view) => [view, ...listDescendants(view.children)]);

function measureView({ props, viewName }: NativeView) {
  const fillsWindow = props?.flex > 0 || viewName === 'RCTScrollView';
  return { x: 0, y: 0, width: WINDOW.width, height: fillsWindow ? WINDOW.height : ROW_HEIGHT };
}

/** The native half of Fabric, which holds the tree that React commits. */
export function createViewTree(runtime: Runtime) {
  const mountedTags = new Set<number>();
  let rootViews: NativeView[] = [];
  let focusedView: NativeView | undefined;
  let handleEvent;

  const dispatchEvent = (view: NativeView, eventName: string, payload = {}) =>
    runtime.invokeCallback(() =>
      handleEvent(view.fiber, eventName, { target: view.tag, ...payload }),
    );

  function setFocusedView(view: NativeView | undefined) {
    if (view?.tag === focusedView?.tag) return;
    if (focusedView) setImmediate(dispatchEvent, focusedView, 'topBlur');
    focusedView = view;
    if (view) setImmediate(dispatchEvent, view, 'topFocus');
  }

  function mountViews(views: NativeView[], parentViewName: string) {
    for (const view of views) {
      mountViews(view.children, view.viewName);
      if (mountedTags.has(view.tag)) continue;
      mountedTags.add(view.tag);
      const { viewName, props } = view;
      if (viewName === 'RCTRawText' && !TEXT_VIEW_NAMES.includes(parentViewName)) {
        runtime.phone.recordFault(
          `Raw text outside <Text>: text=${JSON.stringify(props.text)}, parent=${parentViewName}`,
        );
      }
      if (props.onLayout)
        setImmediate(dispatchEvent, view, 'topLayout', { layout: measureView(view) });
      if (props.autoFocus) setFocusedView(view);
      if (viewName in READY_EVENTS) setImmediate(dispatchEvent, view, READY_EVENTS[viewName]);
    }
  }

  const mergeProps = (view: NativeView, props) => ({ ...view, props: { ...view.props, ...props } });
  const findViewByTag = (viewTag?: number) =>
    listDescendants(rootViews).find(({ tag }) => tag === viewTag);
  const listFrameValues = (view: NativeView) => Object.values(measureView(view));
  const uiManager = runtime.createNativeModule('FabricUIManager', {
    createNode: (tag, viewName, _rootTag, props, fiber) => ({
      tag,
      viewName,
      props: { ...props },
      children: [],
      fiber,
    }),
    cloneNodeWithNewProps: mergeProps,
    cloneNodeWithNewChildren: (view) => ({ ...view, children: [] }),
    cloneNodeWithNewChildrenAndProps: (view, props) => ({
      ...mergeProps(view, props),
      children: [],
    }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views, child) => views.push(child),
    completeRoot(_rootTag, views) {
      rootViews = views;
      mountViews(views, 'RootView');
    },
    findShadowNodeByTag_DEPRECATED: findViewByTag,
    registerEventHandler: (handler) => (handleEvent = handler),
    dispatchCommand(view, commandName) {
      if (commandName === 'focus') setFocusedView(view);
      if (commandName === 'blur' && view.tag === focusedView?.tag) setFocusedView(undefined);
    },
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
    ...listNoOpMethods('setIsJSResponder', 'sendAccessibilityEvent'),
  });

  return {
    uiManager,
    domModule: {
      linkRootNode: () => ({}),
      ...listNoOpMethods('setNativeProps'),
      getChildNodes: () => [],
      getBoundingClientRect: listFrameValues,
      measure: (view, callback) => callback(...listFrameValues(view), 0, 0),
      measureInWindow: (view, callback) => callback(...listFrameValues(view)),
      measureLayout: (view, _ancestor, _onFailure, callback) => callback(...listFrameValues(view)),
    },
    dispatchEvent,
    getRootViews: () => rootViews,
    getFocusedView: () => findViewByTag(focusedView?.tag),
  };
}
export type ViewTree = ReturnType<typeof createViewTree>;
