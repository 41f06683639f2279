import type {FieldReading, TextLocation} from './model.ts';

export interface Candidate {
  value: string;
  score: number;
  location: TextLocation;
}

const MAX_ALTERNATIVE_COUNT = 3;

/** Keeps the best candidate of each value, highest score first. Ties keep their order. */
export function rankCandidates<Item extends {value: string; score: number}>(items: Item[]): Item[] {
  const seenValues = new Set<string>();
  return [...items]
    .sort((left, right) => right.score - left.score)
    .filter(({value}) => !seenValues.has(value) && seenValues.add(value));
}

export function createReading(
  best: {value: string; location: TextLocation | null},
  confidence: number,
  otherValues: string[] = [],
): FieldReading {
  const alternatives = [...new Set(otherValues)]
    .filter(value => value !== best.value)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  return {value: best.value, location: best.location, confidence, alternatives};
}

export function getValues(candidates: {value: string}[]): string[] {
  return candidates.map(candidate => candidate.value);
}

/** Adds up the weights of the features that are present. */
export function sumWeights(features: [isPresent: boolean, weight: number][]): number {
  return features.reduce((sum, [isPresent, weight]) => sum + (isPresent ? weight : 0), 0);
}
