import { createReviewItem } from '../progress/reviews';
import { pickReviewExercises } from './review-exercises';

const LESSONS = [
  { id: 'plain-ls', topicIds: ['ls'], exercises: [{ id: 'plain-ls-1' }, { id: 'plain-ls-2' }] },
  { id: 'cd', topicIds: ['cd'], exercises: [{ id: 'cd-1' }] },
  { id: 'long-ls', topicIds: ['ls'], exercises: [{ id: 'long-ls-1' }] },
];
const FAKE_COURSE = { chapters: [], lessons: LESSONS, getLesson: (id) => LESSONS.find((lesson) => lesson.id === id) };

function pickExerciseIds(reviewItems, completedLessonIds) {
  return pickReviewExercises(reviewItems, FAKE_COURSE, new Set(completedLessonIds)).map(({ exercise }) => exercise.id);
}

function listRotation(topicId, completedLessonIds) {
  return [0, 1, 2, 3].flatMap((answerCount) =>
    pickExerciseIds([{ ...createReviewItem('command', topicId, 0), answerCount }], completedLessonIds),
  );
}

it('rotates a command item through the exercises of its topic', () => {
  expect(listRotation('ls', ['plain-ls', 'cd', 'long-ls'])).toEqual([
    'plain-ls-2',
    'long-ls-1',
    'plain-ls-1',
    'plain-ls-2',
  ]);
});

it('leaves uncompleted lessons out of the rotation', () => {
  expect(listRotation('ls', ['plain-ls'])).not.toContain('long-ls-1');
});

it('serves a mistake item through its own exercise, even from an unfinished lesson', () => {
  expect(pickExerciseIds([createReviewItem('mistake', 'long-ls-1', 0)], [])).toEqual(['long-ls-1']);
});

it('avoids serving one exercise twice in a round', () => {
  const reviewItems = [createReviewItem('command', 'ls', 0), createReviewItem('mistake', 'plain-ls-2', 0)];

  expect(pickExerciseIds(reviewItems, ['plain-ls'])).toEqual(['plain-ls-1', 'plain-ls-2']);
});

it.each([
  ['command', 'awk'],
  ['mistake', 'plain-ls-9'],
  ['mistake', 'constructor'],
])('omits the unknown item %s:%s', (kind, subjectId) => {
  expect(pickExerciseIds([createReviewItem(kind, subjectId, 0)], ['plain-ls'])).toEqual([]);
});
