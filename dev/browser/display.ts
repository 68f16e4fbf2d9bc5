import { Dimensions, type TextProps } from 'react-native';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: TextProps | null;
  type: unknown;
}

function addStyleSheet(css: string): void {
  const style = document.createElement('style');
  style.textContent = css;
  document.head.append(style);
}

/** Pads the element that react-native-safe-area-context measures, and marks the system bars. */
export function simulateInsets(top: number, bottom: number): void {
  addStyleSheet(`
    body > div[style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important; }
    body::before, body::after {
      content: ''; position: fixed; z-index: 100000; left: 50%; translate: -50% 0;
      border-radius: 99px; background: #80808066; pointer-events: none;
    }
    body::before { top: ${top / 4}px; width: ${top * 2}px; height: ${top / 2}px; }
    body::after { bottom: ${bottom / 4}px; width: ${bottom * 4}px; height: ${bottom / 7}px; }
  `);
}

/** react-native-web drops the props that limit font scaling, so they are read from React's tree. */
function findFontScaleLimit(element: Element): number | null {
  const hostFiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  let fiber = (hostFiber?.[1] as ReactFiber | undefined)?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return null;
}

/** Scales text as a phone does. Chromium applies `text-size-adjust` only in device emulation. */
export function simulateFontScale(fontScale: number): void {
  addStyleSheet(`
    html { text-size-adjust: ${fontScale * 100}% !important; }
    svg { text-size-adjust: 100%; }
    input, textarea, button { text-size-adjust: inherit; }
  `);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir]')) {
      const limit = findFontScaleLimit(element);
      if (limit !== null && limit < fontScale) {
        element.style.setProperty('text-size-adjust', `${limit * 100}%`);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });

  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
