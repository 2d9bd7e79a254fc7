import type { Page } from '@playwright/test';

/** The texts on show that are cut short, or have a word broken across lines. */
export const clippedTexts = (page: Page): Promise<string[]> =>
  page.locator('#root [dir=auto]:not(input, textarea)').evaluateAll((texts) =>
    texts
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter(
        (text) =>
          text.scrollWidth > text.clientWidth + 1 ||
          text.scrollHeight > text.clientHeight * 1.3 ||
          [...text.childNodes].some((node) =>
            [...(node.nodeValue ?? '').matchAll(/\p{Cased_Letter}+/gu)].some((word) => {
              const range = new Range();
              range.setStart(node, word.index);
              range.setEnd(node, word.index + word[0].length);
              const boxes = [...range.getClientRects()];
              return boxes.some(({ top, height }) => top > boxes[0]!.top + height / 2);
            }),
          ),
      )
      .map((text) => text.textContent),
  );
