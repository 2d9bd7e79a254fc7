import { travel } from '@/domain/geo/point';
import { START, STARTED_AT } from '@/domain/ride/__tests__/route';
import type { Fix } from '@/domain/ride/fix';
import { SECOND_MS } from '@/domain/time';
import { ApiError, type Failure } from '@/lib/api/errors';
import { MemoryPhone } from '@/test/support/phone';
import type { Line } from '@/test/support/phoneServer';

const CRUISING_MPS = 5;

/** A new one for each test of a file that imports this module. */
export let phone: MemoryPhone;
let place = START;
let reported: unknown[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: STARTED_AT });
  jest.spyOn(console, 'error').mockImplementation((error) => reported.push(error));
  newPhone();
});

afterEach(() => {
  jest.useRealTimers();
  expect(takeReportedErrors()).toEqual([]);
});

export function newPhone() {
  jest.clearAllTimers();
  phone = new MemoryPhone();
  place = START;
}

/** A test fails on any background error that it does not take. */
export function takeReportedErrors() {
  const messages = [...new Set(reported.map(String))];
  reported = [];
  return messages;
}

/** Time passes with timers running. */
export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
/** Time passes with timers stopped, as in Android's background. */
export const sleep = (ms: number) => jest.setSystemTime(Date.now() + ms);

export const recorder = () => phone.session.recorder;
export const current = () => recorder().ride.getState();
export const parcels = () => phone.session.outbox.parcels.getState();
export const noticeTitles = () => [...phone.notices.values()].map(({ title }) => title);
export const sent = (name: string) => phone.requests.filter((other) => other === name).length;
export const rideKeys = () =>
  phone.storage.keys('/riders/').filter((key) => /\/(ride$|fixes\/|outbox\/)/.test(key));

export async function open() {
  phone.launch();
  phone.confirmRider();
  await wait();
}

/** Moves the rider on, and returns a fix for each second without delivering it. */
export function move(seconds: number, speedMps = CRUISING_MPS, bearing = 0): Fix[] {
  return Array.from({ length: seconds }, () => {
    sleep(SECOND_MS);
    place = travel(place, bearing, speedMps);
    return { ...place, at: phone.now(), accuracyM: 8, speedMps };
  });
}

async function go(seconds: number, speedMps: number) {
  for (let second = 0; second < seconds; second++) await phone.deliver(move(1, speedMps));
}

export const ride = (metres: number) => go(metres / CRUISING_MPS, CRUISING_MPS);
export const stand = (seconds: number) => go(seconds, 0);

export async function startAndRide(metres: number) {
  await phone.session.startRide();
  await stand(1);
  await ride(metres);
}

export async function finishAndSave() {
  await recorder().finish();
  const { id, verdict } = current()!;
  await recorder().save();
  await wait();
  return { id, verdict: verdict! };
}

/** Also checks that the server judges the ride exactly as the phone did. */
export async function upload() {
  const { id, verdict } = await finishAndSave();
  expect(phone.server().rides.get(id)).toEqual(verdict);
  return verdict;
}

export async function saveRideOf(metres: number) {
  await startAndRide(metres);
  return finishAndSave();
}

export const failing =
  (request: string, failure: Failure): Line =>
  async (name, serve) => {
    if (name === request) throw new ApiError(failure);
    return serve();
  };

export const losingReplies: Line = async (_, serve) => {
  serve();
  throw new ApiError('unreachable');
};

/** The server acts on the request at once, but its reply waits for the returned function. */
export function delayReplies(request: string) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  phone.line = async (name, serve) => {
    const reply = serve();
    if (name === request) await released;
    return reply;
  };
  return () => {
    release();
    return wait();
  };
}
