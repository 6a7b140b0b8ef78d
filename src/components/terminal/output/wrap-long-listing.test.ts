import { getLineText, splitOutputLines } from './output-lines';
import { wrapLongListing } from './wrap-long-listing';

const LISTING = [
  'total 8',
  'drwxr-xr-x 2 keeper keeper 4096 Feb 28  2026 bin',
  '-rw-r--r-- 1 keeper keeper  301 Jan  9 09:41 welcome.txt',
];

function wrapTexts(texts, columnCount) {
  const lines = splitOutputLines([{ stream: 'stdout', text: texts.join('\n') }]);
  return wrapLongListing(lines, columnCount).map(getLineText);
}

it('wraps every entry before its date if one entry is too wide', () => {
  expect(wrapTexts(LISTING, 50)).toEqual([
    'total 8',
    'drwxr-xr-x 2 keeper keeper 4096\n  Feb 28  2026 bin',
    '-rw-r--r-- 1 keeper keeper  301\n  Jan  9 09:41 welcome.txt',
  ]);
});

it('keeps a listing that fits', () => {
  expect(wrapTexts(LISTING, 80)).toEqual(LISTING);
});

it('keeps a wide line that is not a listing', () => {
  const texts = ['the ferry left late on Feb 28 and came back early'];

  expect(wrapTexts(texts, 20)).toEqual(texts);
});
