import {getPlainText} from '../text/buildTextPage.ts';
import type {PageContent} from './inspectPage.ts';
import type {TextLayer} from './readTextLayer.ts';

const MAX_INVISIBLE_SHARE = 0.5;
const FULL_PAGE_COVERAGE = 0.8;
/** Up to this many words beside a picture or outlined text may be only a header or a stamp. */
const MAX_CAPTION_WORD_COUNT = 30;
const MIN_PICTURE_COVERAGE = 0.15;
const MIN_OUTLINED_TEXT_PATH_COUNT = 100;
const MAX_UNMAPPED_SHARE = 0.1;
const MIN_PLAUSIBLE_SHARE = 0.5;

/** Control, private-use and replacement characters, which a font without a Unicode map yields. */
const UNMAPPED_CHARACTER = /[\p{Cc}\p{Co}\p{Cn}\uFFFD]/gu;
/** A word in regular case, or a number, between ordinary punctuation. */
const PLAUSIBLE_TOKEN =
  /^[("'#+\-\p{Sc}]{0,2}(?:(?:\p{Lu}?\p{Ll}+|\p{Lu}+|[\p{Lo}\p{M}]+|\d+)(?:[.,:/'’@-]|$|[)"%*!?;\p{Sc}]+[.,:]?$)){1,8}$/u;

export function isGarbledText(text: string): boolean {
  const characters = text.replace(/\s/g, '');
  const unmappedCount = characters.match(UNMAPPED_CHARACTER)?.length ?? 0;
  // Rules and dot leaders, which repeat one character, say nothing about the encoding.
  const tokens = text.split(/\s+/).filter(token => new Set(token).size > 1);
  const plausibleCount = tokens.filter(token => PLAUSIBLE_TOKEN.test(token)).length;
  return (
    unmappedCount > MAX_UNMAPPED_SHARE * characters.length ||
    plausibleCount < MIN_PLAUSIBLE_SHARE * tokens.length
  );
}

/**
 * Decides whether a page must be read from its pixels. A layer that another OCR program added is
 * never trusted, because it carries no confidences and its errors would pass as exact text.
 */
export function needsOcr({textPage, invisibleShare}: TextLayer, content: PageContent): boolean {
  const text = getPlainText([textPage]);
  const wordCount = text.match(/\S+/g)?.length ?? 0;
  const isScan =
    invisibleShare > MAX_INVISIBLE_SHARE || content.topImageCoverage >= FULL_PAGE_COVERAGE;
  const hasGraphics =
    wordCount === 0
      ? content.imageCoverage > 0 || content.pathCount > 0
      : content.imageCoverage >= MIN_PICTURE_COVERAGE ||
        content.pathCount >= MIN_OUTLINED_TEXT_PATH_COUNT;
  return isScan || (hasGraphics && wordCount <= MAX_CAPTION_WORD_COUNT) || isGarbledText(text);
}
