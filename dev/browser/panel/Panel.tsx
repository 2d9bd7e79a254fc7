import { useState, useSyncExternalStore } from 'react';

import type { Controls } from './controls';
import { MailSection } from './MailSection';
import { Notices } from './Notices';
import { PhoneSection } from './PhoneSection';
import { PlaceSection } from './PlaceSection';
import { PlaybackSection } from './PlaybackSection';
import { RideSection } from './RideSection';

const roomBeside = window.matchMedia('(min-width: 820px)');

function watchRoom(listener: () => void): () => void {
  roomBeside.addEventListener('change', listener);
  return () => roomBeside.removeEventListener('change', listener);
}

/** Beside the app where it fits, and otherwise a drawer that puts nothing in the page until opened. */
export function Panel(controls: Controls) {
  const fitsBeside = useSyncExternalStore(watchRoom, () => roomBeside.matches);
  const [isOpen, setOpen] = useState(false);
  return (
    <div className={fitsBeside ? 'beside' : 'drawer'} dir="ltr" lang="en">
      {(fitsBeside || isOpen) && (
        <aside aria-label="Simulator">
          <h1>Simulator</h1>
          <MailSection />
          <RideSection {...controls} />
          <PlaybackSection {...controls} />
          <PlaceSection {...controls} />
          <PhoneSection {...controls} />
          <Notices {...controls} />
        </aside>
      )}
      {!fitsBeside && (
        <button
          className="handle"
          aria-label="Simulator"
          aria-expanded={isOpen}
          onClick={() => setOpen(!isOpen)}
        >
          {isOpen && '×'}
        </button>
      )}
    </div>
  );
}
