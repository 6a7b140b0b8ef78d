import type { Topic, TopicDetails } from '@/engine/schema/topic';

import { manual } from './manual';

/** Returns every topic, in the order in which the course teaches them. */
export function listTopics(): Topic[] {
  return [
    ...require('../../content/topics/navigation.json'),
    ...require('../../content/topics/viewing.json'),
    ...require('../../content/topics/files.json'),
    ...require('../../content/topics/permissions.json'),
    ...require('../../content/topics/search.json'),
    ...require('../../content/topics/redirection.json'),
    ...require('../../content/topics/expansion.json'),
  ];
}

export function getTopic(topicId: string): Topic | undefined {
  return listTopics().find(({ id }) => id === topicId);
}

/** For a command, this loads its manual entry. */
export function getTopicDetails(topic: Topic): TopicDetails {
  if (topic.kind === 'syntax') {
    return topic;
  }
  const entry = manual.getEntry(topic.name);
  if (!entry) {
    throw new Error(`topic.name="${topic.name}" does not reference a manual entry`);
  }
  const definitions = topic.optionNames.flatMap((optionName) => {
    const option = entry.options?.find(({ names }) => names.includes(optionName));
    return option ? { code: optionName, meaning: option.meaning } : [];
  });
  return { summary: entry.summary, synopsis: entry.synopsis ?? topic.name, definitions };
}
