import type {Page} from '@playwright/test';

/** Runs in the page, so it must not refer to anything outside its body. */
function applyTextScale(fontScale: number) {
  // react-native-web drops both scaling props, so they are read from the React tree.
  function getMaximumScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    );
    for (let fiber = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier, headerTintColor} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1;
      }
      // The title of a native iOS header has a fixed size.
      if (headerTintColor && element.matches('h1')) {
        return 1;
      }
    }
    return Infinity;
  }

  function getScaledStyle(element: Element) {
    const scale = Math.min(fontScale, getMaximumScale(element));
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {
      fontSize: scaleLength(fontSize),
      lineHeight: scaleLength(lineHeight),
    };
  }

  const elements = [
    ...document.querySelectorAll(
      '[dir=auto], [dir=auto] span, input, textarea',
    ),
  ];
  // Nested text inherits its size, so all styles are read before any is changed.
  const scaledStyles = elements.map(getScaledStyle);
  return elements.map((element, index) =>
    element.animate(scaledStyles[index], {fill: 'forwards'}),
  );
}

/** Scales the rendered text as a device's text size setting does. Returns a function that undoes it. */
export async function scaleText(page: Page, fontScale: number) {
  const animations = await page.evaluateHandle(applyTextScale, fontScale);
  return () =>
    animations.evaluate(items => items.forEach(item => item.cancel()));
}
