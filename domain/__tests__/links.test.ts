import { destinationOf, pathTo } from '../links';

test.each([
  [`voltflock://${pathTo('riders', 'aB3')}`, 'riders', 'aB3'],
  ['https://voltflock.test/open/meetups/m-1?from=chat', 'meetups', 'm-1'],
  ['http://localhost:8100/riders/aB3?from=mail', 'riders', 'aB3'],
  ['https://example.com/app/posts/p-1/#comments', 'posts', 'p-1'],
  [pathTo('routes', 'r-1'), 'routes', 'r-1'],
])('%s leads to one of the %s', (link, section, id) => {
  expect(destinationOf(link)).toEqual({ section, id });
});

test.each([
  'voltflock://riders/..%2Faccess',
  'voltflock://riders/',
  'voltflock://outposts/p-1',
  'voltflock://access/ann',
  `posts/${'a'.repeat(65)}`,
  '',
])('"%s" leads nowhere', (link) => {
  expect(destinationOf(link)).toBeNull();
});
