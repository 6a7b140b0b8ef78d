import { course } from '@/content/course';
import { manual } from '@/content/manual';
import { loadSandboxHome, SANDBOX_USER_NAME } from '@/content/sandbox-home';
import { getTopicDetails, listTopics } from '@/content/topics';
import { type Topic, TopicSchema } from '@/engine/schema/topic';
import { createShell } from '@/engine/simulator/shell';

import { checkCondition, checkFullySimulated, checkUnique, listSchemaErrors, prefixErrors } from '../validation-checks';

function validateExamples({ examples }: Topic): string[] {
  return examples.flatMap(({ line, isErrorExpected = false }) => {
    const shell = createShell({
      manual,
      userName: SANDBOX_USER_NAME,
      homeTree: loadSandboxHome(),
      getCurrentTime: Date.now,
    });
    const result = shell.runLine(line);
    return [
      ...checkFullySimulated(line, result),
      ...checkCondition((result.exitCode !== 0) === isErrorExpected, `example "${line}" exits with ${result.exitCode}`),
    ];
  });
}

function validateManualReferences(topic: Topic): string[] {
  if (topic.kind !== 'command') {
    return [];
  }
  if (manual.getEntry(topic.name)?.synopsis === undefined) {
    return [`the manual has no synopsis for "${topic.name}"`];
  }
  const resolvedNames = getTopicDetails(topic).definitions.map(({ code }) => code);
  return topic.optionNames
    .filter((name) => !resolvedNames.includes(name))
    .map((name) => `option "${name}" is not in the manual`);
}

/** Returns one message for each defect in `content/topics`. */
export function validateTopics(): string[] {
  const topics = listTopics();
  const schemaErrors = topics.flatMap((topic) => prefixErrors(topic.id, listSchemaErrors(TopicSchema, topic)));
  if (schemaErrors.length > 0) {
    return schemaErrors;
  }
  const topicIds = topics.map(({ id }) => id);
  const taughtIds = course.lessons.flatMap((lesson) => lesson.topicIds);
  return [
    ...checkUnique('id', topicIds),
    ...taughtIds.filter((id) => !topicIds.includes(id)).map((id) => `a lesson references undefined topic "${id}"`),
    ...topicIds.filter((id) => !taughtIds.includes(id)).map((id) => `no lesson references topic "${id}"`),
    ...topics.flatMap((topic) =>
      prefixErrors(topic.id, [...validateManualReferences(topic), ...validateExamples(topic)]),
    ),
  ];
}
