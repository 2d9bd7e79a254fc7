import type { Phone } from '../e2e/Phone';
import type { Life } from './life';
import type { Step, Stop } from './stop';

const CONTROLS = ['button', 'tab', 'radio', 'switch'] as const;

function take(step: Step, phone: Phone, life: Life): Promise<unknown> {
  if (typeof step === 'function') return step(phone, life);
  // The last is the one on top.
  return CONTROLS.map((role) => phone.page.getByRole(role, { name: step, exact: true }))
    .reduce((one, other) => one.or(other))
    .last()
    .click();
}

/** Goes to each stop by tapping, as a rider would, and back again. */
export async function walk(
  stops: readonly Stop[],
  phone: Phone,
  life: Life,
  visit: (stop: Stop) => Promise<unknown>,
): Promise<void> {
  for (const stop of stops) {
    for (const step of stop.by) await take(step, phone, life);
    if (stop.shows) await phone.text(stop.shows).waitFor();
    await visit(stop);
    await walk(stop.onward, phone, life, visit);
    for (const step of stop.back) await take(step, phone, life);
  }
}

export const everyStop = (stops: readonly Stop[]): Stop[] =>
  stops.flatMap((stop) => [stop, ...everyStop(stop.onward)]);

/** The wanted stops, and those on the way to them. */
export const wayTo = (stops: readonly Stop[], isWanted: (stop: Stop) => boolean): Stop[] =>
  stops
    .map((stop) => ({ ...stop, onward: wayTo(stop.onward, isWanted) }))
    .filter((stop) => isWanted(stop) || stop.onward.length > 0);
