import {fireEvent, screen} from '@testing-library/react-native';
import {createExtraction} from '../../../../dev/fakeServer/documents';
import {createTestServices} from '../../../../dev/testing/createTestServices';
import {
  getInput,
  getRouteName,
  openDetail,
  pressButton,
  runAndSettle,
  typeText,
} from '../../../../dev/testing/detailFixtures';
import {editElsewhere} from '../../../../dev/testing/editFixtures';
import {createFile, setUpQueueTests} from '../../../../dev/testing/uploadFixtures';
import {navigationRef} from '../../../navigation/navigationRef';

setUpQueueTests();

const MISMATCH = createExtraction({grossTotal: '12.50'});
const UNCERTAIN_VENDOR = {
  ...createExtraction(),
  evidence: {vendorName: {confidence: 0.5, region: null, alternatives: ['Quay Hardware']}},
};

describe('review', () => {
  it('fixes a failed totals check with one tap', async () => {
    const {document} = await openDetail({}, MISMATCH);

    await pressButton('Set total to £12.00');
    await pressButton('Save');

    expect(document).toMatchObject({grossTotal: '12.00', status: 'ready'});
  });

  it('clears the flag of a confirmed field', async () => {
    const {document} = await openDetail({}, UNCERTAIN_VENDOR);

    await pressButton('Confirm: Vendor');
    await pressButton('Save');

    expect(document).toMatchObject({vendorName: 'Corner Roastery', status: 'ready'});
  });

  it('applies another reading with one tap', async () => {
    await openDetail({}, UNCERTAIN_VENDOR);

    await pressButton('Vendor: Quay Hardware');

    expect(getInput('Vendor')).toHaveDisplayValue('Quay Hardware');
  });

  it('opens the next document that needs review after saving', async () => {
    const services = await createTestServices();
    services.server.addDocument({vendorName: 'Ready Vendor'});
    services.server.addDocument({vendorName: 'Next Vendor'}, MISMATCH);
    const {document} = await openDetail({}, MISMATCH, services);

    typeText('Total', '12');
    await pressButton('Save and review next');

    expect(document.status).toBe('ready');
    expect(getInput('Vendor')).toHaveDisplayValue('Next Vendor');
  });
});

describe('the form', () => {
  it('turns a negative total into a credit note with one tap', async () => {
    const {document} = await openDetail();
    typeText('Total', '-12');
    expect(screen.getByText('A negative total needs the tag “credit”.')).toBeVisible();

    await pressButton('Total: Make it a credit note');
    await pressButton('Save');

    expect(document).toMatchObject({netTotal: '-10.00', tags: ['credit'], status: 'ready'});
  });

  it('negates the lines of a credit note', async () => {
    const lineItem = {
      description: '',
      quantity: '2',
      unitPrice: '5.00',
      taxRate: null,
      amount: '10.00',
    };
    const {document} = await openDetail({lineItems: [lineItem]});
    typeText('Total', '-12');

    await pressButton('Total: Make it a credit note');
    await pressButton('Save');

    expect(document.lineItems).toMatchObject([{unitPrice: '-5.00', amount: '-10.00'}]);
  });

  it('keeps the minus of a credit note whose total is typed again', async () => {
    await openDetail({grossTotal: '-12.00', tags: ['credit']});

    typeText('Total', '9');

    expect(getInput('Total')).toHaveDisplayValue('-9');
  });

  it('does not save an ambiguous amount', async () => {
    const {document} = await openDetail();

    typeText('Total', '12.500');
    await pressButton('Save');

    expect(screen.getByText('Which amount do you mean?')).toBeVisible();
    expect(document.grossTotal).toBe('12.00');
  });

  it('saves the chosen reading of an ambiguous amount', async () => {
    const {document} = await openDetail();
    typeText('Total', '1.234');

    await pressButton('Total: £1,234.00');
    await pressButton('Save');

    expect(document.grossTotal).toBe('1234.00');
  });

  it('refuses an ambiguous unit price', async () => {
    await openDetail();
    await pressButton('Add a line');

    typeText('Unit price', '1,200');
    await pressButton('Done');

    expect(screen.getByText('Type it like 1234.50.')).toBeOnTheScreen();
  });

  it.each([
    ['EUR', '1,234', '1234.00'],
    ['KWD', '1.234', '1.234'],
  ])('in %s saves the typed total %s as %s', async (currency, text, grossTotal) => {
    const {document} = await openDetail({currency});

    typeText('Total', text);
    await pressButton('Save');

    expect(document.grossTotal).toBe(grossTotal);
  });

  it('computes the amount of a new line', async () => {
    const {document} = await openDetail();
    await pressButton('Add a line');

    typeText('Quantity', '4');
    typeText('Unit price', '2,50');
    await pressButton('Done');
    await pressButton('Save');

    expect(document.lineItems).toEqual([
      {description: '', quantity: '4', unitPrice: '2.50', taxRate: null, amount: '10.00'},
    ]);
  });

  it('keeps typed text and follows the other fields when the document changes remotely', async () => {
    const {services, document} = await openDetail();
    typeText('Vendor', 'Half typ');

    await runAndSettle(() =>
      editElsewhere(services, document, {vendorName: 'Theirs', invoiceNumber: 'A-1'}),
    );

    expect(getInput('Vendor')).toHaveDisplayValue('Half typ');
    expect(getInput('Invoice number')).toHaveDisplayValue('A-1');
  });

  it('keeps the input when the device has no space to save it', async () => {
    const {services} = await openDetail();
    typeText('Vendor', 'Unsaved');
    services.device.keyValueStorage.setFull(true);

    await pressButton('Save');

    expect(screen.getByText(/^Not saved/)).toBeVisible();
    expect(getInput('Vendor')).toHaveDisplayValue('Unsaved');
  });

  it('warns before removing the only tag through which the user sees the document', async () => {
    const services = await createTestServices();
    Object.assign(services.workspace, {visibility: 'tags', visibleTags: ['travel']});
    await services.session.refreshWorkspaces();
    await openDetail({uploaderId: null, tags: ['travel']}, undefined, services);

    await pressButton('Remove tag travel');

    expect(screen.getByText('You’ll lose access to this document')).toBeOnTheScreen();
  });

  it('names a rejected attachment and adds the others', async () => {
    const {services, document} = await openDetail();
    const oversized = {...createFile(services, {name: 'big.jpg'}), sizeBytes: 21 * 1024 * 1024};
    services.device.filePicker.setNextSelection([oversized, createFile(services)]);

    await pressButton('Add an attachment');
    await pressButton('Files');

    expect(screen.getByText('big.jpg: Too large. Files can be up to 20 MB.')).toBeVisible();
    expect(document.attachments).toMatchObject([{fileName: 'photo.jpg'}]);
  });
});

describe('leaving with unsaved changes', () => {
  it.each([
    ['Save', 'Documents', 'Unsaved'],
    ['Discard changes', 'Documents', 'Corner Roastery'],
    ['Keep editing', 'DocumentDetail', 'Corner Roastery'],
  ])('after "%s" shows %s with the vendor %s', async (choice, routeName, vendorName) => {
    const {document} = await openDetail();
    typeText('Vendor', 'Unsaved');
    await runAndSettle(() => navigationRef.goBack());

    await pressButton(choice);

    expect([getRouteName(), document.vendorName]).toEqual([routeName, vendorName]);
  });

  it('stays when the changes are invalid', async () => {
    await openDetail();
    fireEvent(screen.getByRole('switch', {name: 'Paid'}), 'valueChange', true);
    await runAndSettle(() => navigationRef.goBack());

    await pressButton('Save');

    expect(screen.getByText('Paid date required.')).toBeVisible();
  });
});
