/** Currency codes that are not also common words or abbreviations on receipts. */
export const CURRENCY_CODES =
  `AED ARS AUD BGN BRL CAD CHF CLP CNY COP CZK DKK EGP EUR GBP HKD HUF IDR
  ILS INR ISK JPY KES KRW LKR MAD MXN MYR NGN NOK NZD PEN PHP PKR PLN QAR RON RSD SAR SEK SGD THB TRY
  TWD UAH USD VND ZAR`.split(/\s+/);

const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP', 'TWD'];
const CROWNS = ['SEK', 'NOK', 'DKK', 'ISK'];

/** Each mark with the currencies that it can denote, most common first. */
export const CURRENCY_MARKS = new Map<string, string[]>([
  ...CURRENCY_CODES.map((code): [string, string[]] => [code, [code]]),
  ...Object.entries({
    US$: ['USD'],
    CA$: ['CAD'],
    C$: ['CAD'],
    AU$: ['AUD'],
    A$: ['AUD'],
    NZ$: ['NZD'],
    HK$: ['HKD'],
    S$: ['SGD'],
    NT$: ['TWD'],
    MX$: ['MXN'],
    R$: ['BRL'],
    $: DOLLARS,
    '€': ['EUR'],
    EURO: ['EUR'],
    EUROS: ['EUR'],
    Euro: ['EUR'],
    Euros: ['EUR'],
    euro: ['EUR'],
    euros: ['EUR'],
    Eur: ['EUR'],
    '£': ['GBP'],
    '¥': ['JPY', 'CNY'],
    円: ['JPY'],
    RMB: ['CNY'],
    '₹': ['INR'],
    Rs: ['INR', 'PKR', 'LKR'],
    '₩': ['KRW'],
    '฿': ['THB'],
    Baht: ['THB'],
    '₱': ['PHP'],
    Php: ['PHP'],
    '₫': ['VND'],
    '₺': ['TRY'],
    '₪': ['ILS'],
    RM: ['MYR'],
    Rp: ['IDR'],
    Fr: ['CHF'],
    SFr: ['CHF'],
    kr: CROWNS,
    Kr: CROWNS,
    zł: ['PLN'],
    Kč: ['CZK'],
    Dhs: ['AED', 'MAD'],
  }),
]);

export const CURRENCY_MARK_PATTERN = [...CURRENCY_MARKS.keys()]
  .sort((left, right) => right.length - left.length)
  .map(mark =>
    mark
      .replace('$', '\\$')
      .replace(/^(?=[A-Za-z])/, '(?<![A-Za-zÀ-ž])')
      .replace(/(?<=[A-Za-z])$/, '(?![A-Za-zÀ-ž])'),
  )
  .join('|');
