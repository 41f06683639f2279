import type {Language, Vocabulary} from './concepts.ts';
import {DUTCH} from './dutch.ts';
import {ENGLISH} from './english.ts';
import {FRENCH} from './french.ts';
import {GERMAN} from './german.ts';
import {ITALIAN} from './italian.ts';
import {OTHER_LANGUAGES} from './otherLanguages.ts';
import {SPANISH} from './spanish.ts';

export const VOCABULARIES: [Language, Vocabulary][] = [
  ['en', ENGLISH],
  ['de', GERMAN],
  ['fr', FRENCH],
  ['es', SPANISH],
  ['it', ITALIAN],
  ['nl', DUTCH],
  ['other', OTHER_LANGUAGES],
];

export function splitList(list: string): string[] {
  return list.split(',').map(entry => entry.trim());
}
