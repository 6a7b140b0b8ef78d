import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getDailyRiddle, riddleSchedule } from '@/content/riddle-schedule';
import { listEarlierDates } from '@/engine/riddle/riddle-calendar';
import { daySummaryAtom, riddleAttemptsAtom } from '@/state/progress/progress';
import { Button } from '@/ui/controls/button';
import { ListCard } from '@/ui/display/card';
import { SectionLabel } from '@/ui/display/section-label';
import { Text } from '@/ui/display/text';
import { BackBar } from '@/ui/layout/back-bar';
import { EmptyState } from '@/ui/layout/empty-state';
import { ContentColumn, Screen, ScreenScrollView } from '@/ui/layout/screen';
import { ScreenHeader } from '@/ui/layout/screen-header';
import { SPACING } from '@/ui/theme/metrics';

import { ArchiveRow } from './archive-row';
import { type ArchiveWeek, groupDatesByWeek } from './archive-weeks';

function ArchiveHeader(): ReactElement {
  return (
    <>
      <ScreenHeader title="Earlier riddles" />
      <ContentColumn>
        <Text color="textMuted">Mondays are gentle and Sundays are not. Play any day you missed, unscored.</Text>
      </ContentColumn>
    </>
  );
}

function WeekSection({ week: { title, dates } }: { week: ArchiveWeek }): ReactElement {
  const attempts = useAtomValue(riddleAttemptsAtom);
  return (
    <ContentColumn style={styles.week}>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {dates.map((date) => (
          <ArchiveRow key={date} riddle={getDailyRiddle(date, attempts)} attempt={attempts.get(date)} />
        ))}
      </ListCard>
    </ContentColumn>
  );
}

export function ArchiveScreen(): ReactElement {
  const today = useAtomValue(daySummaryAtom).date;
  const attempts = useAtomValue(riddleAttemptsAtom);
  const weeks = useMemo(
    () => groupDatesByWeek(listEarlierDates(today, riddleSchedule.length, attempts), today),
    [today, attempts],
  );
  return (
    <Screen>
      <BackBar />
      {weeks.length > 0 ? (
        <FlashList
          data={weeks}
          keyExtractor={({ title }) => title}
          renderItem={({ item }) => <WeekSection week={item} />}
          ListHeaderComponent={ArchiveHeader}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            symbol="keyhole"
            title="No earlier riddles yet"
            message="Each day’s riddle moves here at midnight."
          >
            <Button label="Open today’s riddle" onPress={() => router.dismissTo('/riddle')} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.xl },
  week: { gap: SPACING.md, paddingTop: SPACING.md },
});
