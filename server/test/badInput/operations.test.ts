import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {MAX_FILE_SIZE_BYTES, MAX_PAGE_COUNT} from '../../src/domain/limits.ts';
import {useTestServer} from '../support/testServer.ts';
import {
  JSON_TYPE,
  listKeyPaths,
  MULTIPART_TYPE,
  operations,
  replaceValue,
} from './openApiOperations.ts';
import {createOperationClient, encodeBody} from './operationClient.ts';

/** The number of values that each field receives. A large one tries them all. */
const SAMPLE_COUNT = Number(process.env.FUZZ_SAMPLE_COUNT ?? 3);

const STRUCTURAL_VALUES = [undefined, null, true, [], [[]], {}, JSON.parse('{"__proto__":{}}')];
const BAD_VALUES = [
  ...STRUCTURAL_VALUES,
  ...[-1, 0, 1.5, 2 ** 31, 2 ** 53 - 1, 1e300, ['a', 'b'], Array(300).fill('1')],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    'a\r\nb',
    '\'"\\%_',
    '../a',
    '<b>',
    '🧾'.repeat(100),
    '9'.repeat(5000),
  ],
  ...['NaN', '1e999', '-0', '0000-00-00', '2025-02-30', '9999-12-31', '0000-01-01T00:00:00Z'],
  '00000000-0000-0000-0000-000000000000',
];
/** Text or a number in one of these fields could name another machine or service. */
const NETWORK_FIELD = /host|port|address|url/i;

const server = useTestServer({
  environment: {SIGN_IN_LIMIT_PER_IP: '10000', SIGN_IN_LIMIT_PER_ADDRESS: '10000'},
});

const selectOperations = isSelected =>
  operations.filter(isSelected).map(operation => [operation.operationId, operation]);

describe.each(selectOperations(({parameters, body}) => parameters.length > 0 || body))(
  '%s',
  (_, operation) => {
    it('accepts or refuses a bad value in each field', async () => {
      const {examples, getOutcome} = await createOperationClient(server, operation);
      const failures = [];

      for (const example of examples) {
        const keyPaths = listKeyPaths(example).filter(keyPath => keyPath.length > 1);
        for (const [index, keyPath] of keyPaths.entries()) {
          const values = NETWORK_FIELD.test(keyPath.at(-1)) ? STRUCTURAL_VALUES : BAD_VALUES;
          const seed = operations.indexOf(operation) * 100 + index;
          const shuffledValues = fc.shuffledSubarray(values, {minLength: values.length});
          for (const value of fc
            .sample(shuffledValues, {seed, numRuns: 1})[0]
            .slice(0, SAMPLE_COUNT)) {
            const outcome = await getOutcome(replaceValue(example, keyPath, value));
            if (outcome !== 'accepted' && outcome !== 'refused') {
              failures.push(
                `${keyPath.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}: ${outcome}`,
              );
            }
          }
        }
      }

      expect(failures).toEqual([]);
    });
  },
);

/** Sends the operation's example once per entry of `bodies` and returns those not refused. */
async function listUnrefused(client, bodies) {
  const failures = [];
  for (const [name, encodedBody] of Object.entries(bodies)) {
    const outcome = await client.getOutcome(client.examples[0], await encodedBody);
    if (outcome !== 'refused') {
      failures.push(`${name}: ${outcome}`);
    }
  }
  return failures;
}

describe.each(selectOperations(({contentType}) => contentType === JSON_TYPE))(
  '%s',
  (_, operation) => {
    it('refuses a malformed JSON body', async () => {
      const client = await createOperationClient(server, operation);
      const {contentType, bytes} = await encodeBody(operation, client.examples[0].body);

      const failures = await listUnrefused(client, {
        truncated: {contentType, bytes: bytes.subarray(0, -1)},
        binary: {contentType, bytes: Buffer.from([0xff, 0xd8, 0xff])},
        mislabelled: {contentType: 'image/jpeg', bytes},
        nested: {contentType, bytes: '['.repeat(20_000) + ']'.repeat(20_000)},
        oversized: {contentType, bytes: Buffer.concat([bytes, Buffer.alloc(2 ** 20, ' ')])},
      });

      expect(failures).toEqual([]);
    });
  },
);

describe.each(selectOperations(({contentType}) => contentType === MULTIPART_TYPE))(
  '%s',
  (_, operation) => {
    async function createUploadClient() {
      const client = await createOperationClient(server, operation);
      const {body} = client.examples[0];
      const fileField = Object.keys(body).find(name => Buffer.isBuffer([body[name]].flat()[0]));
      const encodeFiles = files => encodeBody(operation, {...body, [fileField]: files});
      return {...client, encodeFiles, image: [body[fileField]].flat()[0]};
    }

    it('accepts the example', async () => {
      const {examples, getOutcome} = await createUploadClient();

      expect(await getOutcome(examples[0])).toBe('accepted');
    });

    it('refuses empty and over-limit files', async () => {
      const client = await createUploadClient();
      const {encodeFiles, image} = client;

      const failures = await listUnrefused(client, {
        empty: encodeFiles(Buffer.alloc(0)),
        oversized: encodeFiles(Buffer.concat([image], MAX_FILE_SIZE_BYTES + 1)),
        'too many': encodeFiles(Array(MAX_PAGE_COUNT + 1).fill(image)),
      });

      expect(failures).toEqual([]);
    });

    it('accepts or refuses truncated and mislabelled files', async () => {
      const {examples, getOutcome, encodeFiles, image} = await createUploadClient();

      for (const file of [image.subarray(0, 2), image.subarray(0, 40), Buffer.from('PK\x03\x04')]) {
        const outcome = await getOutcome(examples[0], await encodeFiles(file));

        expect(outcome).toBeOneOf(['accepted', 'refused']);
      }
    });

    it('refuses a malformed multipart body', async () => {
      const client = await createUploadClient();
      const {contentType, bytes} = await client.encodeFiles(client.image);
      const lengths = [1, 60, bytes.indexOf(client.image), bytes.length - 100, bytes.length - 5];

      const failures = await listUnrefused(client, {
        ...Object.fromEntries(
          lengths.map(length => [length, {contentType, bytes: bytes.subarray(0, length)}]),
        ),
        'no boundary': {contentType: MULTIPART_TYPE, bytes},
        'other boundary': {contentType: `${MULTIPART_TYPE}; boundary=other`, bytes},
        mislabelled: {contentType: JSON_TYPE, bytes},
      });

      expect(failures).toEqual([]);
    });
  },
);
