import { z } from 'zod';

import { type LatLng, travel } from '@/domain/geo/point';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import { speak } from '@/lib/i18n/languages';

import { placeSchema, routeKmSchema } from '../../city/inputs';
import { fixesAlong } from '../../city/pathFollower';
import type { RouteWish } from '../../city/route';
import { parseTrack } from '../../replay/trackFile';
import { GpsReceiver } from './GpsReceiver';
import { type Activity, type PhoneStore, tapAlert } from './phoneStore';
import { Player } from './Player';
import { type Script, trackScript, waitScript } from './scripts';
import { SimulatedClock } from './SimulatedClock';
import type { Simulator } from './Simulator';

const speedSchema = z.number('Playback speed is from 1 to 600.').min(1).max(600);
const secondsSchema = z
  .number('A time is from 0 seconds to 2 days.')
  .min(0)
  .max((2 * DAY_MS) / SECOND_MS);
const rideSchema = z.object({
  km: routeKmSchema,
  kmh: z.number('A riding speed is at least 1 km/h.').min(1),
});
const straightRideSchema = rideSchema.extend({ bearing: z.number('A bearing is in degrees.') });

function checked<Value>(schema: z.ZodType<Value>, value: Value): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new RangeError(result.error.issues.map((issue) => issue.message).join(' '));
}

interface Simulation {
  readonly simulator: Simulator;
  readonly clock: SimulatedClock;
  readonly receiver: GpsReceiver;
}

export function createSimulation(
  phone: PhoneStore,
  findStreetRoute: (wish: RouteWish) => Promise<LatLng[]>,
): Simulation {
  const clock = new SimulatedClock(phone);
  const receiver = new GpsReceiver(phone);
  const player = new Player(phone, clock, receiver);
  const place = (): LatLng => phone.getState().place;

  let routesAsked = 0;
  // Any later order cancels a route that is still on its way.
  let awaitedRoute: RouteWish | undefined;
  const stop = (): void => {
    awaitedRoute = undefined;
    player.stop();
  };
  const play = (script: Script, activity: Activity): Promise<void> => {
    awaitedRoute = undefined;
    return player.play(script, activity);
  };

  const simulator: Simulator = {
    place,
    stop,
    speak,
    moveTo(to) {
      phone.setState({ place: checked(placeSchema, to) });
      stop();
      player.stand();
    },
    setSpeed(times) {
      phone.setState({ speed: checked(speedSchema, times), slowedDown: false });
      if (times > 1) clock.rewind();
    },
    async rideStreets(ride) {
      const { km, kmh } = checked(rideSchema, ride);
      stop();
      const wish = { from: place(), km, seed: ++routesAsked };
      awaitedRoute = wish;
      const route = await findStreetRoute(wish);
      if (awaitedRoute === wish) await play(fixesAlong(route, kmh, 0), 'riding');
    },
    async rideStraight(ride) {
      const { km, kmh, bearing } = checked(straightRideSchema, ride);
      await play(fixesAlong([place(), travel(place(), bearing, km * 1000)], kmh, 0), 'riding');
    },
    async replay(csvText, { here = true } = {}) {
      await play(trackScript(parseTrack(csvText), here ? place() : undefined), 'riding');
    },
    async wait(seconds) {
      await play(waitScript(place(), checked(secondsSchema, seconds)), 'waiting');
    },
    skip: (seconds) => player.skip(Math.round(checked(secondsSchema, seconds) * SECOND_MS)),
    setGps: (gps) => phone.setState({ gps }),
    setOffline: (offline) => phone.setState({ offline }),
    setMobileData: (mobileData) => phone.setState({ mobileData }),
    setLocationAccess: (access) => phone.setState({ access, always: false, isInSettings: false }),
    setAlertAccess: (alertAccess) => phone.setState({ alertAccess, isInSettings: false }),
    setCameraAccess: (cameraAccess) => phone.setState({ cameraAccess, isInSettings: false }),
    setBattery: (battery) => phone.setState({ battery, isInSettings: false }),
    storeView: () => phone.getState().storeView,
    alerts: () => phone.getState().alerts.map(({ notice }) => notice),
    openAlert(title) {
      const alert = phone.getState().alerts.findLast(({ notice }) => notice.title === title);
      if (!alert) throw new RangeError(`No notification is titled "${title}".`);
      tapAlert(phone, alert);
    },
    settingsOpened: () => phone.getState().settingsOpened,
  };
  return { simulator, clock, receiver };
}
