import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';

import { ROOT } from './folders';

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

interface ExpoOptions {
  readonly stdio: StdioOptions;
  readonly env?: Record<string, string>;
  readonly interrupted?: AbortSignal;
}

export function spawnExpo(words: string[], { stdio, env, interrupted }: ExpoOptions): ChildProcess {
  interrupted?.throwIfAborted();
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...words], {
    cwd: ROOT,
    env: { ...process.env, ...OFFLINE, ...env },
    stdio,
  });
  interrupted?.addEventListener('abort', () => expo.kill());
  return expo;
}
