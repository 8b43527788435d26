import { inspect } from 'node:util';
import { getFieldValue } from './apiOperations';

const OVERSIZED_TEXT = '9'.repeat(5_000);
const INVALID_INTEGERS = [-1, 1.5, 2 ** 53, 1e30, 'ten'];
const INVALID_DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '9999-12-31', '08/01/2027'];
const VALUE_BY_JSON_TYPE = {
  null: null,
  boolean: true,
  integer: 7,
  string: '7',
  object: {},
  array: [],
};

/** These are only hashed, so they may contain any character. */
const HASHED_FIELD_NAMES = ['password', 'newPassword', 'secret'];

const INVALID_VALUES_BY_FIELD_NAME = {
  cursor: ['abc', '-1', '1_1', `${'9'.repeat(20)}_00000000-0000-0000-0000-000000000000`],
  month: ['2027-13', '2027-00', '0000-01'],
  amountCents: [0, 2 ** 31, Number.MAX_SAFE_INTEGER],
  grossCents: [0, 2 ** 31, Number.MAX_SAFE_INTEGER],
  installments: [0, 2 ** 31],
  limit: [0, 101],
  file: [Buffer.alloc(0), Buffer.from('not a photo'), Buffer.alloc(11 * 1024 * 1024)],
};

function listMalformedValues({ name, schema }, validValue = 'ab') {
  if (schema.type.includes('integer')) {
    return INVALID_INTEGERS;
  }
  if (schema.type !== 'string' || schema.format === 'binary' || HASHED_FIELD_NAMES.includes(name)) {
    return [OVERSIZED_TEXT];
  }
  const textWithNul = `${validValue.slice(0, 1)}\0${validValue.slice(1)}`;
  return [OVERSIZED_TEXT, '\0', textWithNul, ...(schema.format === 'date' ? INVALID_DATES : [])];
}

/** Outside JSON every value is text, and only a repeated field has another type. */
function listMistypedValues({ mediaType }, { path: [location], schema }, validValue = '1') {
  if (location === 'path') {
    return [];
  }
  if (location === 'query' || mediaType !== 'application/json') {
    return [[validValue, validValue]];
  }
  return Object.entries(VALUE_BY_JSON_TYPE)
    .filter(([type]) => !schema.type.includes(type))
    .map(([, value]) => value);
}

function replaceField(input, [name, ...nestedPath], value) {
  return {
    ...input,
    [name]: nestedPath.length ? replaceField(input[name], nestedPath, value) : value,
  };
}

function listInvalidBodies({ mediaType }, { body }) {
  if (mediaType !== 'application/json') {
    return mediaType ? ['--part\r\nContent-Disposition: form-data; name="file"'] : [];
  }
  const json = JSON.stringify(body);
  return [json.slice(0, -1), `${json}x`, `[${json}]`, 'null', json.padEnd(20_000)];
}

/** Returns copies of `validInput` in which one field, or the whole body, is invalid. */
export function listInvalidInputs(operation, validInput) {
  const fieldChanges = operation.fields.flatMap(field => {
    const validValue = getFieldValue(validInput, field.path);
    if (field.path[0] === 'body' && validValue === undefined) {
      // The field belongs to another variant of the body.
      return [];
    }
    return [
      ...listMalformedValues(field, validValue),
      ...listMistypedValues(operation, field, validValue),
      ...(INVALID_VALUES_BY_FIELD_NAME[field.name] ?? []),
    ].map(value => ({ path: field.path, value }));
  });
  const bodyChanges = listInvalidBodies(operation, validInput).map(value => ({
    path: ['body'],
    value,
  }));
  return [...fieldChanges, ...bodyChanges].map(({ path, value }) => ({
    label: `${path.join('.')} = ${inspect(value, { maxStringLength: 40 })}`,
    input: replaceField(validInput, path, value),
  }));
}
