import { invalid } from '@toyback/core/api/refusal';
import { cents } from '@toyback/core/money/cents';
import { MAX_RULES, PricingRule } from '@toyback/core/pricing/rules';
import * as v from 'valibot';
import { Fault, quote, readCategory, readDollars, readNumber } from '../catalog/files/cells';
import { placesOf, shiftIn } from '../catalog/files/table';
import type { Cell } from '../sheets/cells';
import { openSheet } from '../sheets/read';
import { keyOf } from '../sheets/sheet';
import { csvLines } from '../sheets/write-csv';

type Reader = (cell: string, separator: string) => unknown;

const orAny =
  (read: Reader): Reader =>
  (cell, separator) =>
    /^(|any|all|\*)$/i.test(cell) ? null : read(cell, separator);

/** Each column's name, the field that it fills, and how it is read. An empty cell is "any" or "none". */
const COLUMNS: [name: string, field: keyof PricingRule, read: Reader][] = [
  ['category', 'category', orAny(readCategory)],
  ['condition', 'condition', orAny(keyOf)],
  ['market_from', 'fromCents', readDollars],
  ['market_below', 'belowCents', readDollars],
  ['percent', 'percent', (cell, separator) => readNumber(cell.replace(/\s*%$/, ''), separator)],
  ['floor', 'floorCents', readDollars],
  ['ceiling', 'ceilingCents', readDollars],
  ['round_to', 'roundToCents', (cell, separator) => readDollars(cell, separator) ?? 1],
  ['rounding', 'rounding', (cell) => keyOf(cell) || 'nearest'],
];

export function writeRules(rules: PricingRule[]): string {
  const cellOf = (value: PricingRule[keyof PricingRule], field: string): Cell => {
    if (typeof value !== 'number') return value;
    return field === 'percent' ? `${value}%` : { cents: cents(value) };
  };
  const rows = rules.map((rule) => COLUMNS.map(([, field]) => cellOf(rule[field], field)));
  return csvLines([COLUMNS.map(([name]) => name), ...rows]);
}

function ruleOf(cellIn: (name: string) => string, separator: string): PricingRule | string {
  const fields: Record<string, unknown> = {};
  for (const [name, field, read] of COLUMNS) {
    const value = read(cellIn(name), separator);
    if (value instanceof Fault) return `${name} ${quote(cellIn(name))} ${value.reason}.`;
    fields[field] = value;
  }
  const { output, issues } = v.safeParse(PricingRule, fields);
  if (issues) return issues[0].message;
  const isFraction = output.percent > 0 && output.percent <= 1 && !cellIn('percent').endsWith('%');
  return isFraction ? `percent ${quote(cellIn('percent'))} could be a fraction. Write half as 50 or 50%.` : output;
}

/** One bad rule or misspelt column refuses the file: without it, the others would price what they were not meant to. */
export async function readRules(file: Uint8Array): Promise<PricingRule[]> {
  const isHeader = (keys: string[]): boolean => keys.includes('percent');
  const sheet = await openSheet(file, { isHeader, expected: 'a "percent" column', maxRows: MAX_RULES });
  const names = COLUMNS.map(([name]) => name);
  const places = placesOf(sheet, Object.fromEntries(names.map((name) => [name, []])));
  const unknown = sheet.header.find((name, at) => name && ![...places.values()].includes(at));
  const missing = names.filter((name) => !places.has(name));
  if (unknown && missing.length > 0) {
    const advice = `If it is meant as one of ${missing.join(', ')}, rename it. If not, add those columns, even empty.`;
    throw invalid('unknown_column', `We don't know the column ${quote(unknown)}. ${advice}`);
  }

  const rules: PricingRule[] = [];
  for await (const rows of sheet.batches()) {
    for (const row of rows) {
      const rule = shiftIn(sheet, row) ?? ruleOf((name) => row.cells[places.get(name) ?? -1] ?? '', sheet.separator);
      if (typeof rule === 'string') throw invalid('bad_rule', `Line ${row.line}: ${rule} Nothing was applied.`);
      rules.push(rule);
    }
  }
  return rules;
}
