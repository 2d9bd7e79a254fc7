import path from 'node:path';

import { LIGHTS } from '../../art/pictures/lights';
import type { Picture } from '../../art/pictures/render';
import { lakefront } from '../../art/pictures/scenes';
import { LOOKS } from '../looks';

/** `npm run make:clip` writes the file. */
export const CLIP = {
  file: path.join(__dirname, 'clip.mp4'),
  width: 640,
  seconds: 6,
  framesPerS: 30,
  frameAt: (beat: number): Picture => ({
    drawing: lakefront(LIGHTS.dusk, [LOOKS.volt_jules], beat),
    crop: 'tall',
  }),
};
