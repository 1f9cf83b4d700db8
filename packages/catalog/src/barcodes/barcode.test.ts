import { listEquivalentCodes } from './barcode';

it.each(['012345678905', '0012345678905', '00012345678905', '0 12345-67890 5'])(
  'normalizes "%s" to 13 digits',
  (code) => {
    expect(listEquivalentCodes(code)).toEqual(['0012345678905']);
  },
);

it('pads an EAN-8 code', () => {
  expect(listEquivalentCodes('96385074')).toEqual(['0000096385074']);
});

describe.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s and UPC-A %s', (upcE, upcA) => {
  it('expands the UPC-E code', () => {
    expect(listEquivalentCodes(upcE)).toEqual([`00000${upcE}`, `0${upcA}`]);
  });

  it('compresses the UPC-A code', () => {
    expect(listEquivalentCodes(upcA)).toEqual([`0${upcA}`, `00000${upcE}`]);
  });
});

it.each(['', '0', 'https://example.com', '1.23457E+11', '12345678901231'])(
  'lists no code for "%s"',
  (code) => {
    expect(listEquivalentCodes(code)).toEqual([]);
  },
);

it('does not expand an EAN-8 code that starts with 0', () => {
  expect(listEquivalentCodes('04252610')).toEqual(['0000004252610']);
});
