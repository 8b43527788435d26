import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as en from '../../../src/shared/i18n/locales/en';
import * as pt from '../../../src/shared/i18n/locales/pt';

const PLURAL_SUFFIX = /_(zero|one|other)$/;
const QUOTED_TEXT = /(?<=['"])[\w.]+(?=['"])/g;
const PROPERTY_NAME = /\b\w+(?=:)/g;
/** A template literal such as `sales.status.${status}`. */
const KEY_TEMPLATE = /(?<=`)(?:\w+|\$\{[^}]+\})(?:\.(?:\w+|\$\{[^}]+\}))+(?=`)/g;

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

function readSourceCode(directoryName) {
  const directory = join(__dirname, '../../..', directoryName);
  return readdirSync(directory, { recursive: true })
    .filter(path => /\.tsx?$/.test(path) && !path.includes('locales'))
    .map(path => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

/** A key is used when it is quoted, or when a template yields it from names that the code has. */
function findUnusedKeys(keys, sourceCode) {
  const names = new Set([...sourceCode.match(QUOTED_TEXT), ...sourceCode.match(PROPERTY_NAME)]);
  const patterns = sourceCode.match(KEY_TEMPLATE).map(template => {
    const pattern = template.replace(/\$\{[^}]+\}/g, '(\\w+)').replaceAll('.', '\\.');
    return new RegExp(`^${pattern}$`);
  });
  const matchesPattern = (key, pattern) =>
    pattern
      .exec(key)
      ?.slice(1)
      .every(name => names.has(name));
  return keys.filter(
    key => !names.has(key) && !patterns.some(pattern => matchesPattern(key, pattern)),
  );
}

function getVariablesByKey(catalog) {
  return Object.fromEntries(
    flattenCatalog(catalog).map(([key, text]) => [key, new Set(text.match(/\{\{\w+/g))]),
  );
}

it('has no key that the code does not use', () => {
  const keys = flattenCatalog(en).map(([key]) => key.replace(PLURAL_SUFFIX, ''));

  expect(findUnusedKeys(keys, readSourceCode('src') + readSourceCode('domain'))).toEqual([]);
});

it('interpolates the same variables in both languages', () => {
  expect(getVariablesByKey(pt)).toEqual(getVariablesByKey(en));
});
