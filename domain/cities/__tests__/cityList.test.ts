import * as fc from 'fast-check';

import { cityNameAt, findCity, searchCities } from '../cityList';
import { cityTable, NAME_END } from '../cityTable';
import { foldName } from '../foldName';

const { cities, areas, countries } = cityTable();
const anyCity = fc.nat(cities.length - 1).map((index) => findCity(cities[index]![0])!);
const SEEDED = { seed: 7, numRuns: 60 };

const labels = (typed: string, limit?: number) =>
  searchCities(typed, limit).map(({ name, area }) => `${name}, ${area}`);
const names = (typed: string, limit?: number) => searchCities(typed, limit).map(({ name }) => name);

describe('findCity', () => {
  test('gives exactly the stored fields', () => {
    expect(findCity(4887398)).toStrictEqual({
      id: 4887398,
      name: 'Chicago',
      country: 'US',
      population: 2720546,
      lat: 41.85,
      lng: -87.65,
    });
  });

  test.each([0, -1, 4887398.5, NaN])('knows no city %s', (id) => {
    expect(findCity(id)).toBeUndefined();
  });
});

describe('searchCities', () => {
  test.each([
    ['sao paulo', 'São Paulo, Brazil'],
    [' CHICAGO ', 'Chicago, Illinois, United States'],
    ['lodz', 'Łódź, Poland'],
    ['st louis', 'St. Louis, Missouri, United States'],
    ['saint louis missouri', 'St. Louis, Missouri, United States'],
    ['new york', 'New York City, New York, United States'],
    ['paris, france', 'Paris, Île-de-France, France'],
    ['Paris, TX, USA', 'Paris, Texas, United States'],
    ['springfield illinois', 'Springfield, Illinois, United States'],
    ['frankfurt deutschl', 'Frankfurt am Main, Hesse, Germany'],
    ['ho chi minh', 'Ho Chi Minh City, Vietnam'],
    ['vaduz', 'Vaduz, Liechtenstein'],
  ])('"%s" finds %s first', (typed, label) => {
    expect(labels(typed)[0]).toBe(label);
  });

  test.each([
    ['München', 'Munich'],
    ['Wien', 'Vienna'],
    ['Warszawa', 'Warsaw'],
    ['Roma', 'Rome'],
    ['Venezia', 'Venice'],
    ['Москва', 'Moscow'],
    ['Київ', 'Kyiv'],
    ['ΑΘΗΝΑ', 'Athens'],
    ['東京', 'Tokyo'],
    ['北京', 'Beijing'],
    ['서울', 'Seoul'],
    ['القاهرة', 'Cairo'],
    ['חיפה', 'Haifa'],
    ['मुंबई', 'Mumbai'],
  ])('the local name %s finds %s first', (typed, name) => {
    expect(names(typed)[0]).toBe(name);
  });

  test('ranks the whole name, then its start, then a later word', () => {
    expect(names('chicago', 3)).toEqual(['Chicago', 'Chicago Heights', 'North Chicago']);
    expect(names('york', 3)).toEqual(['York', 'York', 'New York City']);
  });

  test('shows both a small exact match and the metropolis that starts alike', () => {
    expect(names('san', 10)).toEqual(expect.arrayContaining(['San', 'Santiago', 'San Diego']));
  });

  test.each(['', '  ', '.*', '|', '🛴', 'qqqq', 'chicago france'])(
    '"%s" finds nothing',
    (typed) => {
      expect(searchCities(typed)).toEqual([]);
    },
  );

  test('a pasted page finds nothing', () => {
    expect(searchCities('a '.repeat(5000))).toEqual([]);
  });

  test('keeps to its limit', () => {
    expect(searchCities('s')).toHaveLength(20);
    expect(searchCities('s', 3)).toEqual(searchCities('s').slice(0, 3));
    expect(() => searchCities('s', -1)).toThrow('zero or more');
  });

  test('finds any city by its name, and by the label that it is listed under', () => {
    fc.assert(
      fc.property(anyCity, (city) => {
        const listed = searchCities(city.name, Infinity).find(({ id }) => id === city.id);
        expect(listed).toMatchObject(city);
        expect(searchCities(`${city.name}, ${listed?.area}`, 5)).toContainEqual(listed);
      }),
      SEEDED,
    );
  });

  test('ignores case, accents and stray punctuation', () => {
    fc.assert(
      fc.property(anyCity, fc.constantFrom('  ', '-', '. '), ({ name }, gap) => {
        const sloppy = ` ${name} `.normalize('NFD').replace(/\p{M}/gu, '').replaceAll(' ', gap);
        expect(searchCities(sloppy.toUpperCase())).toEqual(searchCities(name));
      }),
      SEEDED,
    );
  });
});

describe('the shipped list', () => {
  test('has no two cities with one id, or one name and area', () => {
    expect(new Set(cities.map(([id]) => id)).size).toBe(cities.length);
    expect(new Set(cities.map((row) => `${row[1]} ${row[5]}`)).size).toBe(cities.length);
  });

  test('gives every city a place on Earth, inhabitants and a named country', () => {
    const faulty = cities.filter(
      ([, , lat, lng, population, area]) =>
        Math.abs(lat) > 90 || Math.abs(lng) > 180 || population < 1 || !countries[areas[area]![0]],
    );
    expect(faulty).toEqual([]);
  });

  test('holds other names as foldName folds them today', () => {
    const otherNames = cities.flatMap((row) => row[6]?.split(NAME_END) ?? []);
    expect(otherNames.filter((name) => foldName(name) !== name)).toEqual([]);
  });
});

test.each([
  ['the Loop', 41.88, -87.63, 'Chicago'],
  ['Montmartre', 48.887, 2.34, 'Paris'],
  ['a town beside a large city', 42.045, -87.69, 'Evanston'],
  ['the desert', -23.9, 133.6, 'Alice Springs'],
])('a place in %s is named after its city', (_, lat, lng, name) => {
  expect(cityNameAt({ lat, lng })).toBe(name);
});
