import { manual } from './manual';
import { getTopic, getTopicDetails } from './topics';

it('takes the summary of a command topic from the manual', () => {
  expect(getTopicDetails(getTopic('grep')).summary).toBe(manual.getEntry('grep').summary);
});

it('takes the meaning of an option from the manual', () => {
  const { meaning } = manual.getEntry('grep').options.find(({ names }) => names.includes('-i'));

  expect(getTopicDetails(getTopic('grep')).definitions).toContainEqual({ code: '-i', meaning });
});

it('takes the details of a syntax topic from the topic itself', () => {
  expect(getTopicDetails(getTopic('pipes')).synopsis).toBe('command | command');
});
