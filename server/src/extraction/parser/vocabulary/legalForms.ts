/** Legal forms in any letter case, with the misreadings that OCR commonly makes. */
const LONG_FORMS = [
  String.raw`(?:Pty|Pte|Pvt|Private|Co)[., ]{0,3}(?:Ltd|Limited)`,
  String.raw`S\.?A\.? de C\.?V`,
  String.raw`UG \(haftungsbeschr.nkt\)`,
  'Ltd|Limited|LLC|L\\.L\\.C|LLP|PLC|PLT|Inc|Incorporated|Corp|Corporation|Berhad|Bhd|[S5]/B|Ges\\.?m\\.?b\\.?H',
  String.raw`S\.?[AÀ]\.? ?R\.?L|S\.?R\.?L\.?S?|S\.P\.A|S\.?N\.?C|S\.A\.S|SASU|EURL|BVBA|SPRL|OHG|GbR|KGaA|Ltda|Unipessoal|Lda`,
  String.raw`B\.V|N\.V|V\.O\.F|S\.L(?:\.U)?|S\.A(?:\.U)?|e\.K|e\.V|e\.U|A/S|Sp\.? z ?o\.? ?o|s\.r\.o`,
];
export const MISREAD_SDN_BHD = /[S5][DO0][NH][., ]{0,3}[B8ER][HNM][DO0X]?/i;
/** These are distinctive enough to be found where OCR drops the space before them. */
const JOINED_FORMS = [
  String.raw`g?G[mn]b[Hh](?: ?(?:&|\+|und) ?Co\.? ?(?:KG|OHG)(?:aA)?)?`,
  MISREAD_SDN_BHD.source,
];
/** These are words or initials in another letter case. */
const SHORT_FORMS = 'AG|KG|SE|UG|eG|AB|AS|ApS|Oy|BV|NV|VOF|SAS|SAU|SA|SLU|SL|SpA|SPA|SB|PBC|LP';

export const LONG_LEGAL_FORM = new RegExp(
  `(?:${JOINED_FORMS.join('|')}|(?<![\\p{L}\\d])(?:${LONG_FORMS.join('|')})(?!\\d))(?!\\p{L})\\.?`,
  'iu',
);
export const SHORT_LEGAL_FORM = new RegExp(
  `(?<=[\\p{L}\\d).,] )(?:${SHORT_FORMS})(?![\\p{L}\\d/]| \\d)`,
  'u',
);
