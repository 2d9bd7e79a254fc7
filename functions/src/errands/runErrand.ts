import type { DocumentReference } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildQuery } from '../core/buildQuery';
import type { Server } from '../core/services';
import { unlessChanged } from '../core/unchanged';
import type { Errand, ErrandKind, Tasks } from './errand';
import { RUNNERS } from './runners';

const MOST_RETRIED_AT_ONCE = 100;
/** Waiting holds an instance, so an errand that is due later is left to the scheduled job. */
const LONGEST_WAIT_MS = 2 * MINUTE_MS;

async function work<Kind extends ErrandKind>(
  server: Server,
  ref: DocumentReference<Errand>,
  kind: Kind,
  task: Tasks[Kind],
): Promise<void> {
  const rest = await RUNNERS[kind](server, task);
  if (!rest) return void (await ref.delete());

  const progress = { task: rest, retryAt: server.clock.now() + MINUTE_MS };
  if (await unlessChanged(ref.update(progress))) await work(server, ref, kind, rest);
}

/** Never rejects: an errand that fails stays stored, and is retried from its last finished step. */
export async function runErrand(server: Server, ref: DocumentReference<Errand>): Promise<void> {
  try {
    const errand = (await ref.get()).data();
    if (errand) await work(server, ref, errand.kind, errand.task);
  } catch (error) {
    logger.error(`Errand ${ref.id} failed`, error);
  }
}

export async function runWhenDue(
  server: Server,
  ref: DocumentReference<Errand>,
  { dueAt }: Pick<Errand, 'dueAt'>,
): Promise<void> {
  const waitMs = (dueAt ?? Infinity) - server.clock.now();
  if (waitMs > LONGEST_WAIT_MS) return;
  await sleep(Math.max(0, waitMs));
  await runErrand(server, ref);
}

export async function retryErrands(server: Server): Promise<void> {
  const now = server.clock.now();
  const overdue = buildQuery(server.db, 'overdueErrands', { retryAt: now });
  for (const errand of (await overdue.limit(MOST_RETRIED_AT_ONCE).get()).docs) {
    const tries = errand.data().tries + 1;
    const retryAt = now + Math.min(HOUR_MS, MINUTE_MS * 2 ** tries);
    const claim = errand.ref.update({ tries, retryAt }, { lastUpdateTime: errand.updateTime });
    if (await unlessChanged(claim)) await runErrand(server, errand.ref);
  }
}
