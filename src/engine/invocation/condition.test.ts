import { matchesCondition } from './condition';

it('counts a substitution as one operand', () => {
  const subject = { options: [], operands: ['$(git tag | tail -n 1)'] };

  expect(matchesCondition(subject, { operandPattern: '\\s' })).toBe(false);
});

it('separates operands with a space', () => {
  const subject = { options: [], operands: ['main', 'a.txt'] };

  expect(matchesCondition(subject, { operandPattern: '^main a' })).toBe(true);
});
