import { expect } from './app';

/** Text that runs off the screen, or a word too long for its line, which the browser then splits. */
const brokenText = () =>
  [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], [data-pages]'))
    .flatMap((element) => [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE))
    .flatMap((node) =>
      [...node.data.matchAll(/[\p{L}\d:]+/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()];
        const edge = Math.min(innerWidth, node.parentElement.getBoundingClientRect().right);
        return boxes.some(({ top, right }) => top !== boxes[0].top || right > edge + 1) ? [word] : [];
      }),
    );

/** Every word on the screen in front is whole. With SHOTS set to a folder, it also saves a tall picture. */
export const expectWholeWords = async (page, name) => {
  if (process.env.SHOTS) {
    const size = page.viewportSize();
    await page.setViewportSize({ ...size, height: 1700 });
    await page.screenshot({ path: `${process.env.SHOTS}/${name}.png` });
    await page.setViewportSize(size);
  }
  expect.soft(await page.evaluate(brokenText), `${name} breaks words`).toEqual([]);
};
