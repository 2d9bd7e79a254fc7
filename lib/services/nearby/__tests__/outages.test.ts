import { viewpointAt } from '@/test/support/liveViewer';

import { away, HERE, pass, setScene } from './scene';

type Scene = ReturnType<typeof setScene>;

const TROUBLES: Record<string, (scene: Scene, isOn: boolean) => void> = {
  'the phone is offline'({ server, viewer }, isOn) {
    viewer.online.setState(!isOn);
    server.setReachable(!isOn);
  },
  'the server is out of reach': ({ server }, isOn) => server.setReachable(!isOn),
  'queries are refused'({ server }, isOn) {
    server.failing.queries = isOn;
    server.setReachable(true);
  },
  'positions cannot be read'({ server }, isOn) {
    server.failing.reads = server.failing.listeners = isOn;
  },
};

function withBea() {
  const scene = setScene();
  scene.share('bea', away(2000));
  const says = scene.history(() =>
    scene.status() === 'ready' ? `${scene.shown().length} riding` : scene.status(),
  );
  return { ...scene, says };
}

describe.each(Object.entries(TROUBLES))('when %s', (_, setTrouble) => {
  test('from the start, the map says so steadily and then recovers', async () => {
    const scene = withBea();
    setTrouble(scene, true);
    scene.viewer.lookFrom(viewpointAt(HERE));
    await pass(60);
    expect(scene.says).toEqual(['loading', 'failed']);
    setTrouble(scene, false);
    await pass(10);
    expect(scene.says.at(-1)).toBe('1 riding');
    expect(scene.says).not.toContain('0 riding');
  });

  test('for five minutes, the map never says that nobody is riding, and recovers', async () => {
    const scene = withBea();
    scene.viewer.lookFrom(viewpointAt(HERE));
    await pass(10);
    setTrouble(scene, true);
    await pass(300);
    expect(scene.says).toEqual(['loading', '1 riding', 'failed']);
    setTrouble(scene, false);
    await pass(15);
    expect(scene.says.at(-1)).toBe('1 riding');
    expect(scene.says).not.toContain('0 riding');
    expect(scene.listenedTo()).toEqual(['bea']);
    expect(scene.rider('bea')?.quietForS).toBeNull();
  });
});

test('a listener that fails keeps its rider on the map, and is reopened without haste', async () => {
  const { server, viewer, says, listenedTo } = withBea();
  viewer.lookFrom(viewpointAt(HERE));
  await pass(2);
  const watch = jest.spyOn(server, 'watch');
  server.failing.listeners = true;
  await pass(200);
  expect(watch.mock.calls.length).toBeLessThanOrEqual(200 / 5);
  server.failing.listeners = false;
  await pass(7);
  expect(listenedTo()).toEqual(['bea']);
  expect(says).toEqual(['loading', '1 riding']);
});

test('a denied rider goes, is not asked for again and again, and returns once allowed', async () => {
  const { server, viewer, shown, listenedTo } = withBea();
  viewer.lookFrom(viewpointAt(HERE));
  await pass(2);
  server.hidden.add('bea');
  await pass(8);
  expect([shown(), listenedTo()]).toEqual([[], []]);

  const { positions } = server.billed;
  await pass(120);
  expect(server.billed.positions - positions).toBe(2);

  server.hidden.delete('bea');
  await pass(67);
  expect([shown(), listenedTo()]).toEqual([['bea'], ['bea']]);
});

test('a new friend shows at once when the denied are retried', async () => {
  const { server, viewer, shown } = withBea();
  server.hidden.add('bea');
  viewer.lookFrom(viewpointAt(HERE));
  await pass(2);
  server.hidden.delete('bea');
  viewer.retryDenied();
  await pass(2);
  expect(shown()).toEqual(['bea']);
});

test('arriving in another city is loading, not empty', async () => {
  const { viewer, says } = withBea();
  viewer.lookFrom(viewpointAt(away(300_000)));
  await pass(2);
  viewer.lookFrom(viewpointAt(HERE));
  await pass(2);
  expect(says).toEqual(['loading', '0 riding', 'loading', '1 riding']);
});
