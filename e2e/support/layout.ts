import type { Page } from "playwright-core";

/**
 * Sets the text size as a phone's setting does: each text's size and line height grow, within its own limit, and
 * nothing else does. The browser is told no limits, so they are read from the props that React keeps on the node.
 */
export const scaleText = (page: Page, scale: number) =>
  page.evaluate((scale) => {
    const limitOf = (node) => {
      let fiber = node[Object.keys(node).find((key) => key.startsWith("__reactFiber"))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    };
    const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")];
    for (const text of texts) Object.assign(text.style, text.unscaled);
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, fontSize, lineHeight, factor: Math.min(scale, limitOf(text)) };
    });
    for (const { text, factor, ...size } of sizes.filter(({ factor }) => factor !== 1)) {
      text.unscaled = { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight };
      for (const [name, value] of Object.entries(size))
        if (value.endsWith("px")) text.style[name] = `${parseFloat(value) * factor}px`;
    }
  }, scale);

/** Text and controls that are cut off with no way to scroll to them, and words broken for want of room. */
export const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    // Lists and grids measure themselves, and draw again a frame later.
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    const SLACK = 2;
    const LONG_WORD = 14;
    const AXES = [
      ["overflowX", "left", "right"],
      ["overflowY", "top", "bottom"],
    ];

    const isCut = (node) =>
      AXES.some(([overflow, from, to]) => {
        const box = node.getBoundingClientRect();
        for (let parent = node.parentElement; parent !== document.body; parent = parent.parentElement) {
          const style = getComputedStyle(parent);
          if (/auto|scroll/.test(style[overflow])) return false;
          const frame = parent.getBoundingClientRect();
          const isOutside = box[from] < frame[from] - SLACK || box[to] > frame[to] + SLACK;
          const isFrame = style[overflow] !== "visible" || (from === "left" && parent.matches("button, [role=tab]"));
          if (isOutside && isFrame) return true;
        }
        return false;
      });

    const breaksWord = (node) =>
      [...node.childNodes]
        .filter((child) => child.nodeType === Node.TEXT_NODE)
        .some((child) =>
          [...child.data.matchAll(/[\w$.,@/]+/g)].some(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(child, index);
            range.setEnd(child, index + word.length);
            return (
              word.length < LONG_WORD &&
              !word.includes("/") &&
              new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
            );
          }),
        );

    return [...document.querySelectorAll("[dir=auto], input, textarea, button, [role=tab], [role=radio]")]
      .filter((node) => node.checkVisibility() && !node.closest("[aria-hidden=true], .leaflet-container"))
      .flatMap((node) => {
        const name = (node.ariaLabel ?? node.textContent).slice(0, 40);
        if (!name) return [];
        if (isCut(node)) return `cut off: ${name}`;
        if (node.offsetWidth < 4) return `squeezed out: ${name}`;
        return breaksWord(node) ? `broken word: ${name}` : [];
      });
  });
