export type PowerState = object;
