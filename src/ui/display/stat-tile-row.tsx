import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Card } from './card';
import { Text } from './text';

const MIN_TILE_WIDTH = 84;

export interface Stat {
  value: string;
  label: string;
  valueColor?: ColorName;
}

/** Tiles of equal width, which wrap when the text is large. */
export function StatTileRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, valueColor }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis }]}
        >
          <Text variant="heading" color={valueColor}>
            {value}
          </Text>
          <Text variant="secondary" color="textMuted" isCentered>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
