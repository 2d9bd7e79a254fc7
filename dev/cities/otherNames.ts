import { foldName } from '../../domain/cities/foldName';
import type { Place } from './places';

/** Smaller towns are seldom listed under an English name that differs from their own. */
const ENGLISH_NAME_POPULATION = 150_000;
/** Capitals of countries and regions, such as Venice, often are at any size. */
const SEATS = new Set(['PPLC', 'PPLA']);

/** Locales name writing systems, some of which are several of Unicode's scripts. */
const UNICODE_SCRIPTS: Readonly<Record<string, readonly string[]>> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira'],
  Kore: ['Hang'],
};

/** GeoNames' alternate names carry no language, so the country's script picks the local ones. */
function localNames({ alternateNames = [], countryCode, population, featureCode }: Place) {
  const script = new Intl.Locale('und', { region: countryCode }).maximize().script ?? 'Latn';
  if (script === 'Latn') {
    if (population < ENGLISH_NAME_POPULATION && !SEATS.has(featureCode)) return [];
    // Names in lower case are machine transliterations, and those in capitals are airport codes.
    return alternateNames.filter((name) => /^(?=\p{sc=Latn})\p{Lu}.*\p{Ll}/u.test(name));
  }
  const letters = (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{scx=${name}}`);
  const inScript = new RegExp(`^[${letters.join('')}]\\P{sc=Latn}*$`, 'u');
  return alternateNames.filter((name) => inScript.test(name));
}

const saintSpellings = (name: string) => [
  name.replace(/\b(saint|sankt|sint) /, 'st '),
  name.replace(/\bsainte /, 'ste '),
  name.replace(/\bst /, 'saint '),
];

/** The folded names, besides the listed one, under which a rider may look for a city. */
export function otherNames(place: Place): string[] {
  const listed = foldName(place.name);
  // Where umlauts are written out, "Muenster" is a proper spelling of Münster.
  const writtenOut = /[äöü]/i.test(place.name) && place.asciiName ? [place.asciiName] : [];
  const names = [...saintSpellings(listed), ...writtenOut, ...localNames(place)].map(foldName);
  return [...new Set(names)].filter((name) => name && name !== listed).sort();
}
