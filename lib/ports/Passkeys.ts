export type Passkeys = object;
