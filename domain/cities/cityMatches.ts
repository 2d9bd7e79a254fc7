import { type CityRow, cityTable, NAME_END } from './cityTable';
import { foldName } from './foldName';

/**
 * A match scores its weight times the population. So a closer match comes first among cities of
 * like size, yet a small town called San does not bury Santiago.
 */
const WEIGHT = { name: 50, otherName: 10, nameStart: 1, wordStart: 0.1, otherNameStart: 0.02 };
/** "san a" means San Antonio sooner than a San-something in Argentina. */
const WITH_AREA = 0.01;
/** More than any name and area hold together. It bounds the work for pasted text. */
const MAX_WORDS = 24;

/** Folded text in which a space leads every word, so that `includes` finds words' starts. */
interface SearchText {
  /** For each city, its names: " munich| munchen|". */
  readonly cities: readonly string[];
  readonly areas: readonly string[];
}

/** One way to split what was typed into a name and the words of an area. */
interface Reading {
  readonly name: string;
  readonly areaWords: readonly string[];
}

let searchText: SearchText | undefined;

function makeSearchText(): SearchText {
  const { cities, areas, countries } = cityTable();
  return {
    cities: cities.map((row) => {
      const otherNames = row[6]?.split(NAME_END) ?? [];
      return ` ${[foldName(row[1])].concat(otherNames).join(`${NAME_END} `)}${NAME_END}`;
    }),
    areas: areas.map((area) => ` ${foldName([...area, ...(countries[area[0]] ?? [])].join(' '))}`),
  };
}

function nameWeight(names: string, typed: string): number {
  const at = names.indexOf(typed);
  if (at < 0) return 0;
  if (at === 0 && names[typed.length] === NAME_END) return WEIGHT.name;
  if (names.includes(NAME_END + typed + NAME_END)) return WEIGHT.otherName;
  if (at === 0) return WEIGHT.nameStart;
  return at < names.indexOf(NAME_END) ? WEIGHT.wordStart : WEIGHT.otherNameStart;
}

function readingWeight(names: string, area: string, { name, areaWords }: Reading): number {
  if (areaWords.length === 0) return nameWeight(names, name);
  const endsOnWord = names.includes(name + NAME_END) || names.includes(`${name} `);
  const fits = endsOnWord && areaWords.every((word) => area.includes(word));
  return fits ? nameWeight(names, name) * WITH_AREA : 0;
}

/** Every city that the typed text could mean, the likeliest first. */
export function cityMatches(typed: string): CityRow[] {
  const words = ` ${foldName(typed)}`.match(/ [^ ]+/g);
  if (!words || words.length > MAX_WORDS) return [];
  const readings = words.map((_, last) => ({
    name: words.slice(0, last + 1).join(''),
    areaWords: words.slice(last + 1),
  }));

  const text = (searchText ??= makeSearchText());
  const matches: { row: CityRow; score: number }[] = [];
  cityTable().cities.forEach((row, index) => {
    const names = text.cities[index];
    if (!names?.includes(words[0])) return;
    const area = text.areas[row[5]] ?? '';
    const weight = Math.max(...readings.map((reading) => readingWeight(names, area, reading)));
    if (weight > 0) matches.push({ row, score: weight * row[4] });
  });
  return matches.sort((a, b) => b.score - a.score).map(({ row }) => row);
}
