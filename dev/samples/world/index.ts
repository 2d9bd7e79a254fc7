import type { Habit, Sample } from '../stage';

export const samples: readonly Sample[] = [];
export const habits: readonly Habit[] = [];
