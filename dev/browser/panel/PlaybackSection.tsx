import { useStore } from 'zustand';

import { MINUTE_MS } from '@/domain/time';

import { Segments } from './Choice';
import type { Controls } from './controls';

const SPEEDS = { '1': '×1', '5': '×5', '20': '×20', '60': '×60' };
const ACTIVITIES = { standing: 'Standing still', waiting: 'Waiting', riding: 'On the move' };

function describeOffset(offsetMs: number): string {
  const minutes = Math.round(Math.abs(offsetMs) / MINUTE_MS);
  if (minutes === 0) return 'Clock on time';
  const span =
    minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  return `Clock ${span} ${offsetMs < 0 ? 'behind' : 'ahead'}`;
}

export function PlaybackSection({ phone, simulator }: Controls) {
  const { activity, progress, speed, slowedDown, clockOffsetMs } = useStore(phone);
  const isPlaying = activity !== 'standing';
  return (
    <section aria-label="Playback">
      <div className="row">
        <p className="field">
          <strong>
            {ACTIVITIES[activity]}
            {isPlaying && ` · ${Math.floor(progress * 100)}%`}
          </strong>
          {describeOffset(clockOffsetMs)}
        </p>
        <button className="button" disabled={!isPlaying} onClick={() => simulator.stop()}>
          Stop
        </button>
      </div>
      <Segments
        label="Playback speed"
        options={SPEEDS}
        value={String(speed)}
        onChange={(times) => simulator.setSpeed(Number(times))}
      />
      {slowedDown && (
        <p role="status" className="notice">
          Back at ×1: if the clock ran further ahead, the server would refuse the ride. Choose a
          speed before Start Ride, so that the ride begins in the past.
        </p>
      )}
    </section>
  );
}
