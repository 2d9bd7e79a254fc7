import type { Backend } from '@/lib/api/backend';
import type { Billing } from '@/lib/ports/Billing';
import type { KeyValueStore } from '@/lib/ports/KeyValueStore';

export const standInBilling = (_backend: Backend, _storage: KeyValueStore): Billing | undefined =>
  undefined;
