import path from 'node:path';

import { Linter } from 'eslint';

const ROOT = path.join(__dirname, '..');
const config = jest.requireActual<Linter.Config[]>('../eslint.config');

const complaints = (file: string, imported: string) =>
  new Linter({ cwd: ROOT })
    .verify(`import '${imported}';\n`, config, path.join(ROOT, file))
    .map(({ message }) => message);

test.each([
  ['components/ui/New.tsx', '@/app/Root', 'Imports run'],
  ['lib/services/new.ts', '../hooks/useTheme', 'Imports run'],
  ['lib/api/new.ts', '@/lib/services/runtime', 'Imports run'],
  ['domain/new.ts', '@/constants/colors', 'Only domain/ is shared'],
  ['functions/src/new.ts', '@/lib/api/errors', 'Only domain/ is shared'],
  ['app/New.tsx', '@/lib/adapters/netInfo', 'Entries hand adapters in'],
  ['index.ts', './dev/ports', 'without dev/ and test/'],
  ['lib/adapters/new.ts', '@/dev/ports', 'without dev/ and test/'],
  ['functions/src/new.ts', '@/test/support/phone', 'without dev/ and test/'],
  ['app/New.tsx', 'firebase/auth', 'Only lib/api'],
  ['lib/hooks/new.ts', '@firebase/firestore', 'Only lib/api'],
  ['lib/services/new.ts', 'firebase/firestore', 'Only lib/api'],
  ['domain/new.ts', 'firebase-admin', 'Only lib/api'],
  ['lib/services/new.ts', 'react-native', 'without React or Expo'],
])('%s may not import %s', (file, imported, reason) => {
  expect(complaints(file, imported)).toContainEqual(expect.stringContaining(reason));
});

test.each([
  ['app/New.tsx', '@/lib/hooks/useTheme'],
  ['lib/api/new.ts', 'firebase/auth'],
  ['functions/src/new.ts', '@/domain/time'],
  ['lib/services/__tests__/new.test.ts', '@/test/support/phone'],
])('%s may import %s', (file, imported) => {
  expect(complaints(file, imported)).toEqual([]);
});
