import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';

export function readFixture(name) {
  return readFileSync(join(__dirname, '../fixtures', name));
}

export function readTable(name) {
  return parse(readFixture(name), { delimiter: '\t', columns: true, quote: false });
}
