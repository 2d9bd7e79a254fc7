import { doc, type Firestore, onSnapshot } from 'firebase/firestore';
import { EventEmitter, on } from 'node:events';

/** Yields each row that reaches the client, then 'left' or the code that ends the listener. */
export function watchPosition(client: Firestore, path: string) {
  const sightings = new EventEmitter();
  const queue = on(sightings, 'sighting');
  const stop = onSnapshot(
    doc(client, path),
    (found) => sightings.emit('sighting', found.data()?.row ?? 'left'),
    (error) => sightings.emit('sighting', error.code),
  );
  return { stop, next: async () => (await queue.next()).value[0] };
}
