import { Mutex } from 'async-mutex';
import { getAuth } from 'firebase-admin/auth';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  type CallableInput,
  type CallableName,
  type CallableOutputs,
  functionFor,
} from '@/domain/callables';
import type { CollectionName } from '@/domain/collections';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { MINUTE_MS } from '@/domain/time';

import { EMULATOR_API_KEY } from '../emulatedBackend';
import { type Ports, PROJECT_ID } from '../ports';
import { functionUrl, localUrl } from '../stack/addresses';
import { adminApp } from './adminApp';

const DOCUMENTS = `projects/${PROJECT_ID}/databases/(default)/documents`;
/** An ID token lasts an hour. */
const RENEW_AFTER_MS = 45 * MINUTE_MS;
const PATIENCE_MS = MINUTE_MS;

type Value = string | number | Date | null;

export interface Write {
  readonly collection: CollectionName;
  readonly id: string;
  readonly data: Readonly<Record<string, Value>>;
}

function toRestValue(value: Value): object {
  if (value === null) return { nullValue: null };
  if (value instanceof Date) return { timestampValue: value.toISOString() };
  if (typeof value === 'string') return { stringValue: value };
  return Number.isInteger(value) ? { integerValue: value } : { doubleValue: value };
}

function toRestWrite({ collection, id, data }: Write): object {
  const fields = Object.entries(data).map(([name, value]) => [name, toRestValue(value)]);
  return {
    update: { name: `${DOCUMENTS}/${collection}/${id}`, fields: Object.fromEntries(fields) },
    updateTransforms: [{ fieldPath: 'updatedAt', setToServerValue: 'REQUEST_TIME' }],
  };
}

/**
 * A rider signed in to the emulators over plain HTTP. Rules apply as they do to the app, and
 * hundreds can run at once, where as many SDK clients would stall the emulator.
 */
export class RestAccount {
  private session: { idToken: string; since: number } | undefined;
  private readonly turn = new Mutex();
  private committedAt = -Infinity;

  constructor(
    private readonly ports: Ports,
    readonly uid: string,
  ) {}

  async call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutputs[Name]> {
    const url = functionUrl(this.ports, functionFor(name));
    const reply = await this.post<{ result: CallableOutputs[Name] }>(
      url,
      { data: { name, input } },
      await this.idToken(),
    );
    return reply.result;
  }

  /** Sets the documents together, each with the server's time as `updatedAt`, once rules allow. */
  commit(writes: readonly Write[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      const earlyMs = this.committedAt + LIVE_LIMITS.soonestRewriteMs - Date.now();
      if (earlyMs >= 0) await sleep(earlyMs + 1);
      const url = localUrl(this.ports.firestore, `/v1/${DOCUMENTS}:commit`);
      await this.post(url, { writes: writes.map(toRestWrite) }, await this.idToken());
      this.committedAt = Date.now();
    });
  }

  private async idToken(): Promise<string> {
    if (!this.session || Date.now() - this.session.since > RENEW_AFTER_MS) {
      const path = `/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${EMULATOR_API_KEY}`;
      const { idToken } = await this.post<{ idToken: string }>(localUrl(this.ports.auth, path), {
        token: await getAuth(adminApp(this.ports)).createCustomToken(this.uid),
        returnSecureToken: true,
      });
      this.session = { idToken, since: Date.now() };
    }
    return this.session.idToken;
  }

  private async post<Reply>(url: string, body: object, idToken?: string): Promise<Reply> {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    if (!response.ok)
      throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
    return (await response.json()) as Reply;
  }
}
