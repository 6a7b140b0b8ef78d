import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Compass from 'lucide-react-native/icons/compass';
import ScanText from 'lucide-react-native/icons/scan-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatWeekday } from '@/engine/progress/relative-time';
import { courseProgressAtom } from '@/state/progress/course-progress';
import { daySummaryAtom } from '@/state/progress/progress';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';
import { ScreenHeader } from '@/ui/layout/screen-header';
import { SPACING } from '@/ui/theme/metrics';

import { ActivityTileGroup } from './activity-tile';
import { GoalCard } from './goal-card';
import { LessonCard } from './lesson-card';
import { PracticeTile } from './practice-tile';
import { RiddleTile } from './riddle-tile';
import { ShortcutRow } from './shortcut-row';
import { StreakBadge } from './streak-badge';

export function HomeScreen(): ReactElement {
  const summary = useAtomValue(daySummaryAtom);
  const isCourseFinished = useAtomValue(courseProgressAtom).nextLessonId === null;
  return (
    <Screen hasTabBar>
      <ScreenHeader title={formatWeekday(summary.date)}>
        <StreakBadge dayCount={summary.streak.current} />
        <IconButton
          label="Settings"
          icon={Settings}
          onPress={() => router.navigate('/settings')}
          style={styles.settingsButton}
        />
      </ScreenHeader>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <LessonCard />
        {isCourseFinished && <ShortcutRow icon={Compass} title="Where next" href="/resources" />}
        <GoalCard summary={summary} />
        <ActivityTileGroup>
          <RiddleTile summary={summary} />
          <PracticeTile summary={summary} />
        </ActivityTileGroup>
        <ShortcutRow icon={ScanText} title="Told to paste something?" href="/read" />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settingsButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
  content: { paddingBottom: SPACING.md },
});
