import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '@/engine/schema/topic';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { TouchableCard } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

interface TopicCardProps {
  topic: Topic;
  isNew: boolean;
}

export function TopicCard({ topic: { id, name }, isNew }: TopicCardProps): ReactElement {
  const status = isNew ? 'Added to Knowledge' : 'Look it up in Knowledge';
  return (
    <TouchableCard
      style={styles.card}
      label={`${getSpokenCode(name)}. ${status}`}
      onPress={() => router.navigate(`/topic/${id}`)}
    >
      <Icon icon={BookOpen} color="textMuted" size={24} />
      <View style={styles.text}>
        <Text variant="codeLargeStrong" color="command">
          {name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {status}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textMuted" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
