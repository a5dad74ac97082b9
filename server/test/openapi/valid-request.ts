import { mapValues } from 'es-toolkit';
import { resolveReference, type Operation, type Schema } from './document.ts';

export type RequestInput = { path: Record<string, unknown>; query: Record<string, unknown>; body?: unknown };

/** Valid values by field name, for the fields whose schema does not say enough. */
export type FieldValues = Record<string, unknown>;

const VALUES_BY_FORMAT_OR_TYPE: Record<string, unknown> = {
  date: '2030-08-01',
  'date-time': '2026-05-01T00:00:00.000Z',
  email: 'staff@example.test',
  uri: 'kumoji://oauth',
  string: 'text',
  integer: 1,
  number: 1,
  boolean: true,
};

function createValue(schema: Schema, fieldName: string, fieldValues: FieldValues): unknown {
  const createChild = (childSchema: Schema, childName = ''): unknown =>
    createValue(childSchema, childName, fieldValues);
  if (fieldName in fieldValues) return structuredClone(fieldValues[fieldName]);
  if (schema.$ref) return createChild(resolveReference(schema.$ref));
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map((part) => createChild(part)));
  if (schema.anyOf?.[0]) return createChild(schema.anyOf[0]);
  if (schema.properties) return mapValues(schema.properties, (property, name) => createChild(property, name));
  if (schema.items) return [createChild(schema.items)];
  return schema.enum?.[0] ?? VALUES_BY_FORMAT_OR_TYPE[schema.format ?? String([schema.type].flat()[0])];
}

/** Returns a request with every path parameter and body field set, and every query parameter undefined. */
export function createValidRequest(
  { parameters = [], requestBody }: Operation,
  fieldValues: FieldValues,
): RequestInput {
  const input: RequestInput = { path: {}, query: {} };
  for (const { name, schema, in: location } of parameters) {
    input[location][name] = location === 'path' ? createValue(schema, name, fieldValues) : undefined;
  }
  const [content] = Object.values(requestBody?.content ?? {});
  return content ? { ...input, body: createValue(content.schema, '', fieldValues) } : input;
}

function toParameterText(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  // A URL cannot hold an unpaired surrogate; the round trip through UTF-8 replaces it.
  return encodeURIComponent(Buffer.from(text).toString());
}

function toFormData(fields: object): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.set(name, new File([value instanceof Blob ? value : String(value)], 'upload'));
  }
  return formData;
}

export function encodeRequest(
  operation: Operation,
  { path, query, body }: RequestInput,
): { url: string; body: unknown } {
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_, name: string) => {
    // An empty or dot segment would address another operation.
    return toParameterText(path[name]).replace(/^\.*$/, '%20');
  });
  const queryPairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${toParameterText(value)}`);
  const isMultipart = operation.requestBody?.content['multipart/form-data'] !== undefined;
  return {
    url: `${pathname}?${queryPairs.join('&')}`,
    body: isMultipart && body instanceof Object ? toFormData(body) : body,
  };
}
