import type {Language} from './concepts.ts';

export interface Country {
  /** ISO 3166 code. Also the prefix of its IBANs and VAT numbers, and usually its domain. */
  code: string;
  currency: string;
  callingCode: string;
  /** Comma-separated names of the country, its regions and its large cities. */
  places: string;
  /** Postal codes, tax and register names and legal forms that identify the country. */
  patterns?: RegExp[];
  /** Formats that a few countries share. */
  weakPatterns?: RegExp[];
  languages?: Language[];
}

const US_STATES =
  'A[LKZR]|C[AOT]|D[EC]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]|N[EVHJMYCD]|O[HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[TA]|W[AVIY]';
const NORTH_AMERICAN_PHONE =
  /(?<![\d-])(?:1-)?(?:\([2-9]\d\d\) ?-?|[2-9]\d\d[-. ])[2-9]\d\d ?[-. ] ?\d{4}(?![\d-])/;
const CANADIAN_AREA_CODES =
  '204|226|236|249|250|263|289|306|343|354|365|367|368|382|403|416|418|428|431|437|438|450|468|474|506|514|519|548|579|581|584|587|604|613|639|647|672|683|705|709|742|753|778|780|782|807|819|825|867|873|879|902|905';
const TOLL_FREE_AREA_CODES = '8(?:00|33|44|55|66|77|88)';

function createPhonePattern(areaCode: string): RegExp {
  return new RegExp(
    `(?<![\\d-])(?:1-)?(?:\\(${areaCode}\\) ?|${areaCode}[-.])[2-9]\\d\\d[-.]\\d{4}(?![\\d-])`,
  );
}

const MONTH_FIRST_DATE = /(?<![\d/-])(?:0?[1-9]|1[0-2])[/-](?:1[3-9]|2\d|3[01])[/-](?:20)?\d\d/;
const GST = /\bG\.?S\.?T\b/;
const VAT = /\bV\.?A\.?T\b/;

function defineCountry(summary: string, places: string, details: Partial<Country> = {}): Country {
  const [code = '', currency = '', callingCode = ''] = summary.split(' ');
  return {code, currency, callingCode, places, ...details};
}

export const COUNTRIES: Country[] = [
  defineCountry(
    'US USD 1',
    `United States, USA, Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut,
    Delaware, Florida, Georgia, Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana,
    Maine, Maryland, Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska,
    Nevada, New Hampshire, New Jersey, New Mexico, New York, Carolina, Dakota, Ohio, Oklahoma, Oregon,
    Pennsylvania, Rhode Island, Tennessee, Texas, Utah, Vermont, Virginia, Washington, Wisconsin,
    Wyoming, Los Angeles, San Francisco, San Diego, Chicago, Houston, Seattle, Boston, Las Vegas,
    Miami, Atlanta, Denver, Dallas, Brooklyn, NYC, US Dollars`,
    {
      patterns: [
        createPhonePattern(`(?!${CANADIAN_AREA_CODES}|${TOLL_FREE_AREA_CODES})[2-9]\\d\\d`),
        new RegExp(`[A-Za-z]{3}[,.]? ?,? ?(?:${US_STATES})[.,]? {0,2}\\d{5}(?:-\\d{4})?(?!\\d)`),
        new RegExp(`^[A-Za-z .]{3,30}, ?(?:${US_STATES})\\.?$`),
      ],
      weakPatterns: [
        NORTH_AMERICAN_PHONE,
        /\b(?:sales|state|county) ?tax\b/i,
        /\bLLC\b|\bgallons\b|\bguest check\b/i,
        new RegExp(`^[A-Za-z .]{4,30} (?:${US_STATES})$|\\b(?:${US_STATES})[.,]? ?\\d{5}$`),
        MONTH_FIRST_DATE,
      ],
    },
  ),
  defineCountry(
    'CA CAD 1',
    `Canada, Ontario, Quebec, British Columbia, Alberta, Manitoba, Saskatchewan, Nova Scotia, Toronto,
    Montreal, Vancouver, Calgary, Ottawa, Edmonton, Winnipeg`,
    {
      patterns: [
        /\b[ABCEGHJ-NPRSTVXY]\d[A-Z] ?\d[A-Z]\d\b/,
        /\b(?:HST|PST(?= ?[\d@(:]| {2})|QST|TPS|TVQ|TVH|INTERAC|Interac)\b/,
        /\d ?RT ?[0O]{3}\d/,
        createPhonePattern(`(?:${CANADIAN_AREA_CODES})`),
        /, ?(?:ON|QC|BC|AB|MB|SK|NS|NB)\b/,
      ],
      weakPatterns: [NORTH_AMERICAN_PHONE, GST, MONTH_FIRST_DATE],
    },
  ),
  defineCountry(
    'GB GBP 44',
    `United Kingdom, UK, England, Scotland, Wales, London, Manchester, Birmingham, Edinburgh, Glasgow,
    Leeds, Liverpool, Bristol, Cardiff, Belfast, Heathrow, Gatwick`,
    {
      patterns: [
        /\b[A-PR-UWYZ][A-HK-Y]?\d[\dA-HJKMNPR-Y]? \d[ABD-HJLNP-UW-Z]{2}\b(?!.*\d[.,]\d\d)/,
        /sort code/i,
      ],
      weakPatterns: [
        VAT,
        /\bVAT\D{0,16}\d{3} ?\d{4} ?\d\d(?! ?\d)/i,
        /(?<!\d)0(?:20 \d{4} |1\d\d \d{3} |1\d{3} \d\d)\d{4}(?!\d)/,
      ],
    },
  ),
  defineCountry('IE EUR 353', 'Ireland, Dublin, Cork, Galway, Limerick', {
    patterns: [
      /\b(?:D\d\d|[ACEFHKNPRTV-Y]\d\d) [ACDEFHKNPRTV-Y][\dACDEFHKNPRTV-Y]{2}\d\b/,
      /\bVAT\D{0,16}\d{7}[A-W]{1,2}\b/i,
    ],
    weakPatterns: [VAT],
  }),
  defineCountry(
    'AU AUD 61',
    'Australia, Sydney, Melbourne, Brisbane, Perth, Adelaide, Canberra, Queensland, New South Wales',
    {
      patterns: [/\bA\.?B\.?N\.?\W{0,4}\d\d/, /\b(?:NSW|VIC|QLD|WA|SA|TAS|ACT|NT),? {1,2}\d{4}\b/],
      weakPatterns: [GST, /\bpty\b/i, /eftpos/i],
    },
  ),
  defineCountry('NZ NZD 64', 'New Zealand, NZ, Auckland, Wellington, Christchurch, Queenstown', {
    patterns: [/\bGST\D{0,14}\d{2,3}-\d{3}-\d{3}\b/],
    weakPatterns: [GST, /eftpos/i],
  }),
  defineCountry('SG SGD 65', 'Singapore', {
    patterns: [/\bpte\.? ?ltd|\bUEN\b/i],
    weakPatterns: [GST],
  }),
  defineCountry(
    'MY MYR 60',
    `Malaysia, Kuala Lumpur, Selangor, Johor, Penang, Pulau Pinang, Perak, Pahang, Melaka, Kedah,
    Kelantan, Terengganu, Negeri Sembilan, Sabah, Sarawak, Petaling, Shah Alam, Putrajaya, Ringgit`,
    {
      patterns: [
        /\bsdn\W{0,3}bhd|\bberhad\b/i,
        /(?<!\d)\d{5,7} ?- ?[A-Z]\)/,
        /\bGST\D{0,16}00\d{10}\b/,
      ],
      weakPatterns: [GST, /\b(?:jalan|jln|lorong)\b/i, /\b(?:taman|bandar)\b/i],
    },
  ),
  defineCountry(
    'IN INR 91',
    `India, Delhi, Mumbai, Bengaluru, Bangalore, Chennai, Hyderabad, Kolkata, Pune, Gurgaon, Noida,
    Maharashtra, Karnataka, Tamil Nadu, Gujarat, Kerala`,
    {patterns: [/\b(?:GSTIN|[CSI]GST|IFSC|FSSAI|HSN)\b/, /\bpvt\.? ?ltd/i], weakPatterns: [GST]},
  ),
  defineCountry(
    'DE EUR 49',
    `Deutschland, Germany, Berlin, Hamburg, München, Köln, Frankfurt, Stuttgart, Düsseldorf, Leipzig,
    Dresden, Hannover, Bremen, Nürnberg`,
    {patterns: [/\bHRB\b|Amtsgericht|\bTSE\b|girocard/], languages: ['de']},
  ),
  defineCountry('AT EUR 43', 'Österreich, Austria, Wien, Graz, Linz, Salzburg, Innsbruck', {
    patterns: [/\bATU ?\d{8}|Firmenbuch/],
    languages: ['de'],
  }),
  defineCountry(
    'CH CHF 41',
    'Schweiz, Suisse, Svizzera, Switzerland, Zürich, Genève, Basel, Bern, Lausanne, Luzern, Lugano',
    {
      patterns: [/\bCHE[- ]?\d{3}|\bCH-\d{4}\b|\bTWINT\b/i],
      weakPatterns: [/(?<!\d)(?:7\.70?|8\.10?|2\.60?) ?%/, /\d['’]\d{3}\.\d\d/],
      languages: ['de', 'fr', 'it'],
    },
  ),
  defineCountry(
    'FR EUR 33',
    'France, Paris, Marseille, Lyon, Toulouse, Nantes, Bordeaux, Lille, Strasbourg',
    {
      patterns: [/\b(?:SIRE[TN]|RCS|cedex)\b/i],
      weakPatterns: [/(?<!\d)0[1-9](?:[ .]\d\d){4}(?!\d)/],
      languages: ['fr'],
    },
  ),
  defineCountry(
    'BE EUR 32',
    'Belgium, België, Belgique, Bruxelles, Brussel, Antwerpen, Gent, Liège',
    {
      languages: ['fr', 'nl'],
    },
  ),
  defineCountry(
    'NL EUR 31',
    'Nederland, Netherlands, Amsterdam, Rotterdam, Utrecht, Den Haag, Eindhoven, Schiphol',
    {
      patterns: [/\bKvK\b/i],
      weakPatterns: [/\b[1-9]\d{3} ?[A-Z]{2} {1,2}[A-Z][a-z]/],
      languages: ['nl'],
    },
  ),
  defineCountry(
    'ES EUR 34',
    'España, Spain, Madrid, Barcelona, Valencia, Sevilla, Zaragoza, Málaga, Bilbao, Mallorca',
    {
      patterns: [/\b[CN]\.?I\.?F\W{0,4}[AB]-?\d{8}|\bIGIC\b|factura simplificada/i],
      languages: ['es'],
    },
  ),
  defineCountry(
    'IT EUR 39',
    'Italia, Italy, Roma, Milano, Napoli, Torino, Firenze, Bologna, Venezia',
    {
      patterns: [/\bp(?:artita|\.) ?iva\b/i],
      languages: ['it'],
    },
  ),
  defineCountry('PT EUR 351', 'Portugal, Lisboa', {patterns: [/contribuinte|ATCUD/i]}),
  defineCountry('LU EUR 352', 'Luxembourg'),
  defineCountry('FI EUR 358', 'Finland, Suomi, Helsinki', {patterns: [/Y-tunnus|\bALV\b/i]}),
  defineCountry('GR EUR 30', 'Greece, Thessaloniki'),
  defineCountry('EE EUR 372', 'Estonia, Tallinn'),
  defineCountry('LT EUR 370', 'Lithuania, Vilnius'),
  defineCountry('LV EUR 371', 'Latvia, Riga'),
  defineCountry('SK EUR 421', 'Slovakia, Bratislava'),
  defineCountry('SI EUR 386', 'Slovenia, Ljubljana'),
  defineCountry('SE SEK 46', 'Sweden, Sverige, Stockholm, Göteborg, Malmö', {
    patterns: [/\bkvitto|att betala/i],
  }),
  defineCountry('NO NOK 47', 'Norway, Norge, Oslo, Trondheim', {patterns: [/\bMVA\b/]}),
  defineCountry('DK DKK 45', 'Denmark, Danmark, København, Copenhagen, Aarhus', {
    patterns: [/\bCVR\b|dankort/i],
  }),
  defineCountry('PL PLN 48', 'Poland, Polska, Warszawa, Kraków', {patterns: [/\bPTU\b|fiskalny/i]}),
  defineCountry('CZ CZK 420', 'Czech Republic, Czechia, Praha, Brno', {patterns: [/\bDPH\b/]}),
  defineCountry('HU HUF 36', 'Hungary, Budapest'),
  defineCountry('TR TRY 90', 'Türkiye, Istanbul, Ankara', {patterns: [/\bKDV\b/]}),
  defineCountry('MX MXN 52', 'México, CDMX, Guadalajara, Monterrey, Cancún', {
    patterns: [/\bR\.?F\.?C\b|\bde C\.? ?V\b/i],
    languages: ['es'],
  }),
  defineCountry('AR ARS 54', 'Argentina, Buenos Aires', {
    patterns: [/\bC\.?U\.?I\.?T\b/],
    languages: ['es'],
  }),
  defineCountry('CL CLP 56', 'Santiago de Chile', {patterns: [/\bR\.?U\.?T\b/], languages: ['es']}),
  defineCountry('CO COP 57', 'Colombia, Bogotá, Medellín', {
    patterns: [/\bNIT\b/],
    languages: ['es'],
  }),
  defineCountry('PE PEN 51', 'Perú', {patterns: [/\bIGV\b/], languages: ['es']}),
  defineCountry('BR BRL 55', 'Brasil, Brazil, São Paulo, Rio de Janeiro', {patterns: [/\bCNPJ\b/]}),
  defineCountry('JP JPY 81', 'Japan, Tokyo, Osaka, Kyoto', {
    patterns: [/[\u3040-\u30ff]{2}|消費税/],
  }),
  defineCountry('CN CNY 86', 'Beijing, Shanghai, Shenzhen, Guangzhou', {patterns: [/发票|人民币/]}),
  defineCountry('HK HKD 852', 'Hong Kong, Kowloon'),
  defineCountry('TW TWD 886', 'Taiwan, Taipei'),
  defineCountry('KR KRW 82', 'Seoul, Busan', {patterns: [/[\uac00-\ud7a3]{2}/]}),
  defineCountry('TH THB 66', 'Thailand, Bangkok, Phuket, Chiang Mai'),
  defineCountry('ID IDR 62', 'Indonesia, Jakarta, Surabaya, Bandung, Denpasar', {
    patterns: [/\b(?:NPWP|PPN|PB1)\b/],
  }),
  defineCountry('PH PHP 63', 'Philippines, Manila, Makati, Quezon City, Cebu', {
    patterns: [/vatable/i],
  }),
  defineCountry('VN VND 84', 'Hanoi, Ha Noi, Ho Chi Minh, Da Nang'),
  defineCountry('AE AED 971', 'United Arab Emirates, UAE, Dubai, Abu Dhabi'),
  defineCountry('ZA ZAR 27', 'South Africa, Johannesburg, Cape Town, Durban, Pretoria', {
    patterns: [/\(pty\)/i],
  }),
  defineCountry('MA MAD 212', 'Maroc, Morocco, Casablanca, Marrakech, Rabat', {
    patterns: [/\bICE\W{0,3}\d{15}/],
  }),
];
