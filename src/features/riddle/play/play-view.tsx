import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_STARTER_LINES } from '@/components/terminal/keys/suggestion-list';
import { Terminal } from '@/components/terminal/terminal';
import { manual } from '@/content/manual';
import { Screen } from '@/ui/layout/screen';
import { DarkThemeScope } from '@/ui/theme/theme';

import type { ActiveAttempt } from '../use-riddle-attempt';
import { PlayHeader } from './play-header';
import { RulesSummary } from './rules-summary';
import { TaskCard } from './task-card';
import { useRiddlePlay } from './use-riddle-play';

/** The key bar and the prompt. */
const MIN_TERMINAL_HEIGHT = 164;
/** Each command costs a move, so the ones that cannot lead to a solution are not suggested. */
const STARTER_LINES = DEFAULT_STARTER_LINES.filter((line) => line !== 'help' && line !== 'clear');

export function PlayView({ activeAttempt }: { activeAttempt: ActiveAttempt }): ReactElement {
  const { riddle, isScored } = activeAttempt;
  const play = useRiddlePlay(activeAttempt);
  return (
    <DarkThemeScope>
      <Screen backgroundColor="terminalBackground">
        <PlayHeader riddle={riddle} play={play} />
        <TaskCard riddle={riddle} isScored={isScored} />
        <View style={styles.terminal}>
          <Terminal
            session={play.session}
            manual={manual}
            starterLines={STARTER_LINES}
            header={<RulesSummary riddle={riddle} hasArchiveLink={isScored} />}
          />
        </View>
      </Screen>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  terminal: { flex: 1, minHeight: MIN_TERMINAL_HEIGHT },
});
