import { parse } from 'papaparse';

import type { Fix } from '../../domain/ride/fix';
import { isWellFormed } from '../../domain/ride/packedFixes';

const COLUMNS = ['t_ms', 'lat', 'lng', 'accuracy_m', 'speed_mps'] as const;
type Column = (typeof COLUMNS)[number];

const DELIMITERS = [',', ';', '\t', '|'];
const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

class TrackFileError extends Error {
  override readonly name = 'TrackFileError';

  constructor(line: number, cause: string) {
    super(`line ${line}: ${cause}`);
  }
}

const columnName = (cell: string): string => cell.trim().toLowerCase().replace(/[ -]/g, '_');
const isBlank = (cells: readonly string[]): boolean => cells.every((cell) => !cell.trim());

/** The header settles the delimiter: in the rows, decimal commas would mislead a guess. */
function readTable(text: string) {
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter });
    const headerIndex = rows.findIndex((cells) => cells.map(columnName).includes('t_ms'));
    const header = rows[headerIndex]?.map(columnName);
    if (!header) continue;
    if (errors[0]) throw new TrackFileError((errors[0].row ?? 0) + 1, errors[0].message);
    return { header, headerLine: headerIndex + 1, rows: rows.slice(headerIndex + 1) };
  }
  throw new TrackFileError(1, `expected the header ${COLUMNS.join(',')}`);
}

function readFix(header: readonly string[], cells: readonly string[], line: number): Fix {
  function fail(cause: string): never {
    throw new TrackFileError(line, cause);
  }
  function optional(column: Column): number | null {
    const cell = cells[header.indexOf(column)]?.trim();
    if (!cell) return null;
    if (!NUMBER.test(cell)) fail(`${column} is "${cell}", which is not a number`);
    if (column === 't_ms' && GROUPED_THOUSANDS.test(cell)) {
      fail(`t_ms is "${cell}": write milliseconds without a thousands separator`);
    }
    return Number(cell.replace(',', '.'));
  }
  const required = (column: Column): number => optional(column) ?? fail(`${column} is empty`);

  if (!isBlank(cells.slice(header.length))) {
    fail(`${cells.length} fields, but the header has ${header.length}`);
  }
  const fix = {
    at: required('t_ms'),
    lat: required('lat'),
    lng: required('lng'),
    accuracyM: optional('accuracy_m'),
    speedMps: optional('speed_mps'),
  };
  if (!isWellFormed(fix)) fail(`out of range (t_ms ${fix.at}, lat ${fix.lat}, lng ${fix.lng})`);
  return fix;
}

/** Reads a CSV track, in the file's order. An empty accuracy or speed is unknown. */
export function parseTrack(text: string): Fix[] {
  const { header, headerLine, rows } = readTable(text);
  for (const column of COLUMNS) {
    const count = header.filter((name) => name === column).length;
    if (count !== 1) {
      throw new TrackFileError(headerLine, `expected one ${column} column, found ${count}`);
    }
  }
  const fixes = rows.flatMap((cells, index) =>
    isBlank(cells) ? [] : [readFix(header, cells, headerLine + index + 1)],
  );
  if (fixes.length === 0) throw new TrackFileError(headerLine, 'no fixes follow the header');
  return fixes;
}
