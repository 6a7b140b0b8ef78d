import { type AssignedValues, recordAssignedValues } from '../../invocation/assigned-values';
import type { ScriptAnalysis } from '../../invocation/script-analysis';
import { type PipeSources, recordPipeSources } from '../../invocation/standard-input';
import type { Command, Script } from '../../syntax/nodes';
import { walkScript } from '../../syntax/walk-script';
import { getUnquotedText } from '../../syntax/word-value';

const LEADING_VARIABLE_PATTERN = /^\$(?:(\w+)|\{(\w+)\})/;
const SUBSTITUTION_PATTERN = /\$\(|`/;

/** The nodes of every analysed tree, collected in one walk. */
export interface SyntaxIndex {
  /** Every statement list, including the bodies of compound commands. */
  statementLists: Script[];
  commands: Command[];
  pipeSources: PipeSources;
  assignedValues: AssignedValues;
}

export function createSyntaxIndex({ scripts }: ScriptAnalysis): SyntaxIndex {
  const index: SyntaxIndex = { statementLists: [], commands: [], pipeSources: new Map(), assignedValues: new Map() };
  for (const { script } of scripts) {
    walkScript(script, {
      visitScript: (statementList) => index.statementLists.push(statementList),
      visitPipeline: (pipeline) => recordPipeSources(pipeline, index.pipeSources),
      visitCommand(command) {
        index.commands.push(command);
        if (command.kind === 'simple') {
          recordAssignedValues(command, index.assignedValues);
        }
      },
    });
  }
  return index;
}

/** Replaces the variable at the start of `path` with the value that the script assigns to it, unless it is computed. */
export function expandPathVariable(path: string, { assignedValues }: SyntaxIndex): string {
  return path.replace(LEADING_VARIABLE_PATTERN, (variable, name: string | undefined, bracedName: string) => {
    const valueWord = assignedValues.get(name ?? bracedName);
    return valueWord && !SUBSTITUTION_PATTERN.test(valueWord.text) ? getUnquotedText(valueWord) : variable;
  });
}
