import { type ReactElement, useMemo } from 'react';

import { ExplanationView } from '@/components/explanation/explanation-view';
import { explainSource } from '@/engine/explainer/explain-source';
import type { Manual } from '@/engine/schema/manual-entry';
import { Sheet } from '@/ui/layout/sheet';

interface ExplanationSheetProps {
  /** Must be within the explainer's length limit. */
  line: string;
  manual: Manual;
  onClose(): void;
}

export function ExplanationSheet({ line, manual, onClose }: ExplanationSheetProps): ReactElement {
  const result = useMemo(() => explainSource(line, manual), [line, manual]);
  return (
    <Sheet title="What this line does" onClose={onClose}>
      {result.kind !== 'too-long' && <ExplanationView result={result} />}
    </Sheet>
  );
}
