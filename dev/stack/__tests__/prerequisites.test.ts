import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { LOOPBACK } from '../addresses';
import { requireFreePorts, unmetPrerequisites } from '../prerequisites';

const ENOUGH = { node: '20.19.0', java: '17.0.15', firebase: '14.27.0' };

test.each([
  [{}, []],
  [{ node: '22.1.0', java: '21', firebase: '15.0.0' }, []],
  [{ node: '20.9.0' }, [/^Node.js 20.19 .* has 20.9.0/]],
  [{ java: '1.8.0' }, [/^Java 11 /]],
  [{ firebase: '15.1.0' }, [/^Java 21 /]],
  [{ firebase: '9.23.0' }, [/^The Firebase CLI 14 /]],
  [
    { java: undefined, firebase: undefined },
    [/^Java .* has none/, /^The Firebase CLI .* has none/],
  ],
])('with %j, each unmet prerequisite is named', (found, lines) => {
  expect(unmetPrerequisites({ ...ENOUGH, ...found })).toEqual(
    lines.map((line) => expect.stringMatching(line)),
  );
});

test('a busy port is named with its use', async () => {
  const occupant = createServer().listen(0, LOOPBACK);
  await once(occupant, 'listening');
  const { port } = occupant.address() as AddressInfo;

  await expect(requireFreePorts({ firestore: port }, LOOPBACK)).rejects.toThrow(
    `Port ${port} (firestore) is in use.`,
  );
  await once(occupant.close(), 'close');
  await expect(requireFreePorts({ firestore: port }, LOOPBACK)).resolves.toBeUndefined();
});
