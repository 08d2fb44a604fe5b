const FONT_SCALE = 2;

/**
 * Scales the page's text as a phone's largest font setting does, and returns a function that undoes it.
 * react-native-web ignores `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree.
 */
export async function enlargeText(page) {
  const animations = await page.evaluateHandle((fontScale) => {
    function getMaximumScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) {
          return 1;
        }
        if (fiber.memoizedProps?.maxFontSizeMultiplier) {
          return fiber.memoizedProps.maxFontSizeMultiplier;
        }
      }
      return Infinity;
    }

    const keyframesByElement = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].map(
      (element) => {
        const scale = Math.min(fontScale, getMaximumScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        const keyframe = {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
        };
        return { element, keyframe };
      },
    );
    // An animation overrides the styles without changing those that React manages.
    return keyframesByElement.map(({ element, keyframe }) => element.animate(keyframe, { fill: 'forwards' }));
  }, FONT_SCALE);

  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
