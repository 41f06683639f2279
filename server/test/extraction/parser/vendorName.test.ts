import {describe, expect, it} from 'vitest';
import {parseText} from './parseText.ts';

const BODY = '\n03/14/2025 10:12\nTea  $4.00\nCake  $6.00\nTotal  $10.00\nVisa  $10.00';
const ADDRESS = '\n41 Elm Street\nPortland, ME 04101';

describe('vendor name', () => {
  it.each([
    ['a notice above it', `Goods are not returnable\nCopper Kettle${ADDRESS}`],
    ['an instruction above it', `Place Your\nCard Here\nCopper Kettle${ADDRESS}`],
    ['a misread logo above it', `COPERKETTLE\nCopper Kettle${ADDRESS}\nwww.copperkettle.com`],
    ['the word for a sale above it', `* VENTE *\nCopper Kettle${ADDRESS}\nTVA incluse`],
    ['its operator under it', `Copper Kettle\nOperated by Sample Foods LLC${ADDRESS}`],
  ])('is read despite %s', (_, header) => {
    expect(parseText(header + BODY).vendorName).toBe('Copper Kettle');
  });

  it.each(['Just For You Cafe', '3rd Street Diner'])('can be %s', name => {
    expect(parseText(name + ADDRESS + BODY)).toMatchObject({vendorName: name, status: 'ready'});
  });

  it.each([
    ['is the town of the address', `Fairhaven\n41 Elm Street\nFairhaven, MA 02719${BODY}`],
    [
      'differs from the farewell',
      `Old Wharf${ADDRESS}${BODY}\nThank you for visiting Copper Kettle`,
    ],
    [
      'is far above another name with the address',
      `Cardline\nCUSTOMER COPY\nCopper Kettle${ADDRESS}${BODY}`,
    ],
  ])('is flagged when the first row %s', (_, text) => {
    expect(parseText(text).flaggedFields).toEqual(['vendorName']);
  });

  it('is not the company after "M/s"', () => {
    const header = 'Copper Kettle\n14 MG Road, Bengaluru\n\nM/s Demo Studio Pvt Ltd';

    expect(parseText(header + BODY).vendorName).toBe('Copper Kettle');
  });

  it('is flagged when a brand stands above an unrelated company', () => {
    const parsed = parseText(`Maple Drug Mart\nSample Pharmacy Ltd${ADDRESS}${BODY}`);

    expect(parsed.flaggedFields).toEqual(['vendorName']);
  });
});
