import { readFile } from 'node:fs/promises';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateOpenApiJson, OPENAPI_FILE_URL } from '../../scripts/openapi-document.ts';
import { insertUser } from '../support/fixtures.ts';
import { setUpTestApp } from '../support/test-app.ts';
import { findContractViolation, OPERATIONS, type Operation } from './document.ts';
import { insertReferencedRecords, resetRevisions } from './stored-fixtures.ts';
import { createValidRequest, encodeRequest, type RequestInput } from './valid-request.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 8);

// Their valid requests need a stored image, a mailed code and an OAuth provider.
const PATHS_WITHOUT_VALID_REQUEST = ['/media/{id}', '/media/{id}/link-preview.jpg', '/auth/verify', '/me/social-link'];

const malformedValue = fc.oneof(
  fc.constantFrom('a\0b', '\ud800', 'x'.repeat(5_000), '', '%_\\', "'; --", '__proto__'),
  fc.constantFrom('0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'),
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, Number.MIN_VALUE),
  fc.constantFrom<unknown>(undefined, null, [], {}, Array(1_000).fill('x'), 'x'.repeat(1_100_000)),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const { database, sendRequest } = setUpTestApp({ SIGN_IN_LIMIT_PER_EMAIL: '10000' });

/** Returns the path of each value nested in value, containers included. */
function listFieldPaths(value: unknown, path: string[] = []): string[][] {
  if (!(value instanceof Object)) return [];
  return Object.entries(value).flatMap(([key, child]) => [[...path, key], ...listFieldPaths(child, [...path, key])]);
}

async function setUpOperation(operation: Operation) {
  const validInput = createValidRequest(operation, await insertReferencedRecords(database, operation.path));
  const { token } = await insertUser(database, { role: 'admin' });
  return { validInput, token };
}

function sendInput(operation: Operation, input: RequestInput, token?: string) {
  const { url, body } = encodeRequest(operation, input);
  return sendRequest(operation.method, url, { body, token });
}

describe('openapi.json', () => {
  it('matches the route definitions; run `npm run generate:openapi` if not', async () => {
    expect(await readFile(OPENAPI_FILE_URL, 'utf8')).toBe(generateOpenApiJson());
  });
});

describe('a valid request', () => {
  const operations = OPERATIONS.filter(({ path }) => !PATHS_WITHOUT_VALID_REQUEST.includes(path));

  it.each(operations)('succeeds with a declared response: $method $path', async (operation) => {
    const { validInput, token } = await setUpOperation(operation);

    const response = await sendInput(operation, validInput, token);

    expect(response.status).toBeLessThan(300);
    expect(findContractViolation(operation, response)).toBeNull();
  });
});

describe('a request without a token', () => {
  it.each(OPERATIONS.filter(({ security }) => security))('gets 401: $method $path', async (operation) => {
    const response = await sendInput(operation, createValidRequest(operation, {}));

    expect(response.status).toBe(401);
  });
});

describe('a request with one malformed field', () => {
  const operations = OPERATIONS.filter(({ parameters, requestBody }) => parameters ?? requestBody);

  it.each(operations)('gets a declared response: $method $path', async (operation) => {
    const { validInput, token } = await setUpOperation(operation);
    const fieldPaths = listFieldPaths(validInput).filter((path) => path.length > 1 || path[0] === 'body');

    const property = fc.asyncProperty(fc.constantFrom(...fieldPaths), malformedValue, async (fieldPath, value) => {
      await resetRevisions(database);
      const response = await sendInput(operation, set(structuredClone(validInput), fieldPath, value), token);
      expect(findContractViolation(operation, response)).toBeNull();
    });

    await fc.assert(property, {
      seed: SEED,
      numRuns: fieldPaths.length * RUNS_PER_FIELD,
      plugins: [fc.unbiased()],
      examples: fieldPaths.map((fieldPath): [string[], unknown] => [fieldPath, 'a\0b']),
    });
  });
});
