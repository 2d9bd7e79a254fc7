import type { Phone } from '../e2e/Phone';
import type { Life } from './life';

type Screen = keyof ReactNavigation.RootParamList;
type Words = string | RegExp;

/** The name of a control to tap, or anything else to do. */
export type Step = Words | ((phone: Phone, life: Life) => Promise<unknown>);

export interface Stop {
  /** A screen, or after a dash one of its sheets or states. */
  readonly name: Screen | `${Screen}-${string}`;
  readonly by: readonly Step[];
  /** A text that is there once the stop has its data, unless it has no texts. */
  readonly shows: Words | null;
  /** The stops that are reached from this one, in turn. */
  readonly onward: readonly Stop[];
  readonly back: readonly Step[];
}

export const leftBy =
  (...back: Step[]) =>
  (name: Stop['name'], by: Step | Step[], shows: Stop['shows'], ...onward: Stop[]): Stop => ({
    name,
    by: [by].flat(),
    shows,
    onward,
    back,
  });

export const page = leftBy('Back');
export const sheet = leftBy('Close');
export const dialog = leftBy('Cancel');
/** Takes the place of what was showing, as a tab does. */
export const view = leftBy();

export const typing =
  (field: string, text: string): Step =>
  (phone) =>
    phone.field(field).fill(text);

export const awaiting =
  (button: string): Step =>
  (phone) =>
    phone.button(button).waitFor();
