import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from '../../output-text';

const CURRENT_TIME = Date.parse('2027-01-02T15:04:05.678Z');

it.each([
  ['date', 'Sat Jan  2 15:04:05 UTC 2027'],
  ['date +%Y-%m-%d', '2027-01-02'],
  ["date '+%A %-d %B, %l:%M %p'", 'Saturday 2 January,  3:04 PM'],
  ["date '+%^b %j %s.%3N 100%%'", 'JAN 002 1798902245.678 100%'],
  ["date '+%G-W%V %U %W'", '2026-W53 00 00'],
  ['date -I', '2027-01-02'],
  ['date -Iseconds', '2027-01-02T15:04:05+00:00'],
  ['date -R', 'Sat, 02 Jan 2027 15:04:05 +0000'],
  ["date -d '3 days ago' +%F", '2026-12-30'],
  ["date -d 'next monday'", 'Mon Jan  4 00:00:00 UTC 2027'],
  ['date -r notes.txt', 'Sun Mar 14 09:30:00 UTC 2021'],
])('prints the time for %s', (line, expectedText) => {
  const result = createTestShell({ getCurrentTime: () => CURRENT_TIME }).runLine(line);

  expect(getOutputText(result)).toBe(`${expectedText}\n`);
});

it.each([
  ['date %Y', 'date: invalid date ‘%Y’\n'],
  ['date -d soon', 'date: invalid date ‘soon’\n'],
  ['date +%d %m', "date: extra operand ‘%m’\nTry 'date --help' for more information.\n"],
])('rejects %s', (line, expectedError) => {
  const result = createTestShell().runLine(line);

  expect(getOutputText(result, 'stderr')).toBe(expectedError);
});
