import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_PLACE } from '@/dev/city/chicago';
import { startSampleRiders } from '@/dev/riders/sampleRiders';
import { startSamples } from '@/dev/samples';
import { startBackend } from '@/dev/stack/backend';
import { serveBrowserApp } from '@/dev/stack/browserApp';
import { ROOT } from '@/dev/stack/folders';
import { runCommand, startTogether } from '@/dev/stack/running';
import { isLanguage } from '@/lib/i18n/languages';

import { ports } from '../support/backend';
import { NEWCOMER, screensLeftOut, SIGNED_IN } from '.';
import { liveALife } from './life';
import { DARK, LIGHT, photograph, SHOTS, walkApart } from './photograph';
import type { Stop } from './stop';
import { everyStop, wayTo } from './walk';

const TOUR = [...SIGNED_IN, NEWCOMER];
const screenOf = ({ name }: Stop) => name.split('-')[0]!;

function refuse(what: string, names: string[]): void {
  if (names.length > 0) throw new Error(`${what}: ${names.join(', ')}.`);
}

runCommand(async (interrupted) => {
  const { positionals: screens, values } = parseArgs({
    allowPositionals: true,
    options: { languages: { type: 'string', default: 'de,ar' }, fonts: { type: 'string' } },
  });
  const languages = values.languages.split(',');
  const fonts = values.fonts?.split(',') ?? [];
  const known = everyStop(TOUR).map(screenOf);
  refuse('The tour leaves out', screensLeftOut());
  refuse(
    'No such screen',
    screens.filter((screen) => !known.includes(screen)),
  );
  refuse(
    'No such language',
    languages.filter((code) => !isLanguage(code)),
  );
  refuse(
    'Not a font scale',
    fonts.filter((scale) => !(Number(scale) > 0)),
  );
  const looks = [
    LIGHT,
    DARK,
    ...languages.filter(isLanguage).map((language) => ({ name: language, language })),
    ...fonts.map((scale) => ({ name: `x${scale}`, fontScale: Number(scale) })),
  ];
  const isWanted = (stop: Stop) => screens.length === 0 || screens.includes(screenOf(stop));

  const stack = await startTogether(async (keep) => {
    keep(await startBackend({ ports, log: console.log }));
    console.log('Exporting the browser app, and making the samples…');
    keep(await startSampleRiders({ ports }));
    const samples = keep(startSamples(ports));
    keep(await serveBrowserApp(ports, interrupted));
    await samples.made;

    console.log('Taking the tour…');
    await walkApart(wayTo(TOUR, isWanted), await liveALife(DEFAULT_PLACE), async (page, stop) => {
      interrupted.throwIfAborted();
      if (isWanted(stop)) await photograph(page, stop.name, looks);
    });
  });
  await stack.stop();
  console.log(`The screenshots are in ${path.relative(ROOT, SHOTS)}.`);
});
