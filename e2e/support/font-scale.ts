import type { Page } from "@playwright/test";

/** react-native-web's Dimensions module hard-codes this value. */
const FONT_SCALE_LITERAL = /fontScale: 1,(?=\s+height)/g;

/** Runs in the page. Scales each text element as a phone would, up to its maxFontSizeMultiplier. */
function installTextScaling(fontScale: number) {
  const TEXT_SELECTOR = '[class*="css-text"], input, textarea';
  const styleSheet = new CSSStyleSheet();
  const ruleKeys = new Set();
  document.adoptedStyleSheets.push(styleSheet);

  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
    let allowFontScaling, maxMultiplier;
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (typeof fiber.type === "string" && !fiber.stateNode.matches(TEXT_SELECTOR)) break;
      allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
      maxMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
    }
    return allowFontScaling === false ? 1 : Math.min(fontScale, maxMultiplier || Infinity);
  }

  function scaleTextElements() {
    styleSheet.disabled = true;
    const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map(
      (element) => {
        const style = getComputedStyle(element);
        const multiplier = getMultiplier(element);
        const lineHeight = parseFloat(style.lineHeight) * multiplier;
        return {
          element,
          fontSize: `${parseFloat(style.fontSize) * multiplier}px`,
          lineHeight: lineHeight ? `${lineHeight}px` : "normal",
        };
      },
    );
    for (const { element, fontSize, lineHeight } of measurements) {
      const key = `${fontSize}/${lineHeight}`;
      element.dataset.scaledFont = key;
      if (ruleKeys.has(key)) continue;
      ruleKeys.add(key);
      styleSheet.insertRule(
        `[data-scaled-font="${key}"] { font-size: ${fontSize} !important; line-height: ${lineHeight} !important }`,
      );
    }
    styleSheet.disabled = false;
  }

  const observer = new MutationObserver(scaleTextElements);
  observer.observe(document, { childList: true, subtree: true });

  // FlashList measures a new row before the observer runs, and would keep its unscaled height.
  const getClientHeight = Object.getOwnPropertyDescriptor(Element.prototype, "clientHeight").get;
  Object.defineProperty(Element.prototype, "clientHeight", {
    get() {
      if (observer.takeRecords().length > 0) scaleTextElements();
      return getClientHeight.call(this);
    },
  });
}

/** Emulates the system text size in the development bundle. Call it before page.goto. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route(/\.bundle\?/, async (route) => {
    const response = await route.fetch({ timeout: 300_000 });
    const source = await response.text();
    const body = source.replaceAll(FONT_SCALE_LITERAL, `fontScale: ${fontScale},`);
    if (body === source) throw new Error("the bundle does not contain the fontScale literal");
    await route.fulfill({ response, body });
  });
  await page.addInitScript(installTextScaling, fontScale);
}
