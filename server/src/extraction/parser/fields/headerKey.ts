import {getSpanText} from '../text/lineQueries.ts';
import type {FieldReading, Line} from '../text/model.ts';
import type {BuyerCells} from './buyerBlocks.ts';
import {isAddress} from '../vendor/addresses.ts';
import {getNameKey} from '../vendor/letterhead.ts';

const SEARCHED_LINE_COUNT = 8;
const MIN_KEY_LENGTH = 6;
const MAX_KEY_LENGTH = 120;

/**
 * Returns the name as read together with the first address row after it. The name alone could be a
 * slogan or heading that other vendors print too, and the address alone could be a shopping centre.
 */
export function readHeaderKey(
  lines: Line[],
  buyerCells: BuyerCells,
  vendorName: FieldReading | null,
): string | null {
  const startIndex = vendorName?.location?.line.index ?? 0;
  const address = lines
    .slice(startIndex, startIndex + SEARCHED_LINE_COUNT)
    .filter(line => line.dates.length === 0 && line.amounts.length === 0)
    .flatMap(line => line.cells.map(span => ({line, span})))
    .find(location => !buyerCells.has(location.span) && isAddress(location));
  if (!address && (vendorName?.confidence ?? 0) < 0.5) {
    return null;
  }
  const key = getNameKey(`${vendorName?.value ?? ''} ${address ? getSpanText(address) : ''}`);
  return key.length >= MIN_KEY_LENGTH ? key.slice(0, MAX_KEY_LENGTH) : null;
}
