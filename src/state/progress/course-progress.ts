import { atom } from 'jotai';

import { course } from '@/content/course';
import { getCourseProgress } from '@/engine/progress/course-progress';

import { lessonProgressAtom } from './progress';

const orderedLessonIds = course.lessons.map((lesson) => lesson.id);

export const courseProgressAtom = atom((get) => getCourseProgress(orderedLessonIds, get(lessonProgressAtom)));
