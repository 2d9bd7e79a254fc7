import type { ComponentType } from 'react';

/** The system's way to pick a day and a time. */
export type DateField = ComponentType<{ readonly label: string }>;
