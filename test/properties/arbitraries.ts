import fc from 'fast-check';

/** `PROPERTY_SEED` explores other inputs. */
export const SEED = Number(process.env.PROPERTY_SEED ?? 1);

const EDGE_NUMBERS = [
  0,
  -1,
  0.001,
  0.01,
  1e-9,
  9_999_999,
  99_999_999.99,
  -99_999_999.99,
  2 ** 31,
  2 ** 53,
  1e21,
  Number.MAX_VALUE,
];
const EDGE_TEXTS = [
  ...['', ' ', '\0', '\ud800', '\r\n', '%', "'", '\\', '__proto__', 'constructor', '=1+1', '1e309', '-1'],
  ...['x'.repeat(64), 'ß'.repeat(200), '🔧'.repeat(32), 'x'.repeat(1001)],
  ...['1000-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59', '2027-02-30', '0000-00-00', '9999-12-31'],
];

export const anyNumber = fc.oneof(
  fc.constantFrom(...EDGE_NUMBERS),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);
export const anyText = fc.oneof(fc.constantFrom(...EDGE_TEXTS), fc.string({ unit: 'binary' }));
/** Has no `__proto__` key, for which fastify refuses the whole body before any schema sees it. */
export const anyJson = fc
  .oneof(anyNumber, anyText, fc.jsonValue({ maxDepth: 3 }))
  .filter((value) => !JSON.stringify(value).includes('"__proto__":'));

/** Returns text made of `fragments`, which reaches deeper into a parser than random characters do. */
export function createFragmentText(fragments) {
  return fc.string({ unit: fc.constantFrom(...fragments), maxLength: 40 });
}

/** Returns copies of the object `value` in which one field is missing or comes from `createFieldMutation`. */
export function createObjectMutation(value, createFieldMutation) {
  return fc
    .constantFrom(...Object.keys(value))
    .chain((key) =>
      fc
        .option(createFieldMutation(value[key]), { nil: undefined, freq: 12 })
        .map((field) => ({ ...value, [key]: field })),
    );
}

function createSameTypeMutation(value, knownIds) {
  if (typeof value === 'number') return anyNumber;
  if (typeof value === 'string') return knownIds.includes(value) ? fc.constantFrom(...knownIds) : anyText;
  if (Array.isArray(value)) {
    const changedItem = createMutation(value[0], knownIds);
    return fc.oneof(
      fc.constantFrom([], [...value, ...value]),
      fc.tuple(changedItem),
      changedItem.map((item) => [...value, item]),
    );
  }
  return value instanceof Object
    ? createObjectMutation(value, (field) => createMutation(field, knownIds))
    : anyJson;
}

/** Returns variants of the JSON `value` with one part changed. An id may be swapped for another of `knownIds`. */
export function createMutation(value, knownIds) {
  return fc.oneof(
    { arbitrary: createSameTypeMutation(value, knownIds), weight: 5 },
    { arbitrary: anyJson, weight: 1 },
  );
}
