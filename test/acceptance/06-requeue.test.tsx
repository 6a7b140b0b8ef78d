import { lessonProgressAtom } from '@/state/progress/progress';
import { screen } from '@testing-library/react-native';

import {
  checkAnswer,
  completeExercise,
  completeExercisesUntil,
  completeRemainingExercises,
  findCurrentExercise,
  startFirstLesson,
} from '../drivers/lesson-driver';

describe('acceptance check 6: requeue', () => {
  it('explains a wrong answer', async () => {
    await startFirstLesson();
    await completeExercise('correct');
    const [{ feedback }] = findCurrentExercise().wrongAnswers;

    await checkAnswer('wrong');

    expect(screen.getByText(feedback.replaceAll('`', ''))).toBeOnTheScreen();
  });

  it('serves the exercise again after the others', async () => {
    await startFirstLesson();
    const { prompt } = findCurrentExercise();

    await completeExercise('wrong');
    await completeExercisesUntil('you-are-here-4');
    await completeExercise('correct');

    expect(screen.getByRole('heading', { name: prompt })).toBeOnTheScreen();
  });

  it('lets the lesson be finished after any number of wrong answers', async () => {
    const { store } = await startFirstLesson();

    for (let answerCount = 0; answerCount < 6; answerCount += 1) {
      await completeExercise('wrong');
    }
    await completeRemainingExercises();

    expect(store.get(lessonProgressAtom).get('you-are-here')).toMatchObject({ bestAccuracy: 0 });
  });
});
