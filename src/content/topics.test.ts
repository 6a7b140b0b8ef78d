import { manual } from './manual';
import { getTopic, getTopicDetails } from './topics';

it('takes the summary of a command topic from the manual', () => {
  expect(getTopicDetails(getTopic('grep')).summary).toBe(manual.getEntry('grep').summary);
});

it('takes the meaning of an option from the manual', () => {
  const { meaning } = manual.getEntry('grep').options.find(({ names }) => names.includes('-i'));

  expect(getTopicDetails(getTopic('grep')).definitions).toContainEqual(
    expect.objectContaining({ code: '-i', meaning }),
  );
});

it('lists every option of a command exactly once', () => {
  const { definitions, otherDefinitions } = getTopicDetails(getTopic('grep'));

  expect([...definitions, ...otherDefinitions]).toHaveLength(manual.getEntry('grep').options.length);
});

it('prefers the synopsis of a topic to that of the manual', () => {
  expect(getTopicDetails(getTopic('cd')).synopsis).toBe('cd [flags] [folder]');
});

it('takes the details of a syntax topic from the topic itself', () => {
  expect(getTopicDetails(getTopic('pipes')).synopsis).toBe('command | command');
});
