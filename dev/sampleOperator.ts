import type { Operator } from '@/lib/services/Services';

export const SAMPLE_OPERATOR: Operator = {
  linkBase: 'voltflock://',
  privacyUrl: 'https://voltflock.test/privacy',
  childSafetyUrl: 'https://voltflock.test/child-safety',
  email: 'team@voltflock.test',
};
