import { type SubmitEvent, useState } from 'react';
import { useStore } from 'zustand';

import { type LatLng, metresBetween } from '@/domain/geo/point';

import { DEFAULT_PLACE } from '../../city/chicago';
import { Menu } from './Choice';
import type { Controls } from './controls';
import { useAttempt } from './useAttempt';

const PRESETS: Record<string, LatLng> = {
  'The Loop': DEFAULT_PLACE,
  'Lincoln Park': { lat: 41.9183, lng: -87.6386 },
  'Wicker Park': { lat: 41.9105, lng: -87.6775 },
  'Hyde Park': { lat: 41.7995, lng: -87.5935 },
  'Dublin (no streets)': { lat: 53.3498, lng: -6.2603 },
};
const NAMES = Object.fromEntries(Object.keys(PRESETS).map((name) => [name, name]));

function parsePlace(text: string): LatLng {
  const [lat, lng, ...rest] = text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(Number);
  if (lat === undefined || lng === undefined || rest.length > 0) {
    throw new Error('Type a latitude and a longitude, such as 41.89, -87.63.');
  }
  return { lat, lng };
}

export function PlaceSection({ phone, simulator }: Controls) {
  const place = useStore(phone, (state) => state.place);
  const [typed, setTyped] = useState('');
  const { attempt, problem } = useAttempt();
  const preset = Object.entries(PRESETS).find(([, at]) => metresBetween(at, place) < 1);

  const moveToTyped = (event: SubmitEvent) => {
    event.preventDefault();
    void attempt(() => {
      simulator.moveTo(parsePlace(typed));
      setTyped('');
    });
  };

  return (
    <section aria-label="Whereabouts">
      <Menu
        label="Place"
        options={NAMES}
        value={preset?.[0] ?? 'Elsewhere'}
        onChange={(name) => attempt(() => simulator.moveTo(PRESETS[name] ?? place))}
      />
      <form className="setting" onSubmit={moveToTyped}>
        <label htmlFor="typed-place">Lat, lng</label>
        <div className="row">
          <input
            id="typed-place"
            type="text"
            value={typed}
            placeholder={`${place.lat.toFixed(4)}, ${place.lng.toFixed(4)}`}
            onChange={({ target }) => setTyped(target.value)}
          />
          <button className="button">Move</button>
        </div>
      </form>
      {problem}
    </section>
  );
}
