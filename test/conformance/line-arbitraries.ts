import fc from 'fast-check';

import { manual } from '@/content/manual';
import { BUILTINS } from '@/engine/simulator/builtins/builtins';
import { PROGRAM_NAMES } from '@/engine/simulator/programs/execute-file';

const PATHS =
  `a b a/b a/b/c a/ . .. ../a / ~ ~/a /tmp /tmp/a /dev/null docs docs/reports notes.txt hello.sh locked archive
  secret.txt __proto__ constructor __proto__/constructor * */* .* f{1..9} '' 🍵`.split(/\s+/);
const VALUES =
  `0 1 -1 99999999999999999999 1.5 000 755 u+x a=1 x+=y 'a[1]=b' - -- $x "$@" $? \${x:-a} \${x:1:-9} \${x//a/$x}
  \${a[-1]} \${!x} $((1/0)) $((x++)) $((2**99)) $(pwd) <(ls) %s %d %.99f '%*s' '\\' '\\U110000' '(' ')' ! = -eq ] '[' {} ';'
  $'\\0' EXIT`.split(/\s+/);
const SYNTAX_TOKENS =
  `; & && || | > >> < << <<< 2>&1 >&- ( ) { } $( $(( )) \${ [[ ]] (( ' " \` \\ # = =( =~ [ ] , .. : / % @ ! if
  then else fi for in do done while case esac ;; f() x echo`.split(/\s+/);

const pathArbitrary = fc.constantFrom(...PATHS);
const wordArbitrary = fc.oneof(pathArbitrary, fc.constantFrom(...VALUES));

function joinWords(...pieces: (string | fc.Arbitrary<string>)[]): fc.Arbitrary<string> {
  const arbitraries = pieces.map((piece) => (typeof piece === 'string' ? fc.constant(piece) : piece));
  return fc.tuple(...arbitraries).map((words) => words.join(' '));
}

const anyCommandArbitrary = fc.constantFrom(...BUILTINS.keys(), ...PROGRAM_NAMES).chain((name) => {
  const optionNames = manual.getEntry(name)?.options?.flatMap(({ names }) => names) ?? [];
  const argumentArbitrary = fc.oneof(wordArbitrary, wordArbitrary, fc.constantFrom('-?', ...optionNames));
  return fc.array(argumentArbitrary, { maxLength: 4 }).map((args) => [name, ...args].join(' '));
});

const fileCommandArbitrary = fc.oneof(
  joinWords(fc.constantFrom('mkdir -p', 'touch', 'rm -rf', 'rmdir', 'cd', 'chmod 000', 'chmod -R 700'), pathArbitrary),
  joinWords(fc.constantFrom('cp -r', 'mv -f'), pathArbitrary, pathArbitrary),
  joinWords(fc.constantFrom('echo é', 'seq 300', 'cat * 2>&1'), fc.constantFrom('>', '>>'), pathArbitrary),
);

const commandArbitrary = fc.oneof(anyCommandArbitrary, fileCommandArbitrary);

/** Mostly well-formed lines that change files, mixed with lines of arbitrary syntax and arbitrary text. */
export const lineArbitrary = fc.oneof(
  { weight: 4, arbitrary: commandArbitrary },
  joinWords(commandArbitrary, fc.constantFrom(';', '|', '&&', '||', '&'), commandArbitrary),
  joinWords('for x in', wordArbitrary, wordArbitrary, '; do', commandArbitrary, '; done'),
  joinWords('while', commandArbitrary, '; do (', commandArbitrary, '); done'),
  joinWords('f() {', commandArbitrary, '; }; x=$(f); f', wordArbitrary),
  fc.array(fc.constantFrom(' ', ' ', ' ', ...SYNTAX_TOKENS, ...VALUES)).map((tokens) => tokens.join('')),
  fc.array(fc.constantFrom(...SYNTAX_TOKENS)).map((tokens) => tokens.join(' ')),
  fc.string({ unit: 'binary' }),
);
