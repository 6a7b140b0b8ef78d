import { course } from '@/content/course';

import { indexLessonsByTopic } from './reference-entry';

it('maps a topic to the first of the lessons that teach it', () => {
  expect(indexLessonsByTopic(course.lessons).get('ls').id).toBe('lights-on');
});

it('keeps topics in teaching order', () => {
  expect([...indexLessonsByTopic(course.lessons.slice(0, 3)).keys()]).toEqual(['pwd', 'ls', 'cd']);
});
