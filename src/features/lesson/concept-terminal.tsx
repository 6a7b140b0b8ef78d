import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactTerminal } from '@/components/terminal/compact-terminal';
import { useTerminalSession } from '@/components/terminal/use-terminal-session';
import { createLessonShell, type GradingContext } from '@/engine/grading/exercise-setup';
import { type LineRun, recordLineRun } from '@/engine/grading/line-run';
import type { ConceptCard } from '@/engine/schema/course';
import type { Shell } from '@/engine/simulator/shell-types';
import { playSelectionHaptic } from '@/ui/haptics';
import { SlideIn } from '@/ui/slide-in';
import { TextButton } from '@/ui/text-button';

interface ConceptTerminalProps {
  concept: ConceptCard;
  gradingContext: GradingContext;
}

function runExample({ concept, gradingContext }: ConceptTerminalProps): { shell: Shell; runs: LineRun[] } {
  const shell = createLessonShell(concept, gradingContext);
  return { shell, runs: concept.terminalLines.map((line) => recordLineRun(shell, line)) };
}

function ExampleSession({ onRestart, ...props }: ConceptTerminalProps & { onRestart(): void }): ReactElement {
  const [{ shell, runs }] = useState(() => runExample(props));
  const session = useTerminalSession({ shell, runLine: (line) => shell.runLine(line), initialEntries: runs });
  // A pager covers the screen, so it opens on request and not with the card.
  const pagerLine = runs.find(({ result }) => result.pagerText !== undefined)?.line;
  const footer = (
    <View style={styles.footer}>
      {pagerLine === undefined ? (
        <TextButton label="Run again" icon={RotateCcw} onPress={onRestart} />
      ) : (
        <TextButton label="Run it" icon={Play} onPress={() => session.submitLine(pagerLine)} />
      )}
    </View>
  );
  return <CompactTerminal session={session} footer={footer} starterLines={props.concept.terminalLines} />;
}

/** A live terminal that has run the card's example. Run again repeats the example in a new shell. */
export function ConceptTerminal(props: ConceptTerminalProps): ReactElement {
  const [restartCount, setRestartCount] = useState(0);

  function restartExample(): void {
    setRestartCount(restartCount + 1);
    playSelectionHaptic();
  }

  return (
    <SlideIn key={restartCount}>
      <ExampleSession {...props} onRestart={restartExample} />
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-end' },
});
