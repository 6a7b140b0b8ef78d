import { useAtomValue, useSetAtom } from 'jotai';
import { useRef, useState } from 'react';

import { course } from '@/content/course';
import type { Chapter, Lesson } from '@/engine/schema/course';
import { lessonProgressAtom } from '@/state/progress/progress';
import { completeLessonAtom, type LessonOutcome } from '@/state/progress/progress-actions';

import { returnToCourse } from './return-to-course';

type LessonStage = 'chapterOpening' | 'concept' | 'exercises' | 'result' | 'chapterEnding' | 'courseEnding';

export interface LessonResult extends LessonOutcome {
  accuracy: number;
}

interface LessonFlow {
  stage: LessonStage;
  /** Defined from the `result` stage on. */
  result: LessonResult | undefined;
  completeLesson(accuracy: number): void;
  /** After the last stage, leaves the lesson. */
  showNextStage(): void;
}

/** A replay omits the chapter's opening and ending, except that the last lesson always ends the story. */
function listStages(lesson: Lesson, chapter: Chapter, isReplay: boolean): [LessonStage, ...LessonStage[]] {
  const stages: [LessonStage, ...LessonStage[]] = ['concept', 'exercises', 'result'];
  if (!isReplay && lesson.numberInChapter === 1) {
    stages.unshift('chapterOpening');
  }
  if (lesson.numberInCourse === course.lessons.length) {
    stages.push('chapterEnding', 'courseEnding');
  } else if (!isReplay && lesson.numberInChapter === chapter.lessons.length) {
    stages.push('chapterEnding');
  }
  return stages;
}

export function useLessonFlow(lesson: Lesson, chapter: Chapter): LessonFlow {
  const isCompleted = useAtomValue(lessonProgressAtom).has(lesson.id);
  const saveCompletion = useSetAtom(completeLessonAtom);
  const [stages] = useState(() => listStages(lesson, chapter, isCompleted));
  const [stage, setStage] = useState(stages[0]);
  const [result, setResult] = useState<LessonResult>();
  // `completeLesson` runs in a transition, whose state could arrive after the next stage has rendered.
  const resultRef = useRef<LessonResult>(undefined);

  function completeLesson(accuracy: number): void {
    const outcome = saveCompletion({ lessonId: lesson.id, topicIds: lesson.topicIds, accuracy });
    resultRef.current = { ...outcome, accuracy };
  }

  function showNextStage(): void {
    const nextStage = stages[stages.indexOf(stage) + 1];
    if (nextStage) {
      setStage(nextStage);
      setResult(resultRef.current);
    } else {
      returnToCourse();
    }
  }

  return { stage, result, completeLesson, showNextStage };
}
