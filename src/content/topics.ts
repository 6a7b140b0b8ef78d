import type { OptionSpec } from '@/engine/schema/manual-entry';
import type { Definition, Topic, TopicDetails } from '@/engine/schema/topic';

import { cacheById } from './cache-by-id';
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

export const getTopic = cacheById((topicId) => listTopics().find(({ id }) => id === topicId));

function createDefinition({ names, meaning, macNote }: OptionSpec, code = names[0] ?? ''): Definition {
  return { code, aliases: names.filter((name) => name !== code), meaning, macNote };
}

/** For a command, this loads its manual entry. */
export function getTopicDetails(topic: Topic): TopicDetails {
  if (topic.kind === 'syntax') {
    return { ...topic, otherDefinitions: [] };
  }
  const entry = manual.getEntry(topic.name);
  if (!entry) {
    throw new Error(`topic.name="${topic.name}" does not reference a manual entry`);
  }
  const { summary, synopsis = topic.name, macNote, options = [] } = entry;
  const definitions = topic.optionNames.flatMap((optionName) => {
    const option = options.find(({ names }) => names.includes(optionName));
    return option ? createDefinition(option, optionName) : [];
  });
  const otherDefinitions = options
    .filter(({ names }) => !names.some((name) => topic.optionNames.includes(name)))
    .map((option) => createDefinition(option));
  return { summary, synopsis: topic.synopsis ?? synopsis, macNote, definitions, otherDefinitions };
}
