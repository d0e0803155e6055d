import type { Page } from '@playwright/test';

const USUAL_PIXELS = 16;

/** Does `work` with the browser's own text size setting at 200%. */
export async function withLargeText(page: Page, work: () => Promise<void>): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  const setSize = (standard: number) =>
    browser.send('Page.setFontSizes', { fontSizes: { standard } });
  await setSize(2 * USUAL_PIXELS);
  await work();
  await setSize(USUAL_PIXELS);
  await browser.detach();
}

/** Text that leaves its box or the window, breaks inside a word, or has no room to scroll in. */
export const brokenText = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const SLACK = 2;
    const LEAST_ROOM = 150;
    const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const shown = [...top.querySelectorAll('*')].filter(
      (box) => box.checkVisibility({ visibilityProperty: true }) && box.clientHeight > 0,
    );
    const scrolls = (box: Element, axis: 'overflowX' | 'overflowY') =>
      getComputedStyle(box)[axis] === 'auto';

    // Other boxes may be narrower than what they hold, by a negative margin.
    function hasEdges(box: Element) {
      const { backgroundColor, borderLeftWidth, overflowX } = getComputedStyle(box);
      const unseen = backgroundColor === 'rgba(0, 0, 0, 0)' && borderLeftWidth === '0px';
      return !unseen || overflowX === 'hidden';
    }

    function spills(text: Element) {
      const inner = text.getBoundingClientRect();
      let checksHeight = true;
      for (let box = text.parentElement; box && box !== top; box = box.parentElement) {
        if (scrolls(box, 'overflowX')) return false;
        const outer = box.getBoundingClientRect();
        // A box without a height only holds what is laid over something else.
        if (outer.height === 0) continue;
        checksHeight &&= !scrolls(box, 'overflowY');
        const sideways = inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;
        if (sideways && hasEdges(box)) return true;
        if (checksHeight && inner.bottom > outer.bottom + SLACK) return true;
      }
      return false;
    }

    // Links, addresses and long numbers may have to break.
    const splitsWord = (node: Node) =>
      [...(node.textContent ?? '').matchAll(/[\p{Script=Latin}\d¥.,@/:-]+/gu)].some((word) => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lines = new Set([...range.getClientRects()].map((line) => line.top));
        return /^[^@/:-]{1,10}$/u.test(word[0]) && lines.size > 1;
      });

    return shown.flatMap((box) => {
      const cramped = box.scrollHeight > box.clientHeight + SLACK && box.clientHeight < LEAST_ROOM;
      if (scrolls(box, 'overflowY') && cramped && !box.matches('textarea')) {
        return `only ${box.clientHeight} px to scroll in`;
      }
      const words = [...box.childNodes].filter((node) => node instanceof Text);
      if (words.length === 0 || box.matches('textarea')) return [];
      if (spills(box)) return `leaves its box: ${box.textContent}`;
      return words.some(splitsWord) ? `breaks a word: ${box.textContent}` : [];
    });
  });
