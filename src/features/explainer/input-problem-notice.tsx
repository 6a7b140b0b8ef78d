import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';

import { MAX_CHARACTER_COUNT } from '@/engine/explainer/limits';
import { Notice } from '@/ui/display/notice';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';

import type { InputProblem } from './use-explainer';

export function InputProblemNotice({ problem }: { problem: InputProblem }): ReactElement {
  const title = problem.kind === 'too-long' ? 'Too long to check' : 'Nothing to paste';
  useAnnouncement(title);

  if (problem.kind === 'too-long') {
    return (
      <Notice tone="danger" icon={Scissors} title={title}>
        <Text variant="secondary">
          That text has {problem.characterCount.toLocaleString('en')} characters, and the limit is{' '}
          {MAX_CHARACTER_COUNT.toLocaleString('en')}. None of it was checked. Try a few commands at a time.
        </Text>
      </Notice>
    );
  }
  return (
    <Notice tone="caution" icon={ClipboardX} title={title}>
      <Text variant="secondary">
        The clipboard holds no text, or pasting was not allowed. Copy a command, then tap Paste.
      </Text>
    </Notice>
  );
}
