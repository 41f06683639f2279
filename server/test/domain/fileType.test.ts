import {describe, expect, it} from 'vitest';
import {detectFileType} from '../../src/domain/fileType.ts';

const latin1 = text => Buffer.from(text, 'latin1');
const utf16 = text => Buffer.from(text, 'utf16le');

describe('detectFileType', () => {
  it.each([
    ['a PDF', latin1('%PDF-1.7\n'), 'pdf'],
    ['a PDF with leading bytes', latin1('\r\n\r\n%PDF-1.4\n'), 'pdf'],
    ['a JPEG', latin1('\xff\xd8\xff\xe0'), 'jpg'],
    ['a PNG', latin1('\x89PNG\r\n\x1a\n'), 'png'],
    ['a HEIC', latin1('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'heic'],
    ['a HEIC with a generic major brand', latin1('\0\0\0\x18ftypmif1\0\0\0\0mif1heic'), 'heic'],
    ['XML with a declaration', latin1('<?xml version="1.0"?><Invoice/>'), 'xml'],
    ['XML without a declaration', latin1('\n <rsm:CrossIndustryInvoice xmlns:rsm="x">'), 'xml'],
    ['XML that starts with a comment', latin1('<!-- sample --><Invoice/>'), 'xml'],
    ['XML with a UTF-8 byte order mark', Buffer.from('\ufeff<?xml version="1.0"?>'), 'xml'],
    ['UTF-16LE XML', utf16('\ufeff<?xml version="1.0"?>'), 'xml'],
    ['UTF-16BE XML', utf16('\ufeff<?xml version="1.0"?>').swap16(), 'xml'],
  ])('accepts %s', (_name, bytes, extension) => {
    expect(detectFileType(bytes)?.extension).toBe(extension);
  });

  it.each([
    ['an empty file', ''],
    ['plain text', 'Total 12.50'],
    ['a GIF', 'GIF89a'],
    ['an AVIF', '\0\0\0\x18ftypavif\0\0\0\0mif1avif'],
    ['an MP4', '\0\0\0\x18ftypisom\0\0\0\0isommp42'],
    ['a ZIP archive that holds a PDF', 'PK\x03\x04a.pdf%PDF-1.7'],
    ['HTML', '<!DOCTYPE html><html>'],
    ['SVG', '<?xml version="1.0"?>\n<svg xmlns="x">'],
  ])('rejects %s', (_name, content) => {
    expect(detectFileType(latin1(content))).toBeNull();
  });
});
