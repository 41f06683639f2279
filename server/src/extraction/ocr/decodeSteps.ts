/** The recognizer's output for one position along a line. */
export interface RecognitionStep {
  /** Empty for the CTC blank. */
  character: string;
  probability: number;
  spaceProbability: number;
  /** The most probable of the marks that separate the parts of an amount or a date. */
  separator: Separator;
  /** When `character` is a digit, the probability of the next best digit. */
  rivalProbability: number;
}

export interface Reading {
  text: string;
  confidence: number;
}

interface Separator {
  character: string;
  probability: number;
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

/** The model often prefers a blank to a faint dot or slash, but rates it far above its other classes. */
const MIN_SEPARATOR_PROBABILITY = 0.03;
const NO_SEPARATOR: Separator = {character: '', probability: 0};
/** A digit with a rival this probable lowers the confidence of its whole line. */
const MIN_RIVAL_PROBABILITY = 0.2;
const DOUBTFUL_DIGIT_CONFIDENCE = 0.85;

/** A character, with the most probable space and separator since the previous one. */
interface DecodedCharacter extends RecognitionStep {
  position: number;
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

function collapseRepeats(steps: RecognitionStep[]): DecodedCharacter[] {
  const characters: DecodedCharacter[] = [];
  let spaceProbability = 0;
  let separator = NO_SEPARATOR;
  steps.forEach((step, index) => {
    const previous = characters.at(-1);
    if (step.character === '') {
      spaceProbability = Math.max(spaceProbability, step.spaceProbability);
      separator = step.separator.probability > separator.probability ? step.separator : separator;
    } else if (previous && step.character === steps[index - 1]?.character) {
      previous.probability = Math.max(previous.probability, step.probability);
      previous.rivalProbability = Math.min(previous.rivalProbability, step.rivalProbability);
      previous.position += 0.5;
    } else {
      characters.push({...step, spaceProbability, separator, position: index});
      spaceProbability = 0;
      separator = NO_SEPARATOR;
    }
  });
  return characters;
}

/** True when `separator` is probable enough and completes an amount or a date at its position. */
function isFaintSeparator(
  {character, probability}: Separator,
  before: string,
  after: string,
): boolean {
  return (
    probability >= MIN_SEPARATOR_PROBABILITY &&
    ((character !== '/' &&
      /(?<![\d.,:/-])\d{1,4}$/.test(before) &&
      /^\d\d(?![\d.,:/-])/.test(after)) ||
      (/(?<!\d)\d{1,4}$/.test(before) &&
        /^(?:\d\d?[./]?)?20[0-3]\d(?:\d{4}|\d{6})?(?!\d)/.test(after)))
  );
}

/** Returns the mean probability of the characters, or less when one digit could be another. */
function computeConfidence(characters: DecodedCharacter[]): number {
  const rivalProbability = Math.max(0, ...characters.map(step => step.rivalProbability));
  return Math.min(
    computeMean(characters.map(({probability}) => probability)),
    rivalProbability >= MIN_RIVAL_PROBABILITY ? DOUBTFUL_DIGIT_CONFIDENCE : 1,
  );
}

/** Greedy CTC decoding, which restores the spaces and separators that the model drops. */
export function decodeSteps(steps: RecognitionStep[]): Reading {
  const characters = collapseRepeats(steps);
  const gaps = characters
    .slice(1)
    .map(({position}, index) => position - characters[index]!.position);
  const innerGapCount = Math.ceil(gaps.length * INNER_GAP_SHARE);
  const pitch = computeMean(
    gaps.toSorted((first, second) => first - second).slice(0, innerGapCount),
  );
  const joinedText = characters.map(({character}) => character).join('');
  const parts = characters.map(({character, spaceProbability, separator}, index) => {
    if (isFaintSeparator(separator, joinedText.slice(0, index), joinedText.slice(index))) {
      return separator.character + character;
    }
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
    confidence: computeConfidence(characters),
  };
}
