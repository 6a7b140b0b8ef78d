import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactTerminal } from '@/components/terminal/compact-terminal';
import { useTerminalSession } from '@/components/terminal/use-terminal-session';
import { createLessonShell, type GradingContext } from '@/engine/grading/exercise-setup';
import { type LineRun, recordLineRun } from '@/engine/grading/line-run';
import type { ConceptCard } from '@/engine/schema/course';
import type { Shell } from '@/engine/simulator/shell-types';
import { TextButton } from '@/ui/controls/text-button';

const LINE_INTERVAL_MS = 280;

interface ConceptTerminalProps {
  concept: ConceptCard;
  gradingContext: GradingContext;
  onFocus(): void;
}

function runExample(concept: ConceptCard, context: GradingContext): { initialShell: Shell; initialRuns: LineRun[] } {
  const initialShell = createLessonShell(concept, context);
  return { initialShell, initialRuns: concept.terminalLines.map((line) => recordLineRun(initialShell, line)) };
}

/** A live terminal that has run the card's example. Its button replays the example, line by line, in a new shell. */
export function ConceptTerminal({ concept, gradingContext, onFocus }: ConceptTerminalProps): ReactElement {
  const [{ initialShell, initialRuns }] = useState(() => runExample(concept, gradingContext));
  const [shell, setShell] = useState(initialShell);
  const [pendingLines, setPendingLines] = useState<string[]>([]);
  const session = useTerminalSession({ shell, runLine: (line) => shell.runLine(line), initialEntries: initialRuns });
  const submitLine = useEffectEvent(session.submitLine);

  useEffect(() => {
    const [nextLine, ...laterLines] = pendingLines;
    if (nextLine === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => {
      submitLine(nextLine);
      setPendingLines(laterLines);
    }, LINE_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [pendingLines]);

  function replayExample(): void {
    setShell(createLessonShell(concept, gradingContext));
    session.replaceEntries([]);
    setPendingLines(concept.terminalLines);
  }

  // A pager covers the screen, so the initial run does not open it.
  const hasPager = initialRuns.some(({ result }) => result.pagerText !== undefined);
  const footer = (
    <View style={styles.footer}>
      <TextButton
        label={hasPager ? 'Run it' : 'Run again'}
        icon={hasPager ? Play : RotateCcw}
        onPress={replayExample}
      />
    </View>
  );
  return <CompactTerminal session={session} footer={footer} starterLines={concept.terminalLines} onFocus={onFocus} />;
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-end' },
});
