export const FILE_KINDS = ['image', 'pdf', 'xml'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export interface FileType {
  kind: FileKind;
  mime: string;
  /** Without the leading dot. */
  extension: string;
}

/** The number of leading bytes that `detectFileType` inspects. */
export const FILE_HEADER_LENGTH = 1024;

export const FILE_TYPES = {
  pdf: {kind: 'pdf', mime: 'application/pdf', extension: 'pdf'},
  jpeg: {kind: 'image', mime: 'image/jpeg', extension: 'jpg'},
  png: {kind: 'image', mime: 'image/png', extension: 'png'},
  heic: {kind: 'image', mime: 'image/heic', extension: 'heic'},
  xml: {kind: 'xml', mime: 'application/xml', extension: 'xml'},
} as const satisfies Record<string, FileType>;

const HEVC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];
const BYTE_ORDER_MARK = /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)/;
const XML_START = /^\s*<(\?xml|!--|!DOCTYPE\s|[A-Za-z_][\w.:-]*[\s/>])/;
const WEB_MARKUP_START = /^\s*(<\?xml[^>]*>\s*)?<(!doctype\s+)?(html|svg|head|body|script)[\s>]/i;

/** Reads the major and compatible brands of an ISO base media file's `ftyp` box. */
function hasHevcBrand(header: string): boolean {
  if (!header.startsWith('ftyp', 4)) {
    return false;
  }
  const boxSize = header.charCodeAt(2) * 256 + header.charCodeAt(3);
  const brands: string[] = header.slice(8, boxSize).match(/[^]{4}/g) ?? [];
  return brands.some(brand => HEVC_BRANDS.includes(brand));
}

function isXml(header: string): boolean {
  // Removing NUL bytes reduces UTF-16 markup of either byte order to ASCII.
  const text = header.replace(BYTE_ORDER_MARK, '').split('\0').join('');
  return XML_START.test(text) && !WEB_MARKUP_START.test(text);
}

/** Identifies an accepted file from its leading bytes. Returns null for any other content. */
export function detectFileType(bytes: Uint8Array): FileType | null {
  const header = String.fromCharCode(...bytes.subarray(0, FILE_HEADER_LENGTH));
  if (header.startsWith('\xff\xd8\xff')) {
    return FILE_TYPES.jpeg;
  }
  if (header.startsWith('\x89PNG\r\n\x1a\n')) {
    return FILE_TYPES.png;
  }
  if (hasHevcBrand(header)) {
    return FILE_TYPES.heic;
  }
  // PDF readers accept the signature anywhere in the first 1024 bytes. A ZIP archive can contain
  // an uncompressed PDF at such an offset.
  if (/%PDF-\d/.test(header) && !header.startsWith('PK')) {
    return FILE_TYPES.pdf;
  }
  return isXml(header) ? FILE_TYPES.xml : null;
}
