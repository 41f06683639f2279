import {isDateString} from '../../domain/calendarDate.ts';
import type {DateString, DecimalString} from '../../domain/documentFields.ts';
import {normalizeDecimal} from '../../domain/money.ts';
import {ExtractionError} from '../ExtractionError.ts';
import {normalizeIban} from '../normalizeIban.ts';
import type {XmlElement} from './parseXml.ts';

// A path is a sequence of element names, such as `Party/Name`. A step may list alternative names,
// such as `InvoiceLine|CreditNoteLine`. Several paths are tried in order.
type Parent = XmlElement | undefined;

const XSD_DECIMAL = /^(?=.*\d)(?:\+|(-))?0*(\d{0,15})(?:\.(\d*))?$/;
/** `xsd:date`, `xsd:dateTime` or the UN/CEFACT formats that start with `YYYYMMDD`. */
const XML_DATE = /^(\d{4})-?(\d\d)-?(\d\d)/;

export function findElements(parent: Parent, ...paths: string[]): XmlElement[] {
  return paths.flatMap(path =>
    path.split('/').reduce(
      (elements, step) => {
        const names = step.split('|');
        return elements.flatMap(({children}) =>
          children.filter(child => names.includes(child.name)),
        );
      },
      parent ? [parent] : [],
    ),
  );
}

export function findElement(parent: Parent, ...paths: string[]): XmlElement | undefined {
  return findElements(parent, ...paths)[0];
}

export function readTexts(parent: Parent, ...paths: string[]): string[] {
  return findElements(parent, ...paths)
    .map(({text}) => text)
    .filter(text => text !== '');
}

export function readText(parent: Parent, ...paths: string[]): string | null {
  return readTexts(parent, ...paths)[0] ?? null;
}

/** Joins the texts of `paths` with spaces. */
export function readJoinedText(parent: Parent, ...paths: string[]): string | null {
  return readTexts(parent, ...paths).join(' ') || null;
}

function createValueError({name, text}: XmlElement, expectedType: string): ExtractionError {
  return new ExtractionError(
    'damaged',
    `<${name}> contains "${text.slice(0, 40)}", which is not a ${expectedType}.`,
  );
}

export function parseDecimal(element: XmlElement): DecimalString {
  const match = XSD_DECIMAL.exec(element.text);
  if (!match) {
    throw createValueError(element, 'decimal number');
  }
  return normalizeDecimal(`${match[1] ?? ''}0${match[2]}.${match[3] ?? ''}`);
}

export function readDecimals(parent: Parent, ...paths: string[]): DecimalString[] {
  return findElements(parent, ...paths)
    .filter(({text}) => text !== '')
    .map(parseDecimal);
}

export function readDecimal(parent: Parent, ...paths: string[]): DecimalString | null {
  return readDecimals(parent, ...paths)[0] ?? null;
}

/** Reads an amount that may be repeated in the tax accounting currency. */
export function readAmountInCurrency(
  parent: Parent,
  path: string,
  currency: string | null,
): DecimalString | null {
  const element = findElements(parent, path).find(
    ({text, attributes: {currencyID}}) =>
      text !== '' && (!currency || !currencyID || currencyID.trim() === currency),
  );
  return element ? parseDecimal(element) : null;
}

/** Returns the date as written, ignoring any time and time zone. */
export function readDate(parent: Parent, ...paths: string[]): DateString | null {
  const element = findElements(parent, ...paths).find(({text}) => text !== '');
  if (!element) {
    return null;
  }
  const date = XML_DATE.exec(element.text)?.slice(1).join('-') ?? '';
  if (!isDateString(date)) {
    throw createValueError(element, 'date');
  }
  return date;
}

/** Returns the first account identifier that is shaped like an IBAN. */
export function readIban(parent: Parent, path: string): string | null {
  return readTexts(parent, path).map(normalizeIban).find(Boolean) ?? null;
}
