import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Prose } from '@/components/code/prose';
import { ResultLayout } from '@/components/exercise/result/result-layout';
import { course, getEpilogue } from '@/content/course';
import { OneShotButton } from '@/ui/controls/one-shot-button';

import { returnToCourse } from '../return-to-course';
import { FerryIllustration } from './ferry-illustration';

function openResources(): void {
  returnToCourse();
  router.push('/resources');
}

export function CourseEndingView(): ReactElement {
  const { title, paragraphs } = getEpilogue();
  return (
    <ResultLayout
      art={<FerryIllustration />}
      label={`All ${course.lessons.length} lessons complete`}
      title={title}
      actions={<OneShotButton label="Where next" onPress={openResources} />}
    >
      {paragraphs.map((paragraph) => (
        <Prose
          key={paragraph}
          variant="story"
          color={paragraph === paragraphs.at(-1) ? 'text' : 'textMuted'}
          isCentered
        >
          {paragraph}
        </Prose>
      ))}
    </ResultLayout>
  );
}
