import {splitWords} from '../../../domain/text.ts';
import {getSpanText, getTermsIn, hasConcept} from '../text/lineQueries.ts';
import type {Line, TextLocation} from '../text/model.ts';
import {COUNTRIES} from '../vocabulary/countries.ts';
import {splitList} from '../vocabulary/vocabularies.ts';

const PLACE_NAMES = new Set(
  COUNTRIES.flatMap(({places}) => splitList(places).map(name => splitWords(name).join(''))),
);
const STREET_SUFFIX =
  /(?:str(?:a(?:ss|ß|B)e)?\.?|weg|platz|allee|gasse|ring|damm|straat|laan|plein|gracht|kade|v[aä]gen|gatan|gade|vej) ?\d/i;
const POSTAL_CODE =
  /^(?:[A-Z]{1,2}[- ])?\d{4,5}(?: ?[A-Z]{2})? ?\p{L}|\p{L}[,.]? ?[A-Z]{2}[.,]? ?\d{4,5}\b|, ?[A-Z]{2}\.?$|\b[A-Z]{1,2}\d[\dA-Z]? ?\d[A-Z]{2}\b|, ?\d{5}\b/u;

export function isAddress(location: TextLocation): boolean {
  const text = getSpanText(location);
  const hasStreetTerm = hasConcept(getTermsIn(location.line, location.span), 'street');
  return (
    (hasStreetTerm && /\d/.test(text)) ||
    STREET_SUFFIX.test(text) ||
    POSTAL_CODE.test(text) ||
    /^(?:No[.: ]{0,3}\d|\d{3,5} ?\p{L}|\d{1,2}[a-z]? [\p{L} .']{4,30}, ?\p{L}|[A-Z]?-?\d{1,5}[A-Z]?,|C\/)/iu.test(
      text,
    )
  );
}

/** True for a street without a telling word, "Markt 3" or "12 Broadway", above its postal code. */
export function isStreetAbovePostalCode(text: string, nextLine: Line | undefined): boolean {
  const postalCodeCell = nextLine?.cells.find(cell => POSTAL_CODE.test(cell.text));
  return (
    nextLine !== undefined &&
    postalCodeCell !== undefined &&
    !hasConcept(nextLine.terms, 'street') &&
    (/^\d{4,5} /.test(postalCodeCell.text)
      ? /\p{L}[., ]{1,2}\d{1,3} ?[a-z]?$|^\d{1,3},? \p{L}/u
      : /^\d{1,3} \p{L}/u
    ).test(text) &&
    !/^\d+ .*\d/.test(postalCodeCell.text)
  );
}

export function isContact(location: TextLocation): boolean {
  return /\d{3}[-. )]{0,2}\d{3}|(?:\d\d[ .]){3}|@\S+\.|www\.|https?:/i.test(getSpanText(location));
}

export function isPlaceName(text: string): boolean {
  return PLACE_NAMES.has(splitWords(text).join(''));
}

/** True when one of the comma-separated parts is a country, region or city. */
export function hasPlaceName(location: TextLocation): boolean {
  return getSpanText(location).split(',').some(isPlaceName);
}
