import type {InvoiceFixture} from '../fixtures/index.ts';

export interface SampleVendor extends Pick<InvoiceFixture, 'vendorName' | 'vendorAddressLines'> {
  format: 'receipt' | 'pdf' | 'xml';
  numberPrefix: string;
  taxRate: string;
  tags: string[];
  /** Description, quantity and net unit price. */
  products: [string, string, string][];
  details?: Partial<InvoiceFixture>;
}

export const SAMPLE_VENDORS = {
  roastery: {
    vendorName: 'Corner Roastery',
    vendorAddressLines: ['14 Quay Street, Bristol'],
    format: 'receipt',
    numberPrefix: '44',
    taxRate: '20',
    tags: ['meals'],
    products: [
      ['Flat white', '2', '3.00'],
      ['Cinnamon bun', '1', '4.00'],
      ['Toasted sandwich', '2', '6.25'],
    ],
  },
  rail: {
    vendorName: 'Westline Rail',
    vendorAddressLines: ['Station Approach, Bristol'],
    format: 'receipt',
    numberPrefix: 'WR-88',
    taxRate: '0',
    tags: ['travel'],
    products: [
      ['Return to London', '1', '86.40'],
      ['Day travelcard', '1', '15.90'],
      ['Station parking', '1', '11.00'],
    ],
  },
  hardware: {
    vendorName: 'Quay Hardware',
    vendorAddressLines: ['3 Ropewalk, Bristol BS1 6ZJ'],
    format: 'receipt',
    numberPrefix: '10',
    taxRate: '20',
    tags: ['office'],
    products: [
      ['Shelf brackets', '4', '3.45'],
      ['Extension lead 5 m', '1', '14.99'],
      ['Masking tape', '3', '2.10'],
    ],
  },
  taxi: {
    vendorName: 'Bluebell Cabs',
    vendorAddressLines: ['7 Canal Row, Bath'],
    format: 'receipt',
    numberPrefix: 'T-31',
    taxRate: '20',
    tags: ['travel'],
    products: [
      ['Metered fare', '1', '18.50'],
      ['Waiting time', '1', '3.00'],
    ],
  },
  bistro: {
    vendorName: 'Café des Deux Ponts',
    vendorAddressLines: ['8 rue des Tanneurs, Lyon'],
    format: 'receipt',
    numberPrefix: '27',
    taxRate: '10',
    tags: ['meals', 'travel'],
    products: [
      ['Plat du jour', '2', '16.50'],
      ['Tarte aux poires', '2', '6.00'],
    ],
    details: {currency: 'EUR'},
  },
  printer: {
    vendorName: 'Ashby Print Co.',
    vendorAddressLines: ['Unit 5, Foundry Lane', 'Bristol BS5 7UZ'],
    format: 'pdf',
    numberPrefix: 'AP-20',
    taxRate: '20',
    tags: ['client work'],
    products: [
      ['Brochures, A5, 16 pages', '500', '1.90'],
      ['Exhibition banners', '2', '85.00'],
      ['Courier delivery', '1', '18.00'],
    ],
    details: {paymentIban: 'GB82WEST12345698765432', accentColor: '#9c2f2f'},
  },
  hosting: {
    vendorName: 'Nordlicht Hosting GmbH',
    vendorAddressLines: ['Speicherweg 21', '20457 Hamburg'],
    format: 'xml',
    numberPrefix: 'RE-70',
    taxRate: '19',
    tags: ['software'],
    products: [
      ['Managed server', '1', '200.00'],
      ['Backup storage, 500 GB', '1', '24.00'],
    ],
    details: {currency: 'EUR', vendorTaxId: 'DE123456789', paymentIban: 'DE89370400440532013000'},
  },
  landlord: {
    vendorName: 'Millpond Workspace and Property Management Partnership LLP',
    vendorAddressLines: ['The Old Mill, Weir Road', 'Bristol BS3 4AG'],
    format: 'pdf',
    numberPrefix: 'MW-5',
    taxRate: '20',
    tags: ['office'],
    products: [
      ['Studio rent', '1', '1850.00'],
      ['Meeting room, half day', '2', '45.00'],
    ],
    details: {paymentIban: 'GB29NWBK60161331926819', accentColor: '#2f6b4f'},
  },
  software: {
    vendorName: 'Vectorleaf Inc.',
    vendorAddressLines: ['400 Alder Avenue', 'Portland, OR 97204'],
    format: 'pdf',
    numberPrefix: 'VL-93',
    taxRate: '0',
    tags: ['software'],
    products: [
      ['Design plan, per seat', '4', '18.00'],
      ['Font library', '1', '12.00'],
    ],
    details: {currency: 'USD', accentColor: '#5b3fa8'},
  },
  hotel: {
    vendorName: 'Lanternside Hotel',
    vendorAddressLines: ['22 Market Crescent', 'Edinburgh EH1 1QS'],
    format: 'pdf',
    numberPrefix: 'F-61',
    taxRate: '20',
    tags: ['travel'],
    products: [
      ['Double room, per night', '2', '112.50'],
      ['Breakfast', '2', '12.50'],
    ],
    details: {dueDate: null, accentColor: '#8a6a1f'},
  },
} satisfies Record<string, SampleVendor>;
