import type { Page } from "@playwright/test";
import type axe from "axe-core";

/** Returns the visible text that crosses a side of the screen outside a horizontal scroll view. */
export function findOverflowingText(page: Page) {
  return page.evaluate(() => {
    function isInHorizontalScrollView(element: Element | null) {
      if (!element) return false;
      const { overflowX } = getComputedStyle(element);
      return /auto|scroll/.test(overflowX) || isInHorizontalScrollView(element.parentElement);
    }

    return [...document.querySelectorAll('[class*="css-text"], input, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => !isInHorizontalScrollView(element.parentElement))
      .map((element) => element.textContent || element.ariaLabel);
  });
}

export async function findSeriousAccessibilityViolations(page: Page) {
  if (await page.evaluate(() => !globalThis.axe))
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  // axe would take the age drawn on a decorative bottle for part of its row's visible label.
  const style = await page.addStyleTag({ content: "svg[aria-hidden] text { display: none }" });
  const { violations }: axe.AxeResults = await page.evaluate(() =>
    globalThis.axe.run("#root", {
      resultTypes: ["violations"],
      // This rule is about scrolling with a desktop keyboard.
      rules: { "scrollable-region-focusable": { enabled: false } },
    }),
  );
  await style.evaluate((element) => element.remove());
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}
