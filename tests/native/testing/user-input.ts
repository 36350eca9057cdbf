import { vi } from 'vitest';
import type { PhoneState } from './phone-state';
import { listDescendants, type NativeView, type ViewTree } from './view-tree';

export const WAIT_OPTIONS = { timeout: 60_000, interval: 50 };

/** A test id, an accessibility label, a text or the name of a native view. */
type Selector = string | RegExp;

const getText = (view: NativeView) =>
  listDescendants([view])
    .map(({ viewName, props }) => (viewName === 'RCTRawText' ? props.text : ''))
    .join('');

function matchesSelector(view: NativeView, selector: Selector) {
  const { testID, accessibilityLabel } = view.props;
  return [
    testID,
    accessibilityLabel,
    view.viewName,
    view.viewName === 'RCTText' && getText(view),
  ].some(
    (name) => name && (typeof selector === 'string' ? name === selector : selector.test(name)),
  );
}

/** Omits covered screens, inactive tabs and subtrees that fail `isIncluded`. */
function listVisibleViews(
  views: NativeView[],
  isIncluded: (view: NativeView) => boolean = () => true,
): NativeView[] {
  return views
    .filter(
      (view) => view.props.activityState !== 0 && view.props.display !== 'none' && isIncluded(view),
    )
    .flatMap((view) => {
      const children = view.viewName === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
      return [view, ...listVisibleViews(children, isIncluded)];
    });
}

const isEnabled = ({ props }: NativeView) => !props.accessibilityState?.disabled;

/** Acts on the committed views through the events that a phone would send. */
export function createUserInput(phone: PhoneState, viewTree: ViewTree) {
  const listTexts = () =>
    listVisibleViews(viewTree.getRootViews())
      .filter(({ viewName }) => viewName === 'RCTText')
      .map(getText);

  /** Resolves with the first truthy value of `findValue`, and rejects at the first fault. */
  async function waitUntil<Value>(description: string, findValue: () => Value) {
    const value = await vi.waitFor(async () => {
      const result = phone.faults.size > 0 || (await findValue());
      if (!result) throw new Error(`Timed out: ${description}, texts=${listTexts().join('|')}`);
      return result;
    }, WAIT_OPTIONS);
    if (phone.faults.size > 0) throw new Error([...phone.faults].join('\n'));
    return value as NonNullable<Awaited<Value>>;
  }

  const findView = (selector: Selector, isIncluded?: typeof isEnabled) =>
    listVisibleViews(viewTree.getRootViews(), isIncluded).findLast((view) =>
      matchesSelector(view, selector),
    );
  const waitForView = (selector: Selector, isIncluded?: typeof isEnabled) =>
    waitUntil(`selector=${selector}`, () => findView(selector, isIncluded));

  return {
    listTexts,
    findView,
    waitUntil,
    waitForView,

    /** Touches the topmost enabled match. React Native's responder system finds its button. */
    async pressView(selector: Selector) {
      const view = await waitForView(selector, isEnabled);
      // Without a layout, each view gets a position of its own, so that no press is a double tap.
      const touch = {
        identifier: 0,
        target: view.tag,
        pageX: 1,
        pageY: view.tag * 100,
        timestamp: performance.now(),
      };
      const payload = { ...touch, changedTouches: [touch] };
      viewTree.dispatchEvent(view, 'topTouchStart', { ...payload, touches: [touch] });
      viewTree.dispatchEvent(view, 'topTouchEnd', { ...payload, touches: [] });
    },

    /** Types `code` and Enter, once the scanner field has the focus. */
    async sendRingCode(code: string) {
      const field = await waitUntil('focus on ring-scanner-input', () => {
        const view = viewTree.getFocusedView();
        return view?.props.testID === 'ring-scanner-input' ? view : undefined;
      });
      viewTree.dispatchEvent(field, 'topChange', { text: code, eventCount: code.length });
      viewTree.dispatchEvent(field, 'topSubmitEditing', { text: code });
    },
  };
}
