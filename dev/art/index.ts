import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { ICONS, renderIcon } from './icons';

for (const [name, icon] of Object.entries(ICONS)) {
  writeFileSync(path.join(__dirname, '../../assets', name), renderIcon(icon).asPng());
  console.log(`Wrote assets/${name}`);
}
