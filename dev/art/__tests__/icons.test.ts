import { type Icon, ICONS, renderIcon } from '../icons';

/** How far from the centre anything is drawn, as a share of the icon's side. */
function reach(icon: Icon): number {
  const { pixels, width } = renderIcon(icon);
  let furthest = 0;
  for (let index = 0; index < width * width; index++) {
    if (pixels[index * 4 + 3] === 0) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    furthest = Math.max(furthest, Math.hypot(x / width - 0.5, y / width - 0.5));
  }
  return furthest;
}

test('the store icon is opaque', () => {
  const { pixels } = renderIcon(ICONS['icon.png']);
  expect(pixels.every((value, index) => index % 4 !== 3 || value === 255)).toBe(true);
});

test.each([
  ['adaptive-icon.png', 33 / 108],
  ['adaptive-icon-monochrome.png', 33 / 108],
  ['splash-icon.png', 1 / 3],
] as const)("%s fills Android's safe circle without leaving it", (name, radius) => {
  const drawn = reach(ICONS[name]);
  expect(drawn).toBeLessThan(radius);
  expect(drawn).toBeGreaterThan(radius * 0.75);
});
