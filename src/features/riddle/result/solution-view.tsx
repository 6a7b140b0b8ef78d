import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommandText } from '@/components/code/command-text';
import { Prose } from '@/components/code/prose';
import { TranscriptView } from '@/components/terminal/transcript-view';
import type { AttemptState } from '@/engine/riddle/riddle-attempt';
import type { RiddleEvent } from '@/engine/riddle/riddle-game';
import type { Riddle } from '@/engine/schema/riddle';
import { TerminalCard } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN, SPACING } from '@/ui/theme/metrics';

import { useReplayedGame } from '../use-replayed-game';

const TRANSCRIPT_INSET = SCREEN_MARGIN + SPACING.lg;

interface ReplayCardProps {
  riddle: Riddle;
  events: readonly RiddleEvent[];
  /** The number of final lines to display. */
  visibleRunCount: number;
}

function ReplayCard({ riddle, events, visibleRunCount }: ReplayCardProps): ReactElement {
  const { steps } = useReplayedGame(riddle, events, TRANSCRIPT_INSET);
  const runs = steps.flatMap((step) => (step.kind === 'line' ? step.run : []));
  return (
    <TerminalCard>
      <TranscriptView entries={runs.slice(-visibleRunCount)} shouldShowHints={false} />
    </TerminalCard>
  );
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
export function SolutionView({ riddle, attempt }: { riddle: Riddle; attempt: AttemptState }): ReactElement {
  const { route, explanation } = riddle;
  const routeEvents = route.map((line): RiddleEvent => ({ kind: 'line', line }));
  return (
    <>
      {attempt.outcome === 'solved' ? (
        <>
          <SectionLabel>Your last move</SectionLabel>
          <ReplayCard riddle={riddle} events={attempt.events} visibleRunCount={1} />
          <SectionLabel>The setter’s route</SectionLabel>
          <RouteCard route={route} />
        </>
      ) : (
        <>
          <SectionLabel>The solution</SectionLabel>
          <ReplayCard riddle={riddle} events={routeEvents} visibleRunCount={route.length} />
        </>
      )}
      <Prose>{explanation}</Prose>
    </>
  );
}

const styles = StyleSheet.create({
  route: { gap: SPACING.xs },
  routeLine: { flexDirection: 'row', gap: SPACING.sm },
  prompt: { flexShrink: 0 },
});
