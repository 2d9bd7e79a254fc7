export type CameraAccess = 'allowed' | 'unasked' | 'denied';

/** What the system lets the app do with the camera. */
export interface CameraGate {
  readonly recordsVideo: boolean;
  read(): Promise<CameraAccess>;
  ask(): Promise<CameraAccess>;
  askMicrophone(): Promise<boolean>;
  /** Fires whenever access may have changed behind the app's back. */
  onStale(listener: () => void): () => void;
}
