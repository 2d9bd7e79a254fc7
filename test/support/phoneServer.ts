import { CALLABLE_INPUTS, type CallableInput, type CallableName } from '@/domain/callables';
import { FEED_INPUTS } from '@/domain/feed/callables';
import type { LivePosition } from '@/domain/live/position';
import { filesOf } from '@/domain/media/media';
import type { PrivateArea } from '@/domain/privacy/privateArea';
import { judgeRide } from '@/domain/ride/judge';
import { unpackFixes } from '@/domain/ride/packedFixes';
import { isKept, type Verdict } from '@/domain/ride/ride';
import { type RideUpload, rideUploadSchema } from '@/domain/ride/upload';
import { type Preferences, PRIVATE_BY_DEFAULT } from '@/domain/rider/preferences';
import { rankLevelFor } from '@/domain/rider/ranks';
import type { RiderApi } from '@/lib/api';
import { ApiError } from '@/lib/api/errors';

export const never = () => new Promise<never>(() => undefined);

/** Carries one request: it may delay it, fail before `serve`, or lose the reply after. */
export type Line = <Reply>(name: string, serve: () => Reply) => Promise<Reply>;

/** What the server holds for one rider. */
export class ServerAccount {
  preferences: Preferences | null = { lang: 'en', units: 'km', ...PRIVATE_BY_DEFAULT };
  readonly areas = new Map<string, PrivateArea>();
  readonly circles = new Set<string>();
  readonly rides = new Map<string, Verdict>();
  readonly posts = new Map<string, CallableInput<'publishPost'>>();
  /** The rider's folder of the bucket, by address. */
  readonly files = new Map<string, Buffer>();
  positionsPublished = 0;
  onPublish?: (position: LivePosition, liveId: string, geohash: string | null) => void;
  isLive = false;
  private readonly deleted = new Set<string>();

  totals() {
    const counted = [...this.rides.values()].filter(({ outcome }) => outcome === 'counted');
    const totalKm = counted.reduce((sum, ride) => sum + ride.distanceKm, 0);
    return { totalKm, rideCount: counted.length, rankLevel: rankLevelFor(totalKm) };
  }

  submit(upload: RideUpload) {
    if (!rideUploadSchema.safeParse(upload).success) throw new ApiError('invalid_input');
    const { id, legs, fixes } = upload;
    const verdict = this.rides.get(id) ?? judgeRide(legs, unpackFixes(fixes));
    if (isKept(verdict.outcome) && !this.deleted.has(id)) this.rides.set(id, verdict);
    const { outcome, flag, distanceKm } = verdict;
    return { outcome, flag, distanceKm, totals: this.totals() };
  }

  publish(post: CallableInput<'publishPost'>) {
    if (!FEED_INPUTS.publishPost.safeParse(post).success) throw new ApiError('invalid_input');
    if (!filesOf(post.media).every((url) => this.files.has(url)))
      throw new ApiError('foreign_media');
    if (!this.posts.has(post.id)) this.posts.set(post.id, post);
    return { post: null };
  }

  delete(id: string) {
    this.rides.delete(id);
    this.deleted.add(id);
    return { totals: this.totals() };
  }
}

/** Passes for a request that is never answered, and for the way to stop a silent listener. */
const silence = () => Object.assign(() => undefined, { then: never, catch: never, finally: never });

function partly<Name extends keyof RiderApi>(methods: Partial<RiderApi[Name]>) {
  const get = (known: object, name: string | symbol) => Reflect.get(known, name) ?? silence;
  return new Proxy(methods, { get }) as RiderApi[Name];
}

export function apiOf(account: ServerAccount, line: Line): RiderApi {
  /** Checks the input as the server does, and answers with nothing. */
  const accepting = (name: CallableName) => (input: unknown) =>
    line(name, () => void CALLABLE_INPUTS[name].parse(input) as never);
  const served: Partial<RiderApi> = {
    preferences: partly<'preferences'>({
      get: () => line('getPreferences', () => account.preferences),
      update: (change) =>
        line('updatePreferences', () => {
          account.preferences &&= { ...account.preferences, ...change };
        }),
    }),
    privateAreas: partly<'privateAreas'>({
      list: () => line('listAreas', () => [...account.areas.values()]),
      save: (area) => line('saveArea', () => void account.areas.set(area.id, area)),
      remove: (id) => line('removeArea', () => void account.areas.delete(id)),
      hiddenEnds: () => line('getHiddenEnds', () => [...account.circles]),
      hideEnds: (circles) =>
        line('hideEnds', () => {
          circles.forEach((circle) => account.circles.add(circle));
          return null;
        }),
    }),
    rides: partly<'rides'>({
      submit: (upload) => line('submitRide', () => account.submit(upload)),
      remove: (id) => line('deleteRide', () => account.delete(id)),
    }),
    social: partly<'social'>({ changeTie: () => line('changeTie', () => null) }),
    feed: partly<'feed'>({
      publishPost: (post) => line('publishPost', () => account.publish(post)),
      editPost: accepting('editPost'),
      deletePost: accepting('deletePost'),
      setLike: accepting('setLike'),
      addComment: accepting('addComment'),
      deleteComment: accepting('deleteComment'),
    }),
    routes: partly<'routes'>({
      saveRoute: accepting('saveRoute'),
      deleteRoute: accepting('deleteRoute'),
    }),
    riders: partly<'riders'>({ update: accepting('updateProfile') }),
    media: {
      signUpload: ({ id }) =>
        line('signUpload', () => {
          const url = `https://bucket.test/${id}`;
          return { url, uploadUrl: url, headers: {} };
        }),
      removeUpload: ({ url }) =>
        line('removeUpload', () => {
          account.files.delete(url);
          return null;
        }),
    },
    presence: partly<'presence'>({
      serverTime: () => line('tellTime', () => Date.now()),
      open: (appearanceId) => line('openLive', () => `live-${appearanceId}`),
      publish: (liveId, position, geohash) =>
        line('publish', () => {
          account.positionsPublished++;
          account.onPublish?.(position, liveId, geohash);
          account.isLive = true;
        }),
      close: () => line('closeLive', () => void (account.isLive = false)),
    }),
  };
  const get = (known: object, name: string | symbol) => Reflect.get(known, name) ?? partly({});
  return new Proxy(served, { get }) as RiderApi;
}
