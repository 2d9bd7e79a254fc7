// Expo compiles this file alone; tsx lets it import more TypeScript.
import 'tsx/cjs';

import path from 'node:path';

import config from '../../app.config';

export default { ...config, web: { favicon: path.join(__dirname, '../../assets/favicon.png') } };
