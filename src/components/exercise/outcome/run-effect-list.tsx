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
import { View } from 'react-native';

import { Prose } from '@/components/code/prose';
import type { LineRun } from '@/engine/grading/line-run';
import { formatCode } from '@/engine/text/prose';
import { Icon } from '@/ui/display/icon';
import type { ColorName } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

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
export function RunEffectList({ run }: { run: LineRun }): ReactElement[] {
  const styles = useStyles();
  return listRunEffects(run).map(({ kind, subject, description }, index) => {
    const { icon, color } = EFFECT_DISPLAYS[kind];
    return (
      <View key={index} accessible style={styles.row}>
        <Icon icon={icon} color={color} size={18} />
        <View style={styles.text}>
          {subject !== undefined && <Prose variant="secondary">{formatCode(subject)}</Prose>}
          <Prose variant="secondary" color={color}>
            {description}
          </Prose>
        </View>
      </View>
    );
  });
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
