import { Dimensions, type TextProps } from 'react-native';
import type { SimulatedDevice } from '../device/createSimulatedDevice';

/** The elements of `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web does not pass the two scaling props to the element, so they are read from React's tree. */
function getMaxScale(element: Element): number {
  const key = Object.keys(element).find((name) =>
    name.startsWith('__reactFiber'),
  );
  let fiber = key ? (Reflect.get(element, key) as Fiber | null) : null;
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Applies the device's `fontScale` to text and to `useWindowDimensions`, as a phone does. A browser has no such setting. */
export function simulateFontScale(device: SimulatedDevice): void {
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [sheet];

  function scaleTexts(): void {
    const { fontScale } = device.getState();
    sheet.replaceSync('');
    if (fontScale === 1) return;
    const rules = new Map<string, string>();
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
    const names = elements.map((element) => {
      const scale = Math.min(fontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      const name = `${fontSize} ${lineHeight} ${scale}`;
      rules.set(
        name,
        `font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important`,
      );
      return name;
    });
    elements.forEach((element, index) => (element.dataset.font = names[index]));
    sheet.replaceSync(
      [...rules]
        .map(([name, rule]) => `[data-font="${name}"] { ${rule} }`)
        .join('\n'),
    );
  }

  function setWindowScale(): void {
    Dimensions.get('window').fontScale = device.getState().fontScale;
  }

  setWindowScale();
  Dimensions.addEventListener('change', setWindowScale);
  new MutationObserver(() => {
    if (device.getState().fontScale !== 1) scaleTexts();
  }).observe(document, { subtree: true, childList: true, characterData: true });
  device.subscribe(({ fontScale }, previous) => {
    if (fontScale === previous.fontScale) return;
    scaleTexts();
    visualViewport?.dispatchEvent(new Event('resize'));
  });
}
