// Runs in the page before the app, and scales text as a phone's 200% text size setting does.
// react-native-web ignores the props that limit scaling, so they are read from React's tree.
const FONT_SCALE = 2;
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input';

function getFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(FONT_SCALE, maxFontSizeMultiplier);
  }
  return FONT_SCALE;
}

/** Maps an element to the class names at which it was scaled. */
const scaledClassNames = new WeakMap();

function scaleElements(elements) {
  for (const { style } of elements) {
    style.removeProperty('font-size');
    style.removeProperty('line-height');
  }
  // All sizes are read before any is written, because nested text inherits them.
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: getFontScale(element) };
  });
  for (const { element, fontSize, lineHeight, scale } of sizes) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    scaledClassNames.set(element, element.className);
  }
}

new MutationObserver(() => {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
    (element) => getFontScale(element) > 1,
  );
  if (elements.some((element) => scaledClassNames.get(element) !== element.className)) {
    scaleElements(elements);
  }
}).observe(document, { subtree: true, childList: true, attributeFilter: ['class'] });
