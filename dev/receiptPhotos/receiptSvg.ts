import {createRandom} from './random';

export interface ReceiptImage {
  svg: string;
  width: number;
  height: number;
}

const SHOPS = [
  {
    name: 'CORNER ROASTERY',
    address: '14 Quay St, Bristol',
    products: ['Flat white', 'Cinnamon bun', 'Espresso', 'Granola bowl'],
  },
  {
    name: 'QUAY HARDWARE',
    address: '3 Dock Road, Bristol',
    products: ['Wood screws', 'Masking tape', 'Paint roller', 'Sandpaper'],
  },
  {
    name: 'ASHBY STATIONERY',
    address: '52 High St, Bath',
    products: ['Copy paper', 'Envelopes', 'Ring binder', 'Marker pens'],
  },
  {
    name: 'HARBOUR DELI',
    address: '8 Mill Lane, Cardiff',
    products: ['Soup of the day', 'Club sandwich', 'Lemonade', 'Side salad'],
  },
  {
    name: 'WESTLINE CYCLES',
    address: '21 Park Row, Exeter',
    products: ['Inner tube', 'Chain oil', 'Brake pads', 'Rear light'],
  },
] as const;

const WIDTH = 640;
const MARGIN = 48;
const LINE_HEIGHT = 50;

function formatPence(pence: number): string {
  return (pence / 100).toFixed(2);
}

/** Draws a till receipt whose totals add up. Each `seed` gives another shop, number and amounts. */
export function createReceiptImage(seed: number, itemCount: number, date: Date): ReceiptImage {
  const random = createRandom(seed);
  const shop = SHOPS[seed % SHOPS.length] ?? SHOPS[0];
  const elements: string[] = [];
  let y = 40;
  function addText(text: string, x: number, attributes: string): void {
    elements.push(`<text x="${x}" y="${y}" ${attributes}>${text}</text>`);
  }
  function addCentredLine(text: string, attributes = ''): void {
    y += LINE_HEIGHT;
    addText(text, WIDTH / 2, `text-anchor="middle" ${attributes}`);
  }
  function addAmountLine(label: string, amount: string, attributes = ''): void {
    y += LINE_HEIGHT;
    addText(label, MARGIN, attributes);
    addText(amount, WIDTH - MARGIN, `text-anchor="end" ${attributes}`);
  }
  function addRule(): void {
    y += LINE_HEIGHT * 0.6;
    elements.push(
      `<path d="M${MARGIN} ${y}H${WIDTH - MARGIN}" stroke="#555" stroke-width="2" stroke-dasharray="10 8"/>`,
    );
  }

  addCentredLine(shop.name, 'font-size="42" font-weight="bold"');
  addCentredLine(shop.address);
  addCentredLine(`Receipt no. ${4471 + seed}`);
  addCentredLine(
    `${date.toLocaleDateString('en-GB', {day: 'numeric', month: 'short', year: 'numeric'})} 12:${random.getInteger(10, 59)}`,
  );
  addRule();
  let netPence = 0;
  for (let index = 0; index < itemCount; index++) {
    const pence = 10 * random.getInteger(20, 95);
    netPence += pence;
    addAmountLine(`1 ${shop.products[index % shop.products.length]}`, formatPence(pence));
  }
  addRule();
  addAmountLine('Subtotal', formatPence(netPence));
  addAmountLine('VAT 20%', formatPence(netPence * 0.2));
  addAmountLine('TOTAL', `£${formatPence(netPence * 1.2)}`, 'font-weight="bold"');
  y += LINE_HEIGHT / 2;
  addAmountLine('VISA ****0000', '');
  addCentredLine('Thank you!');

  const height = Math.round(y + 70);
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}" font-family="monospace" font-size="31" fill="#26262a">` +
    `<rect width="100%" height="100%" fill="#f6f6f8"/>${elements.join('')}</svg>`;
  return {svg, width: WIDTH, height};
}
