import { manual } from '@/content/manual';

import { explainSource } from '../explain-source';

const listSteps = (source) => explainSource(source, manual).stepGroups.flatMap(({ steps }) => steps);

describe.each([
  [
    'quoting',
    [
      ['echo "a b"', '"a b"', 'The quotes are removed and keep it one word.'],
      ["find docs -name '*.md'", "'*.md'", 'The shell does not expand the quoted `*`.'],
      ["echo '$HOME'", "'$HOME'", 'The shell does not expand the quoted `$HOME`.'],
      [`echo '"a"'`, `'"a"'`, 'The outer quotes are removed.'],
      ['ls a\\ b', 'a\\ b', 'keeps the space inside one word'],
      ["awk '{print $2}'", "'{print $2}'", 'does not expand the quoted `$2`.'],
      ["echo '${a} ${b:-c}'", "'${a} ${b:-c}'", 'does not expand the quoted `${a}` and `${`.'],
      ['ls "${@:2}"', '"${@:2}"', 'keep each item whole'],
      ['ls "src/${names[@]}"', '"src/${names[@]}"', 'keep each item whole'],
      ['echo "${#names[@]}"', '"${#names[@]}"', 'keep it one word'],
    ],
  ],
  [
    'expansion',
    [
      ['ls "$DIR"', '"$DIR"', 'Expands to the value of `DIR`. The quotes are removed and keep it one word.'],
      ['ls $DIR', '$DIR', 'bash splits the result at any spaces'],
      ['echo ${PORT:-80}', '${PORT:-80}', 'or to `80` if that is empty or not set'],
      ['echo ${f%.txt}', '${f%.txt}', 'the shortest match of `.txt` cut from its end'],
      ['echo ${id::7}', '${id::7}', 'from position `0`, with length `7`'],
      ['echo ${#@}', '${#@}', 'the number of arguments'],
      ['ls ~', '~', 'Expands to your home folder.'],
      ['ls *.txt', '*.txt', 'Expands to a list of matching files in your current folder.'],
      ['ls logs/*', 'logs/*', 'Expands to a list of matching files in `logs/`.'],
      ['pip install app[dev]', '[dev]', 'no matches found'],
      ['echo {1..5}', '{1..5}', 'each value from `1` to `5`'],
      ['cp .env{.example,}', '.env{.example,}', '2 words: `.env.example` and `.env`'],
      ['echo {{1..99},a}', '{{1..99},a}', 'each choice between the commas'],
      ['echo $(date)', '$(date)', 'Runs the inner command first'],
      ['echo `date`', '`date`', 'Runs the inner command first'],
      ['cat <(ls)', '<(ls)', 'from which its output can be read'],
      ['echo $((1 + 2))', '$((1 + 2))', 'the result of this calculation'],
      ['echo $(<version.txt)', '$(<version.txt)', 'Expands to the text of the file.'],
      ['echo ${id: -4}', '${id: -4}', 'from `4` before the end on'],
      ['echo ${id:0:-1}', '${id:0:-1}', 'from position `0`, without the last `1`'],
      ['echo ${names[@]:1:2}', '${names[@]:1:2}', 'part of the list `names`: from position `1`'],
      ['echo ${!AWS_*}', '${!AWS_*}', 'the names of the variables that start with `AWS_`'],
      ['git init "${env:TEMP}"', '"${env:TEMP}"', 'In PowerShell'],
      ['git init $env:TEMP', '$env:TEMP', 'In PowerShell'],
      ['ls src/**/*.ts', 'src/**/*.ts', 'under `src/`. `**` stands for any depth of folders'],
      ['ls */', '*/', 'matching folders in your current folder'],
      ['ls [[:upper:]]*', '[[:upper:]]*', 'one character of that kind'],
      ['scp web:logs/*.gz .', '*', 'bash keeps the word as it is'],
      ['tr -d [:digit:]', '[:digit:]', 'bash keeps the word as it is'],
      ['ls [--all]', '[--all]', 'bash keeps the word as it is'],
      ['curl example.com/a?page=2', '?', 'bash keeps the word as it is'],
      ['ls `# long` -l', '`# long`', 'Holds only a comment'],
      ["ssh web 'ls ~'", '~', 'the remote account’s home folder'],
      ['ssh web ls ~', '~', 'your home folder'],
      ["docker exec web sh -c 'ls ~'", '~', 'the container account’s home folder'],
      ["sudo sh -c 'echo $USER'", '$USER', 'the other account’s user name'],
    ],
  ],
  [
    'operator',
    [
      ['git log | wc', '|', 'Sends the output of `git log` to `wc`'],
      ['make && sudo make install', '&&', 'Runs `sudo make` only if `make` worked.'],
      ['cd a || exit', '||', 'Runs `exit` only if `cd` failed.'],
      ['cd a && ls || exit', '||', 'Runs `exit` only if what came before failed.'],
      ['cd a; ls', ';', 'Runs `ls` next, whether or not `cd` worked.'],
      ['nohup npm start &', '&', 'Runs `nohup npm start` in the background.'],
      ['cd a && make &', '&', 'Runs `cd` and everything joined to it in the background.'],
      ['sleep 5 &', '&', 'Runs `sleep` in the background.'],
      ['make 2>&1 | wc', '|', 'Sends the output and error messages of `make` to `wc`'],
      ['make |& wc', '|&', 'Sends the output and error messages of `make` to `wc`'],
      ['make 2>/dev/null | wc', '|', 'Sends the output of `make` to `wc`'],
      ['make 2>&1 >/dev/null | wc', '|', 'Sends the error messages of `make` to `wc`'],
      ['make 3>&1 1>&2 2>&3 | wc', '|', 'Sends the error messages of `make` to `wc`'],
      ['make >log 2>&1 | wc', '|', 'the output of `make` has already been sent elsewhere'],
      ['set -eu\nmake; ls', ';', 'Runs `ls` next, unless a failure has stopped the shell.'],
      ["sh -ec 'make; ls'", ';', 'Runs `ls` next, unless a failure has stopped the shell.'],
    ],
  ],
  [
    'redirection',
    [
      ['make > build.txt 2> errors.txt', '> build.txt', '`build.txt`, then writes the output of `make` into it'],
      ['make > build.txt 2> errors.txt', '2> errors.txt', '`errors.txt`, then writes the error messages of `make`'],
      ['make &> all.txt', '&> all.txt', 'the output and error messages of `make`'],
      ['date >> log', '>> log', 'Adds the output of `date` to the end of the file `log`'],
      ['ls 2>/dev/null', '2>/dev/null', 'Throws away the error messages of `ls`.'],
      ['ls 2>&1', '2>&1', 'wherever its normal output is going'],
      ['ls >&"$fd"', '>&"$fd"', 'Sends the output of `ls` to channel `$fd`.'],
      ['ssh a </dev/null', '</dev/null', 'Gives `ssh` nothing to read'],
      ['sort < a.txt', '< a.txt', 'Feeds the contents of `a.txt` to `sort`'],
      ["cat <<'E'\n$a\nE", "<<'E'", 'Nothing in them is expanded'],
      ['cat <<E\na', '<<E', 'a terminal would keep waiting'],
      ['exec >> log', '>> log', 'Adds the output of every later command'],
      ['exec make >> log', '>> log', 'Adds the output of `exec make`'],
      ['date > /dev/shm/stamp', '> /dev/shm/stamp', 'Empties or creates the file'],
      ['echo 0 > /sys/power/pm_async', '> /sys/power/pm_async', 'part of the running system'],
      ['echo > /dev/tcp/db/5432', '> /dev/tcp/db/5432', 'to a network connection to `db`'],
      ['cat < /dev/tcp/db/5432', '< /dev/tcp/db/5432', 'Feeds a network connection to `db`'],
    ],
  ],
  [
    'structure',
    [
      ['RETRIES=3', 'RETRIES=', 'Sets the variable `RETRIES` to `3` in this shell.'],
      ['DIR=$(pwd)', 'DIR=', 'to the result of `$(pwd)`'],
      ['CI=1 make', 'CI=', 'for `make` only'],
      ['ports[web]=80', 'ports=', 'Sets item `web` of the list `ports` to `80`'],
      ['if ls a; then pwd; fi', 'if', 'only if `ls` succeeds'],
      ['for f in a b; do ls; done', 'for', 'once for each item from `a` and `b`, with `f` set'],
      ['while read a; do ls; done', 'while', 'for as long as `read` succeeds'],
      ['case $1 in a) ls;; esac', 'case', 'Compares `$1` with each pattern'],
      ['(cd a; ls)', '( )', 'in a copy of the shell'],
      ['[[ -f a && $b -gt 1 ]]', '[[ ]]', '`a` is a file, and `$b` is more than `1`'],
      ['greet() { ls; }', 'greet()', 'Defines a new command called `greet`.'],
    ],
  ],
])('%s steps', (_topic, cases) => {
  it.each(cases)('in %j, explains %j', (source, code, expectedText) => {
    expect(listSteps(source).find((step) => step.code === code).description).toContain(expectedText);
  });
});

it('lists the words of a command with their quotes removed', () => {
  const [{ words }] = listSteps(`grep "front door" 'a'.log`);

  expect(words.map(({ text }) => text)).toEqual(['grep', 'front door', 'a.log']);
});

it('does not expand a wildcard in an assignment', () => {
  expect(listSteps('PATTERN=*.txt').map(({ code }) => code)).toEqual(['PATTERN=']);
});

it('does not describe an alias as a variable', () => {
  const steps = listSteps("alias gs='git status'").filter(({ kind }) => kind === 'syntax');

  expect(steps.map(({ code }) => code)).toEqual(["'git status'"]);
});

it('explains a variable in the code of sh -c once', () => {
  expect(listSteps('sh -c "ls $DIR"').filter(({ code }) => code === '$DIR')).toHaveLength(1);
});

it('groups steps by the line on which a statement starts', () => {
  const { stepGroups } = explainSource('# setup\ncd a; ls \\\n -l\n\npwd', manual);

  expect(stepGroups.map(({ lineNumber }) => lineNumber)).toEqual([2, 5]);
});
