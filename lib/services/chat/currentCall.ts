import type { CallState } from '@/domain/chat/call';
import type { Failure } from '@/lib/api/errors';

const STEPS = ['dialling', 'incoming', 'answering', 'connecting', 'connected'] as const;

export type CallEnding = Exclude<CallState, 'ringing' | 'active'> | 'failed';

/** A call as this phone lives it. */
export interface CurrentCall {
  readonly id: string;
  readonly partnerId: string;
  readonly status: (typeof STEPS)[number] | CallEnding;
  /** Why it failed, if the server was the reason. */
  readonly failure?: Failure | null;
  /** On the phone's own clock. */
  readonly connectedAt?: number;
  readonly muted?: boolean;
}

export const isUnderWay = (call: CurrentCall | null): boolean =>
  STEPS.some((step) => step === call?.status);
