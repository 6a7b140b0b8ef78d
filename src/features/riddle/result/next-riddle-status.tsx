import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';

import { formatTimeUntilNextRiddle } from '@/engine/riddle/riddle-calendar';
import { combineSubscriptions } from '@/services/emitter';
import { useServices } from '@/services/services-context';
import { daySummaryAtom, riddleAttemptsAtom } from '@/state/progress/progress';
import { TextButton } from '@/ui/controls/text-button';
import { Text } from '@/ui/display/text';

const POLL_INTERVAL_MS = 5000;

function Countdown(): ReactElement {
  const { clock, appLifecycle } = useServices();
  const subscribeToTime = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      return combineSubscriptions([
        () => clearInterval(timer),
        clock.subscribeToChanges(listener),
        appLifecycle.subscribeToVisibility(listener),
      ]);
    },
    [clock, appLifecycle],
  );
  const duration = useSyncExternalStore(subscribeToTime, () => formatTimeUntilNextRiddle(clock.getTime()));
  return (
    <Text variant="secondary" color="textMuted" isCentered>
      Next riddle in {duration}
    </Text>
  );
}

/** Counts down to tomorrow's riddle once today's is finished, and otherwise links to today's. */
export function NextRiddleStatus(): ReactElement {
  const today = useAtomValue(daySummaryAtom).date;
  const outcome = useAtomValue(riddleAttemptsAtom).get(today)?.outcome;
  if (outcome === 'solved' || outcome === 'gaveUp') {
    return <Countdown />;
  }
  return <TextButton label="Play today’s riddle" icon={KeyRound} onPress={() => router.setParams({ date: today })} />;
}
