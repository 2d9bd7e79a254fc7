/** Carries the sound of one call at a time. */
export interface VoiceTransport {
  join(callId: string): Promise<void>;
  leave(): Promise<void>;
  mute(muted: boolean): Promise<void>;
}
