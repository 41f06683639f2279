import {isUtf8} from 'node:buffer';
import {decodeBuffer, getEncoding} from 'encoding-sniffer';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {ExtractionError, getErrorMessage} from '../ExtractionError.ts';
import {EXTRACTION_LIMITS} from '../limits.ts';

/** An element whose name and attribute names have no namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** The element's own text, with white space collapsed. */
  text: string;
}

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
/** The start tag and Base64 content of an attached file in UBL, CII or FatturaPA. */
const ATTACHMENT = /(<[\w.:-]{0,80}(?:BinaryObject|Attachment)(?:\s[^<>]*)?>)[A-Za-z\d+/=\s]+/g;
const DECODING_OPTIONS = {defaultEncoding: 'UTF-8'};

/** The parser's ordered output: each node has one key, the element's name or `TEXT_KEY`. */
type ParsedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Enables numeric character references.
  htmlEntities: true,
  jPath: false,
  maxNestedTags: EXTRACTION_LIMITS.xmlDepth,
});

function convertNodes(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(node => {
    const name = Object.keys(node).find(key => key !== ATTRIBUTES_KEY);
    if (name === undefined || name === TEXT_KEY) {
      return [];
    }
    const childNodes = node[name] as ParsedNode[];
    const text = childNodes.map(child => (child[TEXT_KEY] as string | undefined) ?? '').join('');
    return {
      name,
      attributes: (node[ATTRIBUTES_KEY] ?? {}) as XmlElement['attributes'],
      children: convertNodes(childNodes),
      text: text.replace(/\s+/g, ' ').trim().normalize('NFC'),
    };
  });
}

function countTags(text: string): number {
  let tagCount = 0;
  for (let index = text.indexOf('<'); index >= 0; index = text.indexOf('<', index + 1)) {
    tagCount++;
  }
  return tagCount;
}

function decodeXml(content: Buffer): string {
  if (getEncoding(content, DECODING_OPTIONS) === 'UTF-8' && !isUtf8(content)) {
    throw new ExtractionError(
      'damaged',
      'The XML is not valid UTF-8 and declares no other encoding.',
    );
  }
  return decodeBuffer(content, DECODING_OPTIONS).trim();
}

function validateXml(text: string): void {
  if (text.length > EXTRACTION_LIMITS.xmlCharacterCount) {
    const message = `The XML has more than ${EXTRACTION_LIMITS.xmlCharacterCount} characters besides attachments.`;
    throw new ExtractionError('too_large', message);
  }
  if (countTags(text) > EXTRACTION_LIMITS.xmlTagCount) {
    throw new ExtractionError(
      'too_large',
      `The XML has more than ${EXTRACTION_LIMITS.xmlTagCount} tags.`,
    );
  }
  if (text.includes('<!DOCTYPE') && text.includes('<!ENTITY')) {
    throw new ExtractionError(
      'damaged',
      'The XML declares entities, which e-invoices must not do.',
    );
  }
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    const {line, msg} = validation.err;
    throw new ExtractionError(
      'damaged',
      `The XML is malformed at line ${line}: ${msg.slice(0, 200)}`,
    );
  }
}

/** Returns the root element of a document in the encoding that it declares. */
export function parseXml(content: Buffer): XmlElement {
  const text = decodeXml(content).replace(ATTACHMENT, '$1');
  validateXml(text);
  let nodes: ParsedNode[];
  try {
    nodes = parser.parse(text) as ParsedNode[];
  } catch (error) {
    const message = getErrorMessage(error);
    throw message.includes('nested tags')
      ? new ExtractionError(
          'too_large',
          `The XML is nested deeper than ${EXTRACTION_LIMITS.xmlDepth} levels.`,
        )
      : new ExtractionError('damaged', `The XML is malformed: ${message.slice(0, 200)}`);
  }
  const [root] = convertNodes(nodes);
  if (!root) {
    throw new ExtractionError('damaged', 'The XML has no root element.');
  }
  return root;
}
