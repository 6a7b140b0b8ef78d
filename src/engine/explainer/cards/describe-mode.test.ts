import { describeMode } from './describe-mode';

it.each([
  ['777', 'Everyone may read, change and run it.'],
  ['755', 'The owner may read, change and run it. The group and everyone else may read and run it.'],
  ['0640', 'The owner may read and change it. The group may read it. Everyone else may do nothing with it.'],
  ['4111', 'Everyone may run it. Whoever runs it gets the owner’s rights.'],
  ['+x', 'Everyone may now run it.'],
  ['+w', 'The owner may now change it.'],
  ['=rw', 'The owner may read and change it. The group and everyone else may read it.'],
  ['-4000', 'This rule is lifted: “Whoever runs it gets the owner’s rights.”'],
  ['u+x,go-w', 'The owner may now run it. The group and everyone else may no longer change it.'],
  ['g=u', 'The group may do what the owner may.'],
])('decodes %s', (mode, expectedDescription) => {
  expect(describeMode(mode)).toBe(expectedDescription);
});

it.each(['888', '$MODE', ''])('does not decode the invalid mode %j', (mode) => {
  expect(describeMode(mode)).toBeUndefined();
});
