import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatShareText } from '@/engine/riddle/riddle-score';
import { daySummaryAtom } from '@/state/progress/progress';
import { Button } from '@/ui/controls/button';
import { CloseButton } from '@/ui/controls/close-button';
import { TextButton } from '@/ui/controls/text-button';
import { Divider } from '@/ui/display/card';
import { Notice } from '@/ui/display/notice';
import { Text } from '@/ui/display/text';
import { ContentColumn, Screen, ScreenFooter, ScreenScrollView } from '@/ui/layout/screen';
import { useIsShortWindow } from '@/ui/layout/use-is-short-window';
import { SPACING } from '@/ui/theme/metrics';

import type { ActiveAttempt } from '../use-riddle-attempt';
import { NextRiddleStatus } from './next-riddle-status';
import { ResultSummary } from './result-summary';
import { ShareButton } from './share-button';
import { SolutionView } from './solution-view';

export function ResultView({ activeAttempt }: { activeAttempt: ActiveAttempt }): ReactElement {
  const { riddle, attempt, isScored, hasStoredAttempt, startUnscoredAttempt, showScoredAttempt } = activeAttempt;
  const today = useAtomValue(daySummaryAtom).date;
  const shouldPinAllActions = !useIsShortWindow();

  function openArchive(): void {
    // An earlier day is usually opened from the archive, which must not be stacked a second time.
    if (riddle.date === today) {
      router.navigate('/riddles');
    } else {
      router.dismissTo('/riddles');
    }
  }

  const replayButton = <Button label="Play again, unscored" variant="secondary" onPress={startUnscoredAttempt} />;

  return (
    <Screen>
      <ContentColumn style={styles.topBar}>
        <CloseButton />
        <TextButton label="Earlier riddles" icon={CalendarDays} onPress={openArchive} />
      </ContentColumn>
      <ScreenScrollView tabIndex={0}>
        <ResultSummary activeAttempt={activeAttempt} />
        {attempt.riddleId === riddle.id ? (
          <SolutionView riddle={riddle} attempt={attempt} />
        ) : (
          <Notice tone="neutral" icon={Info} title="This day has a new riddle">
            <Text variant="secondary">An update replaced the one you played. Your result still counts.</Text>
          </Notice>
        )}
        {!shouldPinAllActions && replayButton}
        {!shouldPinAllActions && <NextRiddleStatus />}
      </ScreenScrollView>
      <Divider />
      <ScreenFooter>
        {shouldPinAllActions && <NextRiddleStatus />}
        {isScored && <ShareButton text={formatShareText(attempt, riddle)} />}
        {!isScored && hasStoredAttempt && <Button label="See your scored result" onPress={showScoredAttempt} />}
        {!isScored && !hasStoredAttempt && <Button label="Pick another riddle" onPress={openArchive} />}
        {shouldPinAllActions && replayButton}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: SPACING.sm, paddingTop: SPACING.xs },
});
