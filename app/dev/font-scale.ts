import { Dimensions, type TextProps } from 'react-native';

// Stands in for the system text size, which react-native-web fixes at 1.
const fontScale = Number(localStorage.getItem('dev.fontScale') ?? 1);

const TEXT_SELECTOR = 'body [dir], body [dir] span, input, textarea';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** The DOM does not keep a text's scaling props, so they come from the components that drew it. */
function getTextScale(element: HTMLElement): number {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let fiber = (hostFiber as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    fiber = fiber.return;
  }
  return fontScale;
}

function scaleNewText(): void {
  const elements = document.querySelectorAll<HTMLElement>(
    `:is(${TEXT_SELECTOR}):not([data-scaled])`,
  );
  // Every size is read before any is written, because a nested text may inherit its own.
  const sizes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = getTextScale(element);
    element.dataset.scaled = '';
    element.style.setProperty('font-size', `calc(${fontSize} * ${scale})`, 'important');
    element.style.setProperty('line-height', `calc(${lineHeight} * ${scale})`, 'important');
  }
}

if (fontScale !== 1) {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
