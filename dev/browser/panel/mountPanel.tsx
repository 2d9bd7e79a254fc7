import './panel.css';

import { createRoot } from 'react-dom/client';

import { PALETTES } from '@/constants/colors';

import type { Controls } from './controls';
import { Panel } from './Panel';

/** The panel has a root of its own, so it outlives a crash of the app. */
export function mountPanel(controls: Controls): void {
  const host = document.createElement('div');
  host.id = 'simulator-panel';
  const { light, dark } = PALETTES.glass;
  for (const name of Object.keys(light) as (keyof typeof light)[]) {
    host.style.setProperty(`--${name}`, `light-dark(${light[name]}, ${dark[name]})`);
  }
  document.body.append(host);
  createRoot(host).render(<Panel {...controls} />);
}
