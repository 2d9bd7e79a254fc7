import { type ChangeEvent, type SubmitEvent, useState } from 'react';

import type { Controls } from './controls';
import { useAttempt } from './useAttempt';

export function RideSection({ simulator }: Controls) {
  const [km, setKm] = useState('3');
  const [kmh, setKmh] = useState('20');
  const [here, setHere] = useState(true);
  const { attempt, problem } = useAttempt();

  const followStreets = (event: SubmitEvent) => {
    event.preventDefault();
    void attempt(() => simulator.rideStreets({ km: Number(km), kmh: Number(kmh) }));
  };

  const replayFile = ({ target }: ChangeEvent<HTMLInputElement>) => {
    const file = target.files?.[0];
    // Emptied, so that the same file can be chosen again.
    target.value = '';
    if (file) void attempt(async () => simulator.replay(await file.text(), { here }));
  };

  return (
    <section aria-label="Ride">
      <form className="row" onSubmit={followStreets}>
        <label className="field">
          Length, km
          <input
            type="number"
            step="any"
            value={km}
            onChange={({ target }) => setKm(target.value)}
          />
        </label>
        <label className="field">
          Speed, km/h
          <input
            type="number"
            step="any"
            value={kmh}
            onChange={({ target }) => setKmh(target.value)}
          />
        </label>
        <button className="button main">Follow streets</button>
      </form>
      <div className="row">
        <label className="check">
          <input
            type="checkbox"
            checked={here}
            onChange={({ target }) => setHere(target.checked)}
          />
          Move track to the rider
        </label>
        <label className="button">
          Replay a track…
          <input type="file" accept=".csv,text/csv" onChange={replayFile} />
        </label>
      </div>
      {problem}
    </section>
  );
}
