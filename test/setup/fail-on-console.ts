import { format } from 'node:util';

const messages = [];

// Assigned instead of spied on, so that restoring mocks in a test does not remove the check.
for (const method of ['error', 'warn']) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
