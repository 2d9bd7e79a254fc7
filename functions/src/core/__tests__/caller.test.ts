import * as fc from 'fast-check';

import { networkOf } from '../caller';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['2001:0DB8:0:0:ffff:1:2:3', '2001:db8:0:0::/64'],
  ['2001:db8:0:1::1', '2001:db8:0:1::/64'],
  ['192.0.2.7, nonsense', 'unknown'],
  [undefined, 'unknown'],
])('%s is on the network %s', (forwardedFor, network) => {
  expect(networkOf(forwardedFor)).toBe(network);
});

test('nothing that a caller puts before the real address changes the network', () => {
  const address = fc.oneof(fc.ipV4(), fc.ipV6());
  fc.assert(
    fc.property(fc.oneof(fc.string(), address), address, (forged, real) => {
      expect(networkOf(`${forged}, ${real}`)).toBe(networkOf(real));
    }),
    { seed: 1 },
  );
});
