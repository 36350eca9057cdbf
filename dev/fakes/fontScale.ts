import { Dimensions, type TextProps } from 'react-native';
import { deviceSettings, onSettingChange } from './deviceSettings';

// react-native-web gives each Text and TextInput a `dir` attribute, and a nested Text a span.
const TEXT_SELECTOR = 'body [dir], body [dir] span';
const SHRINK_FACTOR = 0.95;
const MIN_FITTED_SCALE = 0.4;

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: TextProps | null;
}

/** react-native-web keeps the scaling props out of the DOM, so they come from React's tree. */
function readTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  const props: TextProps = {};
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    Object.assign(props, fiber.memoizedProps);
  }
  return props;
}

const isOverflowing = (element: HTMLElement): boolean =>
  element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight * 1.2;

/** Scales every text as a phone does, and returns the function that restores their sizes. */
function scaleTexts(fontScale: number): () => void {
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].flatMap((element) => {
    const props = readTextProps(element);
    if (props.allowFontScaling === false) return [];
    const { fontSize, lineHeight } = getComputedStyle(element);
    // An animation effect overrides the sizes without changing the styles that React owns.
    const effect = new KeyframeEffect(element, null, { fill: 'forwards' });
    const setScale = (scale: number): void =>
      effect.setKeyframes({
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      });
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    return { element, props, scale, setScale, animation: new Animation(effect) };
  });
  for (const { scale, setScale, animation } of texts) {
    setScale(scale);
    animation.finish();
  }
  for (const text of texts.filter(({ props }) => props.adjustsFontSizeToFit)) {
    while (text.scale > MIN_FITTED_SCALE && isOverflowing(text.element)) {
      text.scale *= SHRINK_FACTOR;
      text.setScale(text.scale);
    }
  }
  return () => texts.forEach(({ animation }) => animation.cancel());
}

/** Applies the simulated phone's text size, which react-native-web always reports as 1. */
export function simulateFontScale(): void {
  let restoreTexts: (() => void) | undefined;
  const observer = new MutationObserver(applyFontScale);

  function applyFontScale(): void {
    const { fontScale } = deviceSettings.getState();
    Dimensions.get('window').fontScale = fontScale;
    observer.disconnect();
    restoreTexts?.();
    if (fontScale === 1) return;
    restoreTexts = scaleTexts(fontScale);
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  }

  // Registered before the app's own listeners, which therefore read the simulated scale.
  Dimensions.addEventListener('change', applyFontScale);
  onSettingChange('fontScale', () => window.visualViewport?.dispatchEvent(new Event('resize')));
  applyFontScale();
}
