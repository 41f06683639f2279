import {getWeightedMedian, type PositionedText} from '../text/textBox.ts';

const HEADER_TEXT_COUNT = 4;

/** Returns the topmost texts that contain a word, where the vendor is usually named. */
export function findHeaderTexts(texts: PositionedText[]): PositionedText[] {
  const words = texts.filter(({text}) => /\p{L}{4}/u.test(text));
  const angle = getWeightedMedian(
    words.map(({box}) => box),
    box => box.angle,
  );
  const getDepth = ({box}: PositionedText): number =>
    box.centerY * Math.cos(angle) - box.centerX * Math.sin(angle);
  return words
    .sort((first, second) => getDepth(first) - getDepth(second))
    .slice(0, HEADER_TEXT_COUNT);
}
