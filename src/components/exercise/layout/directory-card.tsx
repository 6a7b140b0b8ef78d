import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseSetup } from '@/engine/grading/exercise-setup';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Card, Divider } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { SPACING } from '@/ui/theme/metrics';

import { useExerciseMetrics } from './use-exercise-metrics';

type ContextFile = ExerciseSetup['contextFiles'][number];

const ICON_SIZE = 16;
/** Includes the icon and the gaps beside the path. */
const CAPTION_WIDTH = 104;

function isOutsideDirectory({ path }: ContextFile): boolean {
  return path.startsWith('/') || path.startsWith('../');
}

function describeFile({ path, isDirectory }: ContextFile): string {
  return `${isDirectory ? 'Folder' : 'File'}: ${getSpokenCode(path)}`;
}

function FileItems({ files }: { files: readonly ContextFile[] }): ReactElement[] {
  return files.map(({ path, isDirectory }) => (
    <View key={path} style={styles.item}>
      <Icon icon={isDirectory ? Folder : FileText} color="textMuted" size={ICON_SIZE} />
      <Text variant="code">{path}</Text>
    </View>
  ));
}

interface DirectoryCardProps {
  setup: ExerciseSetup;
  isDirectoryHidden?: boolean;
}

/** The working directory and the files that an exercise concerns. */
export const DirectoryCard = memo(function DirectoryCard({
  setup: { workingDirectory, contextFiles },
  isDirectoryHidden,
}: DirectoryCardProps): ReactElement {
  const { terminalWidth, fontScale, measureCodeWidth } = useExerciseMetrics();
  const hasLargeText = useHasLargeText();
  const directoryText = isDirectoryHidden ? 'somewhere…' : workingDirectory;
  const hasCaption = measureCodeWidth([directoryText], 'codeStrong') + CAPTION_WIDTH * fontScale <= terminalWidth;
  const innerFiles = contextFiles.filter((file) => !isOutsideDirectory(file));
  const outerFiles = contextFiles.filter(isOutsideDirectory);
  const label = [`You are in ${getSpokenCode(directoryText)}`, ...contextFiles.map(describeFile)].join('. ');
  return (
    <Card accessible role="group" aria-label={label} style={styles.card}>
      <View style={styles.directoryRow}>
        <View style={styles.item}>
          <Icon icon={FolderOpen} color="accentText" size={ICON_SIZE} />
          <Text variant="codeStrong">{directoryText}</Text>
        </View>
        {hasCaption && (
          <Text variant="caption" color="textMuted">
            You are here
          </Text>
        )}
      </View>
      {innerFiles.length > 0 && (
        <View style={[styles.files, !hasLargeText && styles.innerFiles]}>
          <FileItems files={innerFiles} />
        </View>
      )}
      {outerFiles.length > 0 && (
        <>
          <Divider />
          <View style={styles.files}>
            <FileItems files={outerFiles} />
          </View>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  directoryRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  files: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  innerFiles: { paddingLeft: SPACING.xl },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
