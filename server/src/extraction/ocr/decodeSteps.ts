/** The recognizer's output for one position along a line. */
export interface RecognitionStep {
  /** Empty for the CTC blank. */
  character: string;
  probability: number;
  spaceProbability: number;
}

/**
 * The model both drops spaces and invents them in monospaced print. A space is therefore accepted
 * when its probability and the gap, in multiples of the line's character pitch, meet one rule.
 * A capital after a lowercase letter needs no gap.
 */
const SPACE_RULES = [
  {minProbability: 0.9, minGap: 0},
  {minProbability: 0.5, minGap: 1.15},
  {minProbability: 0.02, minGap: 1.35},
];
/** The share of the gaps, from the narrowest, that are assumed to lie inside words. */
const INNER_GAP_SHARE = 0.8;

/** A character and the highest space probability since the previous one. */
interface DecodedCharacter extends RecognitionStep {
  position: number;
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

function collapseRepeats(steps: RecognitionStep[]): DecodedCharacter[] {
  const characters: DecodedCharacter[] = [];
  let spaceProbability = 0;
  steps.forEach((step, index) => {
    const previous = characters.at(-1);
    if (step.character === '') {
      spaceProbability = Math.max(spaceProbability, step.spaceProbability);
    } else if (previous && step.character === steps[index - 1]?.character) {
      previous.probability = Math.max(previous.probability, step.probability);
      previous.position += 0.5;
    } else {
      characters.push({...step, spaceProbability, position: index});
      spaceProbability = 0;
    }
  });
  return characters;
}

/** Greedy CTC decoding. The confidence is the mean probability of the characters. */
export function decodeSteps(steps: RecognitionStep[]): {text: string; confidence: number} {
  const characters = collapseRepeats(steps);
  const gaps = characters
    .slice(1)
    .map(({position}, index) => position - characters[index]!.position);
  const innerGapCount = Math.ceil(gaps.length * INNER_GAP_SHARE);
  const pitch = computeMean(
    gaps.toSorted((first, second) => first - second).slice(0, innerGapCount),
  );
  const parts = characters.map(({character, spaceProbability}, index) => {
    const gap = (gaps[index - 1] ?? 0) / pitch;
    const startsCapitalizedWord = /^\p{Ll}\p{Lu}$/u.test(
      (characters[index - 1]?.character ?? '') + character,
    );
    const hasSpace = SPACE_RULES.some(
      rule =>
        spaceProbability > rule.minProbability && (gap > rule.minGap || startsCapitalizedWord),
    );
    return hasSpace ? ` ${character}` : character;
  });
  return {
    text: parts.join(''),
    confidence: computeMean(characters.map(({probability}) => probability)),
  };
}
