import fc from 'fast-check';
import type {Failure} from '../../fakeServer/createFakeServer';

const UPLOAD_FAILURES: Failure[] = [
  'lost_response',
  'network_error',
  {status: 500},
  {status: 503, headers: {'retry-after': '30'}},
  {status: 200, body: '<html>Captive portal</html>'},
];

export type Step =
  /** Each selector lets one paused storage or network call advance by one phase. */
  | {type: 'resumeOperations'; selectors: number[]}
  | {type: 'capture'; pageCount: number; isCropped: boolean}
  | {type: 'failStorage'; selector: number}
  | {type: 'failUploads'; failure: Failure; requestCount: number}
  /** A paused upload stalls while the time passes. */
  | {type: 'advanceTime'; durationMs: number}
  | {type: 'signIn'; userIndex: number}
  | {type: 'restart' | 'toggleNetwork' | 'revokeTokens' | 'wakeInBackground' | 'damageRecord'};

function createStepArbitrary<Type extends Step['type']>(
  weight: number,
  type: Type,
  fields = {},
): fc.WeightedArbitrary<Step> {
  return {weight, arbitrary: fc.record({type: fc.constant(type), ...fields}) as fc.Arbitrary<Step>};
}

const selectorArbitrary = fc.nat(7);

export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    createStepArbitrary(20, 'resumeOperations', {
      selectors: fc.array(selectorArbitrary, {minLength: 1, maxLength: 40, size: 'max'}),
    }),
    createStepArbitrary(8, 'capture', {
      pageCount: fc.integer({min: 1, max: 3}),
      isCropped: fc.boolean(),
    }),
    createStepArbitrary(3, 'failStorage', {selector: selectorArbitrary}),
    createStepArbitrary(2, 'failUploads', {
      failure: fc.constantFrom(...UPLOAD_FAILURES),
      requestCount: fc.integer({min: 1, max: 5}),
    }),
    createStepArbitrary(4, 'advanceTime', {
      durationMs: fc.constantFrom(1000, 15_000, 60_000, 300_000),
    }),
    createStepArbitrary(2, 'signIn', {userIndex: fc.nat(1)}),
    createStepArbitrary(3, 'restart'),
    createStepArbitrary(2, 'toggleNetwork'),
    createStepArbitrary(1, 'revokeTokens'),
    createStepArbitrary(1, 'wakeInBackground'),
    createStepArbitrary(1, 'damageRecord'),
  ),
  {maxLength: 70, size: 'max'},
);
