import type { ComponentType } from 'react';

/** Moments are milliseconds since 1970, and are picked in the phone's time zone. */
export interface DateFieldProps {
  /** For screen readers. The form draws the visible label. */
  readonly label: string;
  readonly value: number;
  /** A picker may hold only the day to these two, so the form checks them as well. */
  readonly earliest: number;
  readonly latest: number;
  onChange(at: number): void;
}

/** The system's way to pick a day and a time. */
export type DateField = ComponentType<DateFieldProps>;
