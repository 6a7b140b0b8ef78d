import { revealHiddenCharacters } from './hidden-characters';

it.each(['200B', '202E', '00A0', 'FEFF', '001B', 'E0041'])('reveals U+%s', (codePoint) => {
  const text = `a${String.fromCodePoint(parseInt(codePoint, 16))}b`;

  expect(revealHiddenCharacters(text)).toBe(`a‹U+${codePoint}›b`);
});

it.each(['a\tb\n', '写真', '👩‍💻', '❤️'])('leaves %j unchanged', (text) => {
  expect(revealHiddenCharacters(text)).toBe(text);
});
