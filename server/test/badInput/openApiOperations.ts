import openApiDocument from '../../openapi.json' with {type: 'json'};

export const JSON_TYPE = 'application/json';
export const MULTIPART_TYPE = 'multipart/form-data';

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, {operationId, parameters = [], ...operation}]) => {
    const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    const isIntake = operation.security.some(scheme => 'intakeToken' in scheme);
    return {path, method, operationId, parameters, isIntake, contentType, body: content?.schema};
  }),
);

const FORMAT_EXAMPLES = {
  date: '2025-03-14',
  'date-time': '2025-03-14T09:00:00Z',
  email: 'user@example.com',
  uuid: '0e5c1b9e-6f0b-4c57-9a3e-2f6f1d7c8a41',
};

/**
 * Returns one value per branch of `schema`, each with every optional property. `knownValues` holds
 * the values, by property name, that a schema cannot describe.
 */
export function createExamples(schema, name, knownValues) {
  if (schema.$ref) {
    const target = openApiDocument.components.schemas[schema.$ref.split('/').at(-1)];
    return createExamples(target, name, knownValues);
  }
  const branches = schema.oneOf ?? schema.anyOf;
  if (branches) {
    return branches
      .filter(branch => branch.type !== 'null')
      .flatMap(branch => createExamples(branch, name, knownValues));
  }
  if (schema.properties) {
    const entries = Object.entries(schema.properties).map(([key, property]) => [
      key,
      createExamples(property, key, knownValues),
    ]);
    const branchCount = Math.max(1, ...entries.map(([, values]) => values.length));
    return Array.from({length: branchCount}, (_, index) =>
      Object.fromEntries(entries.map(([key, values]) => [key, values[index] ?? values[0]])),
    );
  }
  if (schema.items) {
    return [createExamples(schema.items, name.replace(/s$/, ''), knownValues)];
  }
  const typeExamples = {
    string: '1'.repeat(schema.minLength ?? 1),
    integer: 1,
    number: 1,
    boolean: true,
    object: {},
  };
  return [
    schema.const ??
      schema.enum?.[0] ??
      (schema.format === 'binary' ? knownValues.binary : undefined) ??
      (schema.format === 'email' ? undefined : knownValues[name]) ??
      FORMAT_EXAMPLES[schema.format] ??
      typeExamples[[schema.type].flat()[0]],
  ];
}

/** Returns valid requests as `{path, query, header, body}`. */
export function createExampleRequests(operation, knownValues) {
  const parameters = {path: {}, query: {}, header: {}};
  for (const {in: location, name, schema} of operation.parameters) {
    // A cursor is opaque, so no example of one is valid.
    parameters[location][name] =
      name === 'cursor' ? '' : createExamples(schema, name, knownValues)[0];
  }
  const bodies = operation.body ? createExamples(operation.body, 'body', knownValues) : [undefined];
  return bodies.map(body => ({...parameters, body}));
}

/** Returns the key path of every value inside `value`. */
export function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) {
    return [];
  }
  return Object.keys(value).flatMap(key => [
    [key],
    ...listKeyPaths(value[key]).map(keyPath => [key, ...keyPath]),
  ]);
}

export function replaceValue(value, [key, ...keyPath], replacement) {
  const copy = Array.isArray(value) ? [...value] : {...value};
  copy[key] = keyPath.length === 0 ? replacement : replaceValue(value[key], keyPath, replacement);
  return copy;
}
