import fc from 'fast-check';

import { decodeBytes, encodeBytes, getByteLength, replaceInvalidBytes } from './utf8';

function assertForAnyBytes(predicate) {
  const fragment = fc.oneof(
    fc.constantFrom('é', '日', '🍵', '\ufeff').map(encodeBytes),
    fc.nat(0xff).map((byte) => String.fromCharCode(byte)),
  );
  const bytes = fc.array(fragment).map((fragments) => fragments.join(''));
  fc.assert(fc.property(bytes, predicate), { seed: 1, numRuns: 300 });
}

it('encodes decoded bytes to the same bytes', () => {
  assertForAnyBytes((bytes) => encodeBytes(decodeBytes(bytes)) === bytes);
});

it('measures decoded bytes at their original length', () => {
  assertForAnyBytes((bytes) => getByteLength(decodeBytes(bytes)) === bytes.length);
});

it('replaces only the truncated character of a text', () => {
  const text = decodeBytes(encodeBytes('🍵日').slice(0, -1));

  expect(replaceInvalidBytes(text)).toBe('🍵\ufffd');
});
