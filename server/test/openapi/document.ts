import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020.js';
import ajvFormats from 'ajv-formats';
import { memoize } from 'es-toolkit';
import { OPENAPI_FILE_URL } from '../../scripts/openapi-document.ts';
import type { ApiResponse } from '../support/api-client.ts';

export type Schema = {
  $ref?: string;
  allOf?: Schema[];
  anyOf?: Schema[];
  type?: string | string[];
  format?: string;
  enum?: string[];
  properties?: Record<string, Schema>;
  items?: Schema;
};

type Content = Record<string, { schema: Schema }>;

export type Operation = {
  method: string;
  path: string;
  security?: unknown[];
  parameters?: { name: string; in: 'path' | 'query'; schema: Schema }[];
  requestBody?: { content: Content };
  responses: Record<number, { content?: Content }>;
};

type OpenApiDocument = {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
};

const { paths, components }: OpenApiDocument = JSON.parse(readFileSync(OPENAPI_FILE_URL, 'utf8'));

export const OPERATIONS = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
  })),
);

export function resolveReference(reference: string): Schema {
  return components.schemas[reference.replace('#/components/schemas/', '')] ?? {};
}

const ajv = ajvFormats.default(new Ajv2020({ strict: false }));
const compileSchema = memoize((schemaJson: string) => ajv.compile({ ...JSON.parse(schemaJson), components }));

/** Returns how response departs from the document, or null when it conforms. No operation declares status 500. */
export function findContractViolation(operation: Operation, { status, headers, body }: ApiResponse): string | null {
  const declaredResponse = operation.responses[status];
  if (!declaredResponse) return `undeclared status ${status}: ${JSON.stringify(body)}`;
  if (!declaredResponse.content) return body === '' ? null : `undeclared body for status ${status}`;

  const mediaType = String(headers.get('Content-Type')?.split(';')[0]);
  const schema = declaredResponse.content[mediaType]?.schema;
  if (!schema) return `undeclared media type ${mediaType} for status ${status}`;
  const validate = compileSchema(JSON.stringify(schema));
  return validate(body) ? null : ajv.errorsText(validate.errors);
}
