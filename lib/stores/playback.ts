export const AUTOPLAY_CHOICES = ['wifi', 'always', 'never'] as const;

export interface Playback {
  readonly autoplay: (typeof AUTOPLAY_CHOICES)[number];
}

export const USUAL_PLAYBACK: Playback = { autoplay: 'wifi' };
