import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommandText } from '@/components/code/command-text';
import { Prose } from '@/components/code/prose';
import { TranscriptView } from '@/components/terminal/transcript-view';
import type { LineRun } from '@/engine/grading/line-run';
import type { AttemptState } from '@/engine/riddle/riddle-attempt';
import type { RiddleEvent } from '@/engine/riddle/riddle-game';
import type { Riddle } from '@/engine/schema/riddle';
import { TerminalCard } from '@/ui/display/card';
import { SectionLabel } from '@/ui/display/section-label';
import { Text } from '@/ui/display/text';
import { SCREEN_MARGIN, SPACING } from '@/ui/theme/metrics';

import { useReplayedGame } from '../use-replayed-game';

const TRANSCRIPT_INSET = SCREEN_MARGIN + SPACING.lg;

interface SolutionViewProps {
  riddle: Riddle;
  attempt: AttemptState;
}

function useLineRuns(riddle: Riddle, events: readonly RiddleEvent[]): LineRun[] {
  const { steps } = useReplayedGame(riddle, events, TRANSCRIPT_INSET);
  return steps.flatMap((step) => (step.kind === 'line' ? step.run : []));
}

function TranscriptSection({ title, runs }: { title: string; runs: readonly LineRun[] }): ReactElement {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <TerminalCard>
        <TranscriptView entries={runs} shouldShowHints={false} />
      </TerminalCard>
    </>
  );
}

/** The result replaces the terminal before the solving line's output can be read, so that output is repeated. */
function FinalOutput({ riddle, attempt }: SolutionViewProps): ReactElement | null {
  const runs = useLineRuns(riddle, attempt.events).slice(-1);
  const hasOutput = runs.some(({ result }) => result.chunks.length > 0 || result.pagerText !== undefined);
  return hasOutput ? <TranscriptSection title="Your last move" runs={runs} /> : null;
}

function RouteTranscript({ riddle }: { riddle: Riddle }): ReactElement {
  const events = riddle.route.map((line): RiddleEvent => ({ kind: 'line', line }));
  return <TranscriptSection title="The solution" runs={useLineRuns(riddle, events)} />;
}

function RouteCard({ route }: Pick<Riddle, 'route'>): ReactElement {
  return (
    <TerminalCard style={styles.route}>
      {route.map((line, index) => (
        <View key={index} style={styles.routeLine}>
          <Text aria-hidden variant="code" color="prompt" style={styles.prompt}>
            $
          </Text>
          <CommandText source={line} />
        </View>
      ))}
    </TerminalCard>
  );
}

/** A player who gave up has not seen the output that the reference route depends on, so it is included. */
export function SolutionView({ riddle, attempt }: SolutionViewProps): ReactElement {
  return (
    <>
      {attempt.outcome === 'solved' ? (
        <>
          <FinalOutput riddle={riddle} attempt={attempt} />
          <SectionLabel>How we did it</SectionLabel>
          <RouteCard route={riddle.route} />
        </>
      ) : (
        <RouteTranscript riddle={riddle} />
      )}
      <Prose>{riddle.explanation}</Prose>
    </>
  );
}

const styles = StyleSheet.create({
  route: { gap: SPACING.xs },
  routeLine: { flexDirection: 'row', gap: SPACING.sm },
  prompt: { flexShrink: 0 },
});
