import { type LatLng, travel } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { SECOND_MS } from '@/domain/time';
import { LiveServer } from '@/test/support/liveServer';
import { createViewer } from '@/test/support/liveViewer';

export const HERE = { lat: 41.88, lng: -87.63 };
export const NORTH = 0;
export const EAST = 90;

export const away = (metres: number, bearing = EAST): LatLng => travel(HERE, bearing, metres);
export const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * SECOND_MS);

/** A viewer and a server on a fresh simulated clock. */
export function setScene() {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) });
  const server = new LiveServer();
  const viewer = createViewer(server);
  const riders = () => viewer.state.getState().riders;
  const status = () => viewer.state.getState().status;

  /** Publishes now and every five seconds, until the returned function is called. */
  function share(...position: Parameters<LiveServer['publish']>) {
    server.publish(...position);
    const timer = setInterval(() => server.publish(...position), LIVE_LIMITS.publishEveryMs);
    return () => clearInterval(timer);
  }

  return {
    server,
    viewer,
    riders,
    status,
    share,
    /** These take the listeners that go to the nearest riders. */
    shareNearestFive: () => [1, 2, 3, 4, 5].forEach((n) => share(`near${n}`, away(60 * n))),
    rider: (id: string) => riders().find(({ riderId }) => riderId === id),
    shown: () => riders().map(({ riderId }) => riderId),
    listenedTo: () => [...server.positionListeners.values()],
    /** Each value that `read` goes through from now on. */
    history<Value>(read: () => Value): Value[] {
      const values = [read()];
      viewer.state.subscribe(() => read() !== values.at(-1) && values.push(read()));
      return values;
    },
  };
}
