import { spawn } from 'node:child_process';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { FIRST_PORTS, type Ports } from '@/dev/ports';
import { choosePorts } from '@/dev/stack/addresses';
import { startBackend } from '@/dev/stack/backend';
import { serveBrowserApp } from '@/dev/stack/browserApp';
import { ROOT, stackFolder } from '@/dev/stack/folders';
import { runCommand, startTogether, untilEnded } from '@/dev/stack/running';
import { serveStaffSite } from '@/dev/stack/staffSite';

import { chromiumLaunchOptions } from './support/chromium';

const PARTS = ['unit', 'backend', 'e2e'] as const;
type Part = (typeof PARTS)[number];
type Counts = Record<'passed' | 'failed' | 'skipped', number>;

const count = z.number();

const jestReport = z
  .object({
    numPassedTests: count,
    numFailedTests: count,
    numRuntimeErrorTestSuites: count,
    numPendingTests: count,
  })
  .transform((report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    skipped: report.numPendingTests,
  }));

const playwrightReport = z
  .object({ stats: z.object({ expected: count, unexpected: count, flaky: count, skipped: count }) })
  .transform(({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky,
    skipped: stats.skipped,
  }));

function runnerFor(part: Part, extra: string[], reportFile: string): string[] {
  // playwright.config.ts names the same report file.
  if (part === 'e2e') return [require.resolve('@playwright/test/cli'), 'test', ...extra];

  const jest = [require.resolve('jest/bin/jest'), ...extra, '--json', '--outputFile', reportFile];
  return part === 'unit'
    ? [...jest, '--selectProjects', 'logic', 'app']
    : [...jest, '--maxWorkers=2', '--selectProjects', 'backend'];
}

async function runPart(
  part: Part,
  extra: string[],
  ports: Ports,
  interrupted: AbortSignal,
): Promise<Counts> {
  const reportFile = path.join(stackFolder(ports), `${part}.json`);
  await mkdir(stackFolder(ports), { recursive: true });
  await rm(reportFile, { force: true });

  interrupted.throwIfAborted();
  const runner = spawn(process.execPath, runnerFor(part, extra, reportFile), {
    cwd: ROOT,
    stdio: 'inherit',
  });
  interrupted.addEventListener('abort', () => runner.kill('SIGINT'));
  await untilEnded(runner);

  const counts = await readFile(reportFile, 'utf8').then(
    (report) => (part === 'e2e' ? playwrightReport : jestReport).parse(JSON.parse(report)),
    () => ({ passed: 0, failed: 0, skipped: 0 }),
  );
  // A runner that crashed, or found no tests, has failed although no test did.
  return runner.exitCode === 0 ? counts : { ...counts, failed: Math.max(1, counts.failed) };
}

runCommand(async (interrupted) => {
  const [chosen, ...extra] = process.argv.slice(2);
  const parts = PARTS.filter((part) => part === (chosen ?? part));
  if (parts.length === 0) throw new Error(`"${chosen}" is none of: ${PARTS.join(', ')}.`);

  const ports = choosePorts(FIRST_PORTS.test);
  const results: Counts[] = [];
  const run = async (part: Part) => results.push(await runPart(part, extra, ports, interrupted));

  // Fails now, not minutes later, if Chromium is missing.
  if (parts.includes('e2e')) chromiumLaunchOptions();

  const stack = await startTogether(async (keep) => {
    const startServers = async () => {
      if (chosen !== 'unit') keep(await startBackend({ ports, log: console.log }));
      if (!parts.includes('e2e')) return;
      console.log('Exporting the browser app…');
      keep(await serveStaffSite(ports));
      keep(await serveBrowserApp(ports, interrupted));
    };
    // The unit tests need no server, and leave a core free for starting them.
    const first = [startServers(), parts.includes('unit') && run('unit')];
    // Both end before either's failure is thrown, so that nothing is kept after the stop.
    await Promise.allSettled(first);
    await Promise.all(first);
    for (const part of parts) if (part !== 'unit') await run(part);
  });
  await stack.stop();

  const total = (kind: keyof Counts) => results.reduce((sum, counts) => sum + counts[kind], 0);
  console.log(
    `\n${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`,
  );
  if (total('failed') > 0) process.exitCode = 1;
});
