import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { makeCityTable } from './makeCityTable';
import { readGeoNames } from './readGeoNames';

const FILE = path.join(__dirname, '../../domain/cities/cities.json');

/** One row a line keeps the file small and its changes readable. */
const lines = (rows: readonly unknown[]) => rows.map((row) => JSON.stringify(row)).join(',\n');

const { credit, countries, areas, cities } = makeCityTable(readGeoNames());
const json = `{
"credit":${JSON.stringify(credit)},
"countries":${JSON.stringify(countries).replaceAll('],', '],\n')},
"areas":[\n${lines(areas)}\n],
"cities":[\n${lines(cities)}\n]
}
`;
writeFileSync(FILE, json);
console.log(`Wrote ${cities.length} cities (${Buffer.byteLength(json)} bytes) to ${FILE}`);
