import {describeTotalsProblem} from './totalsProblem';

it.each([
  ['10.00', '2.00', '12.50', [{grossTotal: '12.00'}, {netTotal: '10.50'}]],
  ['-10.00', '-2.00', '-12.50', [{grossTotal: '-12.00'}, {netTotal: '-10.50'}]],
  ['10.00', '2.00', '-12.00', [{grossTotal: '12.00'}]],
  ['10.00', '20.00', '12.00', [{grossTotal: '30.00'}]],
])('for net %s, tax %s and gross %s offers %j', (netTotal, taxTotal, grossTotal, expected) => {
  const totals = {netTotal, taxTotal, grossTotal, lineItems: [], currency: 'GBP'};

  expect(describeTotalsProblem(totals)?.fixes.map(({changes}) => changes)).toEqual(expected);
});
