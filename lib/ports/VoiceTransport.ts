/** Carries the sound of one call at a time. Ringing and answering are not its business. */
export interface VoiceTransport {
  /** Begins unmuted. Rejects if there will be no sound, as when the microphone is denied. */
  join(callId: string): Promise<void>;
  /** Also calls off a `join` that is under way. Outside a call it does nothing. */
  leave(): Promise<void>;
  mute(muted: boolean): Promise<void>;
}
