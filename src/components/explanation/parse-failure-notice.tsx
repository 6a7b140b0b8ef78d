import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import type { ParseFailure } from '@/engine/explainer/explanation';
import { formatCode } from '@/engine/text/prose';
import { Notice } from '@/ui/display/notice';
import { useAnnouncement } from '@/ui/feedback/use-announcement';

import { Prose } from '../code/prose';

export function ParseFailureNotice({ failure }: { failure: ParseFailure }): ReactElement {
  const { source, position, title, description } = failure;
  const lines = source.split('\n');
  const lineNumber = source.slice(0, position).split('\n').length;
  useAnnouncement(title);

  return (
    <Notice tone="danger" icon={CircleX} title={title}>
      <Prose>{description}</Prose>
      {source.trim().includes('\n') && (
        <Prose variant="secondary">{`Line ${lineNumber}: ${formatCode(lines[lineNumber - 1] ?? '')}`}</Prose>
      )}
    </Notice>
  );
}
