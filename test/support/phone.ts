import type { Fix } from '@/domain/ride/fix';
import { createBucketStore, type PutFile } from '@/lib/adapters/media/bucketStore';
import type { Api } from '@/lib/api';
import { ApiError } from '@/lib/api/errors';
import type { Notice } from '@/lib/ports/LocationSource';
import type { PickedFile } from '@/lib/ports/MediaPicker';
import { type Runtime, startRuntime } from '@/lib/services/runtime';
import type { Device } from '@/lib/services/Services';

import { PhoneFiles } from './phoneMedia';
import { apiOf, type Line, never, ServerAccount } from './phoneServer';
import { PhoneStorage } from './phoneStorage';

/** One run of the app. Once it is dead, nothing that it asks of the phone happens or returns. */
class Run {
  alive = true;
  runtime?: Runtime;
  onFixes?: (fixes: readonly Fix[]) => Promise<void>;
  onRider?: (riderId: string | null) => void;
  onNetwork?: (online: boolean) => void;

  async act<Result>(effect: () => Result | Promise<Result>): Promise<Result> {
    return this.alive ? effect() : never();
  }

  listen<Name extends 'onRider' | 'onNetwork'>(name: Name, listener: this[Name]) {
    this[name] = listener;
    return () => void delete this[name];
  }
}

export const clearLine: Line = async (_, serve) => serve();

/** A phone and its server in memory. The app's real services run on it, and can be killed. */
export class MemoryPhone {
  readonly storage = new PhoneStorage();
  readonly files = new PhoneFiles();
  readonly goneRiders: string[] = [];
  readonly notices = new Map<string, Notice>();
  /** When each alert that the system holds for later is due. */
  readonly scheduled = new Map<string, number>();
  /** The name of each request that left the phone. */
  readonly requests: string[] = [];
  line = clearLine;
  /** Carries an upload's bytes, and gives the bucket's answer. */
  uplink: PutFile = async () => 200;
  pickedWhileClosed: PickedFile[] = [];
  voice: Device['voice'];
  riderId: string | null = 'ann';
  clockErrorMs = 0;
  locating = false;
  /** Makes the system refuse to switch location on or off. */
  locationStuck = false;
  writes = 0;
  /** The app dies in place of the storage write with this number. */
  fatalWrite = Infinity;
  private online = true;
  private ids = 0;
  private run = new Run();
  private readonly accounts = new Map<string, ServerAccount>();

  readonly now = () => Date.now() + this.clockErrorMs;

  get alive() {
    return this.run.alive;
  }

  get runtime() {
    if (!this.run.runtime) throw new Error('The app has not been launched');
    return this.run.runtime;
  }

  get device() {
    return this.deviceFor(this.run);
  }

  get session() {
    const account = this.runtime.account.getState();
    if (account.phase !== 'open') throw new Error(`The account is ${account.phase}`);
    return account.session;
  }

  server(riderId = 'ann') {
    if (!this.accounts.has(riderId)) this.accounts.set(riderId, new ServerAccount());
    return this.accounts.get(riderId)!;
  }

  /** Starts the app. The sign-in service stays silent until `confirmRider`. */
  launch() {
    this.kill();
    this.run = new Run();
    this.run.runtime = startRuntime(this.apiFor(this.run), this.deviceFor(this.run));
  }

  kill() {
    this.run.alive = false;
  }

  confirmRider(riderId = this.riderId) {
    this.riderId = riderId;
    this.run.onRider?.(riderId);
  }

  setOnline(online: boolean) {
    this.online = online;
    this.run.onNetwork?.(online);
  }

  async deliver(fixes: readonly Fix[]) {
    if (this.locating && this.alive) await this.run.onFixes?.(fixes);
  }

  private apiFor(run: Run): Api {
    const line: Line = (name, serve) =>
      run.act(() => {
        if (!this.online) throw new ApiError('unreachable');
        this.requests.push(name);
        return this.line(name, serve);
      });
    const auth: Partial<Api['auth']> = {
      signOut: () => run.act(() => this.confirmRider(null)),
      isAccountGone: async (riderId) => this.goneRiders.includes(riderId),
      watchRider: (listener) => run.listen('onRider', listener),
    };
    return { auth, asRider: (riderId) => apiOf(this.server(riderId), line) } as Api;
  }

  private deviceFor(run: Run): Device {
    const write = (effect: () => Promise<void>) => {
      if (run.alive && ++this.writes === this.fatalWrite) this.kill();
      return run.act(effect);
    };
    const locate = (locating: boolean) =>
      run.act(() => {
        if (this.locationStuck && locating !== this.locating) throw new Error('Location refused');
        this.locating = locating;
      });
    const silent = () => () => undefined;
    const { files } = this;

    return {
      voice: this.voice,
      storage: {
        getItem: (key) => run.act(() => this.storage.getItem(key)),
        getAllKeys: () => run.act(() => this.storage.getAllKeys()),
        setItem: (key, value) => write(() => this.storage.setItem(key, value)),
        multiRemove: (keys) => write(() => this.storage.multiRemove(keys)),
      },
      clock: { now: this.now },
      random: { id: () => `id-${++this.ids}`, fraction: () => 0.5 },
      location: {
        readPermissions: async () => ({ access: 'precise', always: false }),
        askWhileUsing: async () => undefined,
        askAlways: never,
        openSystemSettings: never,
        onPermissionsStale: silent,
        findRoughly: never,
        watch: silent,
        deliverTo: (receiver) => void (run.onFixes = receiver),
        startRecording: () => locate(true),
        stopRecording: () => locate(false),
      },
      motion: { watch: silent },
      files: {
        uriOf: files.uriOf,
        namesIn: (folder) => run.act(() => files.namesIn(folder)),
        keep: (uri, path) => run.act(() => files.keep(uri, path)),
        edit: (path, work) => run.act(() => files.edit(path, work)),
        remove: (path) => run.act(() => files.remove(path)),
        bytesAt: (uri) => run.act(() => files.bytesAt(uri)),
        dropCached: (uri) => run.act(() => files.dropCached(uri)),
      },
      darkroom: files,
      picker: { pick: never, recover: () => run.act(() => this.pickedWhileClosed.splice(0)) },
      camera: {
        recordsVideo: true,
        read: async () => 'allowed',
        ask: async () => 'allowed',
        askMicrophone: async () => true,
        onStale: silent,
      },
      mediaStore: (api, riderId) =>
        createBucketStore(api, async (request) => {
          const status = await run.act(() => this.uplink(request));
          if (status !== 200) return status;
          await run.act(() => this.requests.push('put'));
          this.server(riderId).files.set(request.uploadUrl, files.at(request.uri));
          return status;
        }),
      network: {
        watchMobileData: (listener) => {
          listener(false);
          return silent();
        },
        watch: (listener) => {
          listener(this.online);
          return run.listen('onNetwork', listener);
        },
      },
      alerts: {
        readAccess: async () => 'allowed',
        onAccessStale: silent,
        schedule: (id, _, at) => run.act(() => void this.scheduled.set(id, at)),
        cancel: (id) => run.act(() => void this.scheduled.delete(id)),
        ask: async () => undefined,
        show: (id, notice) => run.act(() => void this.notices.set(id, notice)),
        onOpen: silent,
        dismiss: (id) => run.act(() => void this.notices.delete(id)),
      },
    };
  }
}
