import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const mockStartApp = jest.fn();
jest.mock('@/app/startApp', () => ({ startApp: mockStartApp }));
jest.mock('@/lib/adapters/phoneServices', () => ({
  createPhoneServices: (given: object) => given,
}));
jest.mock('@/lib/api/backend', () => ({ connectBackend: (given: object) => given }));

const SETTINGS = Object.keys(
  parseEnv(readFileSync(path.join(__dirname, '../.env.example'), 'utf8')),
);
const ALL = Object.fromEntries(SETTINGS.map((name) => [name, `${name} value`]));

function startWith(settings: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  jest.isolateModules(() => jest.requireActual('../index'));
}

afterEach(() => {
  mockStartApp.mockClear();
  jest.restoreAllMocks();
});

test('stops without settings, naming every one that .env.example lists', () => {
  expect(() => startWith({})).toThrow(new RegExp(`Missing settings: ${SETTINGS.join(', ')}$`));
  expect(mockStartApp).not.toHaveBeenCalled();
});

test.each(SETTINGS)('names only %s when that one is blank', (name) => {
  expect(() => startWith({ ...ALL, [name]: ' ' })).toThrow(new RegExp(`settings: ${name}$`));
});

test('starts with all of them, and hands each on', () => {
  startWith(ALL);
  const [{ connect, mapboxToken, operator }] = mockStartApp.mock.lastCall;
  expect(operator).toEqual({
    linkBase: `https://${ALL.EXPO_PUBLIC_PASSKEY_DOMAIN}/open/`,
    privacyUrl: ALL.EXPO_PUBLIC_PRIVACY_URL,
    childSafetyUrl: ALL.EXPO_PUBLIC_CHILD_SAFETY_URL,
    email: ALL.EXPO_PUBLIC_CONTACT_EMAIL,
  });
  expect({ ...connect(), mapboxToken }).toEqual({
    apiKey: ALL.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: ALL.EXPO_PUBLIC_FIREBASE_APP_ID,
    projectId: ALL.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    mapboxToken: ALL.EXPO_PUBLIC_MAPBOX_TOKEN,
  });
});
