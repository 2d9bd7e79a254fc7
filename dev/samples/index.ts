import { getFirestore } from 'firebase-admin/firestore';
import { setMaxListeners } from 'node:events';

import type { Ports } from '../ports';
import { adminApp } from '../riders/adminApp';
import { sampleUid } from '../riders/cast';
import { RestAccount } from '../riders/RestAccount';
import type { Running } from '../stack/running';
import * as chat from './chat';
import * as clans from './clans';
import { cheerOn } from './feed/cheerOn';
import { POSTS } from './feed/posts';
import { REACTIONS } from './feed/reactions';
import * as garage from './garage';
import * as groupRide from './groupRide';
import { HANDLES } from './looks';
import * as market from './market';
import * as meetups from './meetups';
import { PROFILES } from './profiles';
import type { Habit, Sample, Stage } from './stage';
import * as trust from './trust';
import * as world from './world';

interface Feature {
  readonly samples?: readonly Sample[];
  readonly habits?: readonly Habit[];
}

const FEATURES: readonly Feature[] = [
  garage,
  world,
  market,
  clans,
  meetups,
  groupRide,
  chat,
  trust,
];

/** Made in this order. */
const SAMPLES: readonly Sample[] = [
  ...PROFILES,
  ...POSTS,
  ...REACTIONS,
  ...FEATURES.flatMap(({ samples = [] }) => samples),
];
const HABITS: readonly Habit[] = [cheerOn, ...FEATURES.flatMap(({ habits = [] }) => habits)];

/** One at a time, which leaves the functions free for the app. */
async function makeMissing(stage: Stage): Promise<void> {
  const marks = stage.db.collection('devSamples');
  const made = new Set((await marks.get()).docs.map(({ id }) => id));
  for (const sample of SAMPLES.filter(({ id }) => !made.has(id))) {
    if (stage.stopping.aborted) return;
    try {
      await sample.make(stage);
      await marks.doc(sample.id).set({});
    } catch (error) {
      console.error(`The sample ${sample.id} was not made. The next start tries again. ${error}`);
    }
  }
}

/** Needs the sample riders to have signed up. It works in the background until `made` resolves. */
export function startSamples(ports: Ports): Running & { made: Promise<void> } {
  const stopping = new AbortController();
  // Every habit waits on it, some many times at once.
  setMaxListeners(Infinity, stopping.signal);
  const accounts = new Map(
    HANDLES.map((handle) => [handle, new RestAccount(ports, sampleUid(handle))]),
  );
  const stage: Stage = {
    as: (handle) => accounts.get(handle)!,
    db: getFirestore(adminApp(ports)),
    ports,
    stopping: stopping.signal,
  };
  const made = makeMissing(stage).catch(console.error);
  const habits = HABITS.map((start) => start(stage));
  return {
    made,
    async stop() {
      stopping.abort();
      await Promise.all([made, ...habits.map((habit) => habit.stop())]);
    },
  };
}
