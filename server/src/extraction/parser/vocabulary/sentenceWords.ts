/** Words that occur in slogans, offers and notices, and seldom in a business name. */
const SENTENCE_WORDS = [
  'you|your|our|we|us|is|are|not|for|with|this|here|get|visit|tell|valid|only',
  'sie|ihr|ihre|ihren|wir|uns|unser|unsere|ist|nicht|f[üu]r|mit|jetzt|hier',
  'vous|votre|nous|notre|est|pour|avec|sans',
  'usted|nuestro|nuestra|nuestros|para|por',
  'vostro|nostro|nostri|uw|onze|wij|voor|niet',
];

const SENTENCE_WORD = new RegExp(
  `(?<![\\p{L}'])(?:${SENTENCE_WORDS.join('|')})(?![\\p{L}'])`,
  'giu',
);

export function countSentenceWords(text: string): number {
  return text.match(SENTENCE_WORD)?.length ?? 0;
}
