/** The ways in which a phone saves power at the cost of fixes. */
export interface PowerLimits {
  readonly saver: boolean;
  /** Android's battery optimisation of this app. Null on other systems. */
  readonly optimised: boolean | null;
}

export interface PowerState {
  read(): Promise<PowerLimits>;
  /** Fires whenever the limits may have changed. */
  onStale(listener: () => void): () => void;
  openSettings(limit: keyof PowerLimits): Promise<void>;
}
