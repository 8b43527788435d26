import { describe, expect, it } from 'vitest';
import { API_OPERATIONS, getFieldValue, sendOperation } from '../support/apiOperations';
import { listInvalidInputs } from '../support/invalidInputs';
import { VALID_REQUESTS } from '../support/validRequests';

/** A rate limit does not count, because it refuses a request without reading it. */
function isRefusal({ clientError, body }) {
  return clientError && typeof body.code === 'string' && body.code !== 'rate_limited';
}

describe('invalid input', () => {
  it.each(VALID_REQUESTS.filter(({ operation }) => operation.fields.length > 0))(
    'gets a 4xx with a code from $name',
    async ({ operation, prepareRequest }) => {
      const { merchant, input: validInput } = await prepareRequest();

      const unrefusedInputs = [];
      for (const { label, input } of listInvalidInputs(operation, validInput)) {
        const response = await sendOperation(merchant, operation, input);
        if (!isRefusal(response)) {
          unrefusedInputs.push(`${label}: ${response.status}`);
        }
      }

      expect(unrefusedInputs).toEqual([]);
      const control = await sendOperation(merchant, operation, validInput);
      expect(control.ok, control.text).toBe(true);
    },
  );

  it.each(API_OPERATIONS.filter(({ mediaType }) => mediaType))(
    'is tried in every body field of $operationId',
    async operation => {
      const variants = VALID_REQUESTS.filter(request => request.operation === operation);
      const requests = await Promise.all(variants.map(({ prepareRequest }) => prepareRequest()));

      const missingFields = operation.fields
        .filter(({ path }) => path[0] === 'body')
        .filter(({ path }) =>
          requests.every(({ input }) => getFieldValue(input, path) === undefined),
        );

      expect(missingFields).toEqual([]);
    },
  );
});
