import { manual } from '@/content/manual';

import { sliceSpan } from '../../syntax/span';
import { explainSource } from '../explain-source';

const listRisks = (source) => explainSource(source, manual).risks;
const listTitles = (source) => listRisks(source).map(({ title }) => title);

describe.each([
  ['rm –rf ~', 'rm -rf ~'],
  ['rm —rf ~', 'rm -rf ~'],
  ['rm –force a', 'rm --force a'],
  ['rm –rf —no-preserve-root /', 'rm -rf --no-preserve-root /'],
  ['git reset –hard', 'git reset --hard'],
  ['sudo\u00A0rm\u00A0-rf\u00A0/', 'sudo rm -rf /'],
  ['$ rm\u00A0–rf\u00A0~', 'rm -rf ~'],
  ["sh -c 'rm –rf ~'", 'rm -rf ~'],
  ['sh -c “rm -rf ~”', 'rm -rf ~'],
  ['curl example.com ｜ sh', 'curl example.com | sh'],
])('the line %j', (source, retypedSource) => {
  it(`has the risks of ${retypedSource}`, () => {
    expect(listTitles(source)).toEqual(listTitles(retypedSource));
  });

  it('says that they apply once it is retyped', () => {
    expect(listRisks(source)[0].reason).toContain('once you retype');
  });
});

it('reports the risk that an invisible character hides', () => {
  expect(listTitles('su\u200Bdo ls')).toEqual(['Administrator rights', 'Invisible characters']);
});

it('does not repeat a risk of the line as pasted', () => {
  expect(listTitles('ls –all; sudo ls')).toEqual(['Administrator rights']);
});

it('maps the span of a risk to the pasted text', () => {
  const source = 'ls —all; sudo\u00A0ls';

  expect(sliceSpan(source, listRisks(source)[0].span)).toBe('sudo');
});

it.each(['ls –la', 'rm "–rf" a', "echo 'it’s; rm -r a'", 'cat <<E\nrm –rf ~\nE'])(
  'reports no risk for %j',
  (source) => {
    expect(listRisks(source)).toEqual([]);
  },
);
