import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Prose } from '@/components/code/prose';
import type { LineRun } from '@/engine/grading/line-run';
import { Divider } from '@/ui/card';
import { Icon } from '@/ui/icon';
import type { ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';

import { listRunEffects, type RunEffect } from './run-effects';

const EFFECT_DISPLAYS: Record<RunEffect['kind'], { icon: LucideIcon; color: ColorName }> = {
  created: { icon: Plus, color: 'success' },
  removed: { icon: Minus, color: 'danger' },
  moved: { icon: ArrowRight, color: 'directory' },
  modified: { icon: Pencil, color: 'caution' },
  directory: { icon: FolderOpen, color: 'directory' },
  variable: { icon: DollarSign, color: 'expansion' },
  omitted: { icon: Ellipsis, color: 'textMuted' },
  none: { icon: CircleDashed, color: 'textMuted' },
};

/** How `run` changed the files, the working directory and the variables. */
export function RunEffectList({ run }: { run: LineRun }): ReactElement | null {
  const effects = listRunEffects(run);
  if (effects.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <Divider />
      {effects.map(({ kind, description }) => {
        const { icon, color } = EFFECT_DISPLAYS[kind];
        return (
          <View key={description} style={styles.row}>
            <Icon icon={icon} color={color} size={18} />
            <Prose variant="secondary" color={color}>
              {description}
            </Prose>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
