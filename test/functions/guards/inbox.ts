import type { Guards } from './guard';

export const INBOX = {
  setPushToken: { input: { token: 'phone-1', active: true }, wrong: [{ token: '' }] },
} satisfies Guards;
