import {
  createTypeExercise,
  MATCH_EXERCISE,
  REPAIR_EXERCISE,
  TEST_GRADING_CONTEXT,
} from '@test/fixtures/grading-fixtures';

import { getOutputText } from '../simulator/output-text';
import { gradeAnswer } from './grade-answer';

function gradeLine(modelLine, line, overrides = {}) {
  return gradeAnswer(createTypeExercise(modelLine, overrides), { kind: 'line', line }, TEST_GRADING_CONTEXT);
}

describe('a line answer', () => {
  it.each([
    ['ls -l -a logs', 'ls logs/ -al'],
    ['cd logs', 'cd ~/logs/'],
    ['mkdir case', 'mkdir -p ./case'],
    ['head -n 2 fruit.txt', 'head -2 fruit.txt'],
    ['chmod 600 note.txt', 'chmod go-r note.txt'],
    ['mv note.txt empty', 'cp note.txt empty && rm note.txt'],
    ['grep apple fruit.txt | wc -l', 'grep -c apple fruit.txt'],
    ['echo hi >> note.txt', "printf 'hi\\n' >>note.txt"],
    ['export BOAT=Puffin', 'BOAT=Puffin; export BOAT'],
    ['pwd', 'echo $PWD'],
    ['less note.txt', 'cat note.txt | less'],
  ])('for %s accepts the equivalent %s', (modelLine, line) => {
    expect(gradeLine(modelLine, line)).toMatchObject({ isCorrect: true, feedback: 'Correct.' });
  });

  it.each([
    ['pwd', 'echo /home/keeper'],
    ['pwd', 'echo ~'],
    ['pwd', "/usr/bin/printf '%s\\n' /home/keeper"],
    ['pwd', 'cat <<< /home/keeper'],
    ['pwd', 'echo $(echo /home/keeper)'],
    ['grep -c apple fruit.txt', 'echo 2'],
    ['grep -c apple fruit.txt', 'cat fruit.txt > /dev/null; echo 2'],
    ['echo $CITY', 'echo Saltmere'],
    ['cp note.txt copy.txt', 'echo hello > copy.txt'],
    ['export WORD=$(cat note.txt)', 'export WORD=hello'],
  ])('for %s rejects the literal text in %s', (modelLine, line) => {
    expect(gradeLine(modelLine, line).isCorrect).toBe(false);
  });

  it.each([
    ['mkdir case', 'true'],
    ['mkdir case', 'touch case'],
    ['cd logs', ''],
    ['touch note.txt', 'cd .'],
    ['grep plum fruit.txt', 'false'],
    ['grep plum fruit.txt', 'grep kiwi fruit.txt'],
    ['rm note.txt', 'mv note.txt /tmp'],
    ['rm note.txt', 'rm *.txt'],
    ['export BOAT=Puffin', 'BOAT=Puffin'],
    ['less note.txt', 'less fruit.txt'],
  ])('for %s rejects the equally silent "%s"', (modelLine, line) => {
    expect(gradeLine(modelLine, line).isCorrect).toBe(false);
  });

  it.each([
    ['pwd', 'pwd $', '$'],
    ['export BOAT=Puffin', 'export Puffin BOAT=Puffin', 'Puffin'],
    ['cd logs && pwd', 'cd logs && pwd here', 'here'],
  ])('for %s names the surplus token in %s', (modelLine, line, token) => {
    const grade = gradeLine(modelLine, line, { tokens: [token] });

    expect(grade).toMatchObject({ isCorrect: false, feedback: expect.stringContaining(`\`${token}\``) });
  });

  it.each([
    ['ls -l note.txt', 'ls -l -a note.txt', '-a'],
    ['cat note.txt', 'cat ./note.txt', './note.txt'],
    ['export BOAT=Puffin', 'BOAT=Puffin; export BOAT', 'BOAT'],
  ])('for %s accepts %s although %s is a distractor', (modelLine, line, token) => {
    expect(gradeLine(modelLine, line, { tokens: [token] }).isCorrect).toBe(true);
  });

  it.each([
    ['cd logs; ls', 'Use &&.'],
    ['cd ~/logs&&ls', 'Correct.'],
  ])('with a requirement gives %s the feedback "%s"', (line, feedback) => {
    const requirement = { text: '&&', feedback: 'Use &&.' };

    expect(gradeLine('cd logs && ls', line, { requirement }).feedback).toBe(feedback);
  });

  it.each([
    ['ls ${HOME}', true],
    ['ls $HOMES', false],
  ])('with a required variable gives %s isCorrect=%s', (line, isCorrect) => {
    const requirement = { text: 'HOME', feedback: 'Use HOME.' };

    expect(gradeLine('ls $HOME', line, { requirement }).isCorrect).toBe(isCorrect);
  });

  it('rejects equal output that comes from other files', () => {
    expect(gradeLine('grep -c apple fruit.txt', 'ls logs | wc -l').isCorrect).toBe(false);
  });

  it.each([
    ['rm note.txt', 'rm -v note.txt'],
    ['cd logs', 'cd logs && pwd'],
  ])('for the silent change %s accepts the extra output of %s', (modelLine, line) => {
    expect(gradeLine(modelLine, line).isCorrect).toBe(true);
  });

  it('rejects output if the model answer is silent and changes nothing', () => {
    expect(gradeLine('ls empty', 'ls logs').isCorrect).toBe(false);
  });

  it('rejects equal output with a side effect', () => {
    expect(gradeLine('ls logs', 'cd logs; ls').isCorrect).toBe(false);
  });

  it('accepts a silent model answer with different spacing and quoting', () => {
    expect(gradeLine('grep plum fruit.txt', ` grep  'plum' "fruit.txt" `).isCorrect).toBe(true);
  });

  it('accepts a spelling of an alternative answer', () => {
    const acceptedLines = ['ls -l logs', 'ls -l -a logs'];

    expect(gradeLine('ls -l logs', 'ls -al logs', { acceptedLines }).isCorrect).toBe(true);
  });

  it('gives a listed wrong answer its own feedback', () => {
    const wrongAnswers = [{ line: 'echo hi > note.txt', feedback: 'Replaced.' }];

    expect(gradeLine('echo hi >> note.txt', 'echo hi>note.txt', { wrongAnswers }).feedback).toBe('Replaced.');
  });

  it('says where an unlisted wrong answer differs from the model answer', () => {
    expect(gradeLine('cd logs', 'cd lgos').feedback).toBe('Your line has `lgos` where the answer has `logs`.');
  });

  it('returns the output of the line that was answered', () => {
    const { run } = gradeLine('cd logs', 'cd nowhere');

    expect(getOutputText(run.result)).toBe('bash: cd: nowhere: No such file or directory\n');
  });

  it('returns the model answer', () => {
    expect(gradeLine('cd logs', 'ls').modelLine).toBe('cd logs');
  });

  it.each(['echo "unclosed', 'ls |', 'while true; do :; done'])('rejects %s without throwing', (line) => {
    expect(gradeLine('ls', line).isCorrect).toBe(false);
  });

  it('starts every answer from the unchanged snapshot', () => {
    gradeLine('cat note.txt', 'rm note.txt');

    const { run } = gradeLine('cat note.txt', 'cat note.txt');

    expect(getOutputText(run.result)).toBe('hello\n');
  });
});

describe('a read-only exercise', () => {
  it('never runs the answer', () => {
    expect(gradeLine('rm -r logs', 'rm -r logs', { isReadOnly: true })).toMatchObject({
      isCorrect: true,
      run: undefined,
    });
  });

  it.each([
    ['rm *.txt', "rm '*.txt'"],
    ['rm "$NAME"', 'rm $NAME'],
    ['cd logs && rm *', 'cd logs | rm *'],
    ['cd logs && rm *', 'cd logs; rm *'],
    ['ls > out', 'ls 2> out'],
    ['export A=1', 'export B=1'],
  ])('distinguishes %s from %s', (modelLine, line) => {
    expect(gradeLine(modelLine, line, { isReadOnly: true }).isCorrect).toBe(false);
  });
});

describe('a repair answer', () => {
  it.each([
    [0, 'cat', true, 'Correct.'],
    [0, 'ls', false, 'Wrong replacement.'],
    [1, 'cat', false, 'Wrong token.'],
    [1, undefined, false, 'Wrong token.'],
  ])('with tokenIndex=%s and replacement=%s has isCorrect=%s', (tokenIndex, replacement, isCorrect, feedback) => {
    const grade = gradeAnswer(REPAIR_EXERCISE, { kind: 'repair', tokenIndex, replacement }, TEST_GRADING_CONTEXT);

    expect(grade).toMatchObject({ isCorrect, feedback, modelLine: 'cat note.txt' });
  });
});

describe('a match answer', () => {
  const gradePairings = (pairings) => gradeAnswer(MATCH_EXERCISE, { kind: 'match', pairings }, TEST_GRADING_CONTEXT);

  it('is correct with every pair in any order', () => {
    expect(gradePairings([...MATCH_EXERCISE.pairs].reverse()).isCorrect).toBe(true);
  });

  it('is wrong while a pair is missing', () => {
    expect(gradePairings([{ code: 'ls', effect: 'Lists' }]).isCorrect).toBe(false);
  });

  it('explains the first wrong pairing', () => {
    const grade = gradePairings([
      { code: 'cd', effect: 'Prints' },
      { code: 'ls', effect: 'Moves' },
    ]);

    expect(grade).toMatchObject({ isCorrect: false, feedback: 'cd does not print.' });
  });
});

it('throws for an answer of the wrong kind', () => {
  expect(() => gradeAnswer(MATCH_EXERCISE, { kind: 'line', line: 'ls' }, TEST_GRADING_CONTEXT)).toThrow('answer.kind');
});
