/** A phone's safe area, language and text size, changed while the app is open. */

const sessions = new WeakMap();

export async function setSafeAreaInsets(page, insets) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  await sessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export function setDeviceLanguage(page, languageTag) {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

/** Runs in the page. The DOM lacks the props that limit scaling, so they are read from React. */
function scaleText(fontScale) {
  function getMaximumScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;
  const elements = document.querySelectorAll('[dir=auto], [dir=auto] *, input, textarea');
  const rules = Array.from(elements, (element, index) => {
    const scale = Math.min(fontScale, getMaximumScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.setAttribute('data-text-index', index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  document.head.insertAdjacentHTML('beforeend', `<style id="font-scale">${rules.join('')}</style>`);
}

/** Scales the text that is mounted now, as a phone does, and reports `fontScale` to the app. */
export async function setDeviceFontScale(page, fontScale) {
  await page.evaluate(async (scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
    visualViewport.dispatchEvent(new Event('resize'));
    await new Promise((resolve) => setTimeout(resolve, 100));
  }, fontScale);
  await page.evaluate(scaleText, fontScale);
}
