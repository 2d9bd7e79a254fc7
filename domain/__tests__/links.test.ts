import { riderIn, riderPath } from '../links';

test.each([
  [`voltflock://${riderPath('aB3')}`, 'aB3'],
  ['http://localhost:8100/riders/aB3?from=mail', 'aB3'],
  ['voltflock://riders/..%2Faccess', null],
  ['voltflock://riders/', null],
  ['', null],
])('the rider in %s is %s', (url, id) => {
  expect(riderIn(url)).toBe(id);
});
