import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ArchIcon } from '../arch/arch-icon';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useIsNarrowWindow } from '../layout/use-is-narrow-window';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { Touchable } from './touchable';

interface RowContentProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  /** The current setting, shown at the trailing edge. */
  value?: string;
  tone?: Tone;
}

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function RowContent({ icon, title, description, value, tone = 'accent' }: RowContentProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      {!isNarrowWindow && <ArchIcon icon={icon} tone={tone} width={32} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && <Text color="textMuted">{value}</Text>}
    </>
  );
}

/** A row of a `ListCard` without a control. */
export function InfoRow(props: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

/** A row of a `ListCard` that is one button. */
export function ActionRow({ onPress, ...props }: RowContentProps & { onPress(): void }): ReactElement {
  const { title, value, description } = props;
  return (
    <Touchable
      label={[title, description, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...props} />
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

/** A row of a `ListCard` with the system's switch, whose accessible name is `title`. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <RowContent {...props} />
      <Switch
        // Unlike View and Text, Switch does not translate `aria-label`.
        accessibilityLabel={props.title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={SPACING.md}
        trackColor={{ false: colors.prompt, true: colors.success }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
