// Expo compiles this file alone; tsx lets it import more TypeScript.
import 'tsx/cjs';

export { default } from '../../app.config';
