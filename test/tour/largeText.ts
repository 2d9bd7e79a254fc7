import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

/** A node of React's tree, which is the only trace of the props that a browser has no use for. */
interface Fiber {
  readonly type: unknown;
  readonly stateNode: unknown;
  readonly child: Fiber | null;
  readonly sibling: Fiber | null;
  readonly memoizedProps: TextProps;
}

/** A browser's `fontScale` is always 1. Call this before the app loads, so that it can be set. */
export const allowLargeText = (page: Page): Promise<unknown> =>
  page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const code = await response.text();
    const body = code.replaceAll(/\bfontScale:1\b/g, 'fontScale:globalThis.fontScale??1');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });

export const reportFontScale = (page: Page, scale: number): Promise<void> =>
  page.evaluate((fontScale) => {
    Object.assign(globalThis, { fontScale });
    visualViewport?.dispatchEvent(new Event('resize'));
  }, scale);

/** Sizes the texts on show as a phone with this font setting would. */
export const scaleTexts = (page: Page, scale: number): Promise<void> =>
  page.locator('#root :is([dir=auto], input, textarea)').evaluateAll((texts, fontScale) => {
    // An animation overrides a style without touching what React has set.
    const held = { id: 'largeText', fill: 'forwards' } as const;
    for (const animation of document.getAnimations())
      if (animation.id === held.id) animation.cancel();
    if (fontScale === 1) return;

    const [, container] = Object.entries(document.querySelector('#root')!).find(([key]) =>
      key.startsWith('__reactContainer'),
    )!;
    const propsOf = new Map<unknown, TextProps>();
    const fibers: [Fiber, TextProps][] = [[container.stateNode.current, {}]];
    for (const [fiber, above] of fibers) {
      const isElement = typeof fiber.type === 'string';
      if (isElement) propsOf.set(fiber.stateNode, above);
      if (fiber.sibling) fibers.push([fiber.sibling, above]);
      if (fiber.child)
        fibers.push([fiber.child, isElement ? {} : { ...above, ...fiber.memoizedProps }]);
    }

    const measured = texts
      .filter((text) => text.checkVisibility())
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { text, size: parseFloat(fontSize), line: parseFloat(lineHeight) };
      });
    for (const { text, size, line } of measured) {
      const props = propsOf.get(text) ?? {};
      if (props.allowFontScaling === false) continue;

      let times = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
      do {
        const lineHeight = line ? `${line * times}px` : 'normal';
        text.animate({ fontSize: `${size * times}px`, lineHeight }, held);
        times -= 0.05;
      } while (props.adjustsFontSizeToFit && text.scrollWidth > text.clientWidth && times > 0.5);
    }
  }, scale);
