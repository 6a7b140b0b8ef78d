import type { FileChange } from '@/engine/grading/file-changes';
import type { LineRun } from '@/engine/grading/line-run';
import { formatCode, formatCount } from '@/engine/text/prose';

const MAX_FILE_ROW_COUNT = 4;

export interface RunEffect {
  kind: FileChange['kind'] | 'directory' | 'variable' | 'omitted' | 'none';
  /** The path or variable name that `description` follows. */
  subject?: string;
  /** Prose. */
  description: string;
}

function listFileEffects(fileChanges: readonly FileChange[]): RunEffect[] {
  const effects = fileChanges.map(({ kind, path, description }): RunEffect => ({ kind, subject: path, description }));
  if (effects.length <= MAX_FILE_ROW_COUNT) {
    return effects;
  }
  const listedEffects = effects.slice(0, MAX_FILE_ROW_COUNT - 1);
  const omittedCount = effects.length - listedEffects.length;
  return [...listedEffects, { kind: 'omitted', description: `and ${formatCount(omittedCount, 'more change')}` }];
}

/** Describes what `run` did apart from printing. A silent run that changed nothing gets one effect that says so. */
export function listRunEffects({ result, fileChanges, newWorkingDirectory, changedVariables }: LineRun): RunEffect[] {
  const effects = listFileEffects(fileChanges);
  if (newWorkingDirectory !== undefined) {
    effects.push({ kind: 'directory', description: `You are now in ${formatCode(newWorkingDirectory)}` });
  }
  for (const { name, value } of changedVariables) {
    const description = value === '' ? 'is now empty' : `now holds ${formatCode(value)}`;
    effects.push({ kind: 'variable', subject: name, description });
  }
  const isSilent = result.chunks.length === 0 && result.pagerText === undefined;
  return isSilent && effects.length === 0
    ? [{ kind: 'none', description: 'Nothing was printed, and nothing changed.' }]
    : effects;
}
