import type { Fix } from '@/domain/ride/fix';
import { SECOND_MS } from '@/domain/time';

import type { GpsReceiver } from './GpsReceiver';
import type { Activity, PhoneStore } from './phoneStore';
import { type Script, standingFix } from './scripts';
import type { SimulatedClock } from './SimulatedClock';

const TICK_MS = 250;

interface Playback {
  readonly script: Script;
  /** The clock's time at the script's zero. */
  startedAt: number;
  playedMs: number;
  delivered: number;
  resolve(): void;
  reject(error: unknown): void;
}

/** Plays one script at a time, and between scripts gives a standing fix each second. */
export class Player {
  private playback: Playback | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly phone: PhoneStore,
    private readonly clock: SimulatedClock,
    private readonly receiver: GpsReceiver,
  ) {
    this.stop();
  }

  play(script: Script, activity: Activity): Promise<void> {
    this.playback?.resolve();
    return new Promise((resolve, reject) => {
      const startedAt = this.clock.now();
      this.playback = { script, startedAt, playedMs: 0, delivered: 0, resolve, reject };
      this.phone.setState({ activity, progress: 0 });
      this.scheduleTick(this.playback);
    });
  }

  stop(): void {
    this.playback?.resolve();
    this.playback = undefined;
    this.phone.setState({ activity: 'standing', progress: 0 });
    this.schedule(SECOND_MS, () => this.stand());
  }

  /** Reports the rider's place now, and each second from then on. */
  stand(): void {
    this.schedule(SECOND_MS, () => this.stand());
    void this.receiver.deliver([standingFix(this.phone.getState().place, this.clock.now())]);
  }

  /** A script that is playing goes on from where it was. */
  skip(ms: number): void {
    const time = this.clock.now() + ms;
    if (time > this.clock.limit()) {
      throw new RangeError(
        'The clock would be too far ahead of the server. Choose a speed above ×1 before the ride.',
      );
    }
    this.clock.pushTo(time);
    if (this.playback) this.playback.startedAt += ms;
  }

  private schedule(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }

  private scheduleTick(playback: Playback): void {
    const scheduledAt = Date.now();
    this.schedule(TICK_MS, () => {
      // A background tab's timers fire once a second. Anything slower is a stall, not playing time.
      void this.tick(playback, Math.min(Date.now() - scheduledAt, SECOND_MS));
    });
  }

  /** The next tick waits for the app, so a slow page gets a slower ride and no backlog. */
  private async tick(playback: Playback, realMs: number): Promise<void> {
    let failed = false;
    try {
      await this.receiver.deliver(this.advance(playback, realMs));
    } catch (error) {
      failed = true;
      playback.reject(error);
    }
    if (this.playback !== playback) return;
    if (failed || playback.delivered === playback.script.length) this.stop();
    else this.scheduleTick(playback);
  }

  private advance(playback: Playback, realMs: number): Fix[] {
    const { script, startedAt, delivered } = playback;
    const { speed } = this.phone.getState();
    const wishedMs = speed > 1 ? playback.playedMs + realMs * speed : 0;
    const allowedMs = this.clock.limit() - startedAt;
    if (wishedMs > allowedMs) this.phone.setState({ speed: 1, slowedDown: true });
    playback.playedMs = Math.max(Math.min(wishedMs, allowedMs), this.clock.now() - startedAt);

    while ((script[playback.delivered]?.at ?? Infinity) <= playback.playedMs) playback.delivered++;
    const due = script
      .slice(delivered, playback.delivered)
      .map((fix) => ({ ...fix, at: startedAt + fix.at }));

    const newest = due.at(-1);
    // Through a gap in a track the clock trails a little, so that it cannot pass the next fix.
    this.clock.pushTo(newest?.at ?? startedAt + playback.playedMs - SECOND_MS);
    if (newest) {
      const place = { lat: newest.lat, lng: newest.lng };
      this.phone.setState({ place, progress: playback.delivered / script.length });
    }
    return due;
  }
}
