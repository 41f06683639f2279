import {foldText} from '../../../domain/text.ts';
import type {Concept, Language} from '../vocabulary/concepts.ts';
import {splitList, VOCABULARIES} from '../vocabulary/vocabularies.ts';
import type {Cell, Term} from './model.ts';

interface TrieNode {
  children: Map<string, TrieNode>;
  concepts: Set<Concept>;
  languages: Set<Language>;
}

interface KeyCharacter {
  key: string;
  /** Offset in the cell's text. */
  offset: number;
  isDigit: boolean;
  startsWord: boolean;
}

interface TrieMatch {
  node: TrieNode;
  startIndex: number;
  endIndex: number;
}

/** Characters that OCR confuses share a key. */
const CONFUSABLE_KEYS: Record<string, string> = {'0': 'o', '1': 'i', l: 'i', '5': 's'};
/** A term of this length matches inside a word too, since OCR drops spaces. */
const UNBOUNDED_TERM_LENGTH = 9;
const MIN_FUZZY_TERM_LENGTH = 6;
const FUZZY_CONCEPTS: Concept[] = [
  'total',
  'grandTotal',
  'amountDue',
  'subtotal',
  'amount',
  'including',
  'excluding',
  'change',
  'rounding',
  'discount',
  'surcharge',
  'invoice',
  'receipt',
  'number',
  'invoiceDate',
  'pointOfSale',
  'greeting',
];

function getCharacterClass(character: string): 'digit' | 'upper' | 'lower' | 'uncased' | null {
  if (character >= '0' && character <= '9') {
    return 'digit';
  }
  if (character !== character.toLowerCase()) {
    return 'upper';
  }
  if (character !== character.toUpperCase()) {
    return 'lower';
  }
  return /\p{Lo}/u.test(character) ? 'uncased' : null;
}

function getKeyCharacters(text: string): KeyCharacter[] {
  const characters: KeyCharacter[] = [];
  let previousClass: ReturnType<typeof getCharacterClass> = null;
  for (let offset = 0; offset < text.length; offset++) {
    const character = text.charAt(offset);
    const characterClass = getCharacterClass(character);
    if (characterClass !== null) {
      const continuesWord =
        characterClass !== 'uncased' &&
        (characterClass === previousClass ||
          (previousClass === 'upper' && characterClass === 'lower'));
      const folded = character < '\x80' ? character.toLowerCase() : foldText(character);
      [...folded].forEach((letter, letterIndex) =>
        characters.push({
          key: CONFUSABLE_KEYS[letter] ?? letter,
          offset,
          isDigit: characterClass === 'digit',
          startsWord: !continuesWord && letterIndex === 0,
        }),
      );
    }
    previousClass = characterClass;
  }
  return characters;
}

function createTrieNode(): TrieNode {
  return {children: new Map(), concepts: new Set(), languages: new Set()};
}

function buildTrie(): TrieNode {
  const root = createTrieNode();
  for (const [language, {terms}] of VOCABULARIES) {
    for (const [concept, list] of Object.entries(terms)) {
      for (const term of splitList(list)) {
        let node = root;
        for (const {key} of getKeyCharacters(term)) {
          const child = node.children.get(key) ?? createTrieNode();
          node.children.set(key, child);
          node = child;
        }
        node.concepts.add(concept as Concept);
        node.languages.add(language);
      }
    }
  }
  return root;
}

const TRIE = buildTrie();

function isFuzzyMatchAllowed(node: TrieNode, length: number): boolean {
  return (
    length >= (node.concepts.has('total') ? MIN_FUZZY_TERM_LENGTH - 1 : MIN_FUZZY_TERM_LENGTH) &&
    FUZZY_CONCEPTS.some(concept => node.concepts.has(concept))
  );
}

/** Lists the terms that start at `startIndex`, longest first, with at most one substitution. */
function findMatches(
  characters: KeyCharacter[],
  startIndex: number,
  isSubstitutable: (index: number) => boolean,
): TrieMatch[] {
  const matches: TrieMatch[] = [];
  function visitNode(node: TrieNode, index: number, digitCount: number, isFuzzy: boolean): void {
    const length = index - startIndex;
    const endsInDigit = characters[index - 1]?.isDigit;
    // "TAX1" is a numbered tax, not a misread "taxi".
    const isLegible = digitCount <= Math.min(2, length / 2) && (length > 4 || !endsInDigit);
    if (
      node.concepts.size > 0 &&
      isLegible &&
      (!isFuzzy || (isWordBoundary(characters, index) && isFuzzyMatchAllowed(node, length)))
    ) {
      matches.push({node, startIndex, endIndex: index});
    }
    const character = characters[index];
    if (!character) {
      return;
    }
    const nextDigitCount = digitCount + Number(character.isDigit);
    const exactChild = node.children.get(character.key);
    if (exactChild) {
      visitNode(exactChild, index + 1, nextDigitCount, isFuzzy);
    }
    if (!isFuzzy && isSubstitutable(index)) {
      for (const child of node.children.values()) {
        if (child !== exactChild) {
          visitNode(child, index + 1, nextDigitCount, true);
        }
      }
    }
  }
  visitNode(TRIE, startIndex, 0, false);
  return matches.sort((left, right) => right.endIndex - left.endIndex);
}

function isWordBoundary(characters: KeyCharacter[], index: number): boolean {
  return characters[index]?.startsWord ?? true;
}

/** True when `match` ends a word, or a second term completes the word, as in "TOTALAMOUNT". */
function hasValidEnd(characters: KeyCharacter[], {startIndex, endIndex}: TrieMatch): boolean {
  const length = endIndex - startIndex;
  return (
    isWordBoundary(characters, endIndex) ||
    length >= UNBOUNDED_TERM_LENGTH ||
    (length >= 3 &&
      findMatches(characters, endIndex, () => false).some(
        next =>
          next.endIndex - endIndex >= 2 &&
          next.endIndex - startIndex >= 5 &&
          isWordBoundary(characters, next.endIndex),
      ))
  );
}

function scanCharacters(
  characters: KeyCharacter[],
  isSubstitutable: (index: number) => boolean,
): TrieMatch[] {
  const matches: TrieMatch[] = [];
  for (let index = 0; index < characters.length;) {
    const canStart = isWordBoundary(characters, index) || matches.at(-1)?.endIndex === index;
    const match = canStart
      ? findMatches(characters, index, isSubstitutable).find(candidate =>
          hasValidEnd(characters, candidate),
        )
      : undefined;
    if (match) {
      matches.push(match);
    }
    index = match?.endIndex ?? index + 1;
  }
  return matches;
}

/** Finds the vocabulary terms of `cell`. With `isOcr`, a long term may have one wrong letter. */
export function findTerms(cell: Cell, isOcr: boolean): Term[] {
  const characters = getKeyCharacters(cell.text);
  const exactMatches = scanCharacters(characters, () => false);
  const matches = isOcr
    ? scanCharacters(
        characters,
        index =>
          !characters[index]?.isDigit &&
          !exactMatches.some(
            ({startIndex, endIndex}) =>
              endIndex - startIndex > 2 && index >= startIndex && index < endIndex,
          ),
      )
    : exactMatches;
  return matches.map(({node, startIndex, endIndex}) => ({
    start: cell.start + (characters[startIndex]?.offset ?? 0),
    end: cell.start + (characters[endIndex - 1]?.offset ?? 0) + 1,
    concepts: node.concepts,
    languages: node.languages,
    length: endIndex - startIndex,
  }));
}
