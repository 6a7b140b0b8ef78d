import type { Command, IfCommand, Script, Statement } from '../../../syntax/nodes';
import { sliceSpan } from '../../../syntax/span';
import type { ShellFunction } from '../../process/shell-process';

function indentLines(text: string): string {
  return text.replace(/^/gm, '    ');
}

function formatStatements({ statements }: Script, sourceText: string): string {
  return statements.map((statement) => formatStatement(statement, sourceText)).join(';\n');
}

function formatBody(body: Script, sourceText: string): string {
  return `${indentLines(formatStatements(body, sourceText))};\n`;
}

/** Bash prints `elif` as an `if` inside `else`. */
function formatBranches({ branches, elseBody }: Pick<IfCommand, 'branches' | 'elseBody'>, sourceText: string): string {
  const [branch, ...laterBranches] = branches;
  if (!branch) {
    return elseBody ? formatStatements(elseBody, sourceText) : '';
  }
  const alternative = formatBranches({ branches: laterBranches, elseBody }, sourceText);
  const elseText = alternative && `else\n${indentLines(alternative)};\n`;
  return `if ${formatStatements(branch.condition, sourceText)}; then\n${formatBody(branch.body, sourceText)}${elseText}fi`;
}

function formatCommand(command: Command, sourceText: string): string {
  switch (command.kind) {
    case 'if':
      return formatBranches(command, sourceText);
    case 'for': {
      const words = command.words?.map(({ text }) => text).join(' ') ?? '"$@"';
      return `for ${command.variableName} in ${words};\ndo\n${formatBody(command.body, sourceText)}done`;
    }
    case 'while':
    case 'until':
      return `${command.kind} ${formatStatements(command.condition, sourceText)}; do\n${formatBody(command.body, sourceText)}done`;
    default:
      return sliceSpan(sourceText, command.span);
  }
}

function formatStatement({ pipelines, span }: Statement, sourceText: string): string {
  const [command] = pipelines[0]?.commands ?? [];
  const isWholeStatement = command?.span.start === span.start && command.span.end === span.end;
  return isWholeStatement && command.redirections.length === 0
    ? formatCommand(command, sourceText)
    : sliceSpan(sourceText, span);
}

/** Lays out conditionals and loops as `type` does in bash. Other statements keep their original spelling. */
export function formatFunction({ definition: { name, body }, source }: ShellFunction): string {
  const bodyText = body.kind === 'group' ? formatStatements(body.body, source.text) : formatCommand(body, source.text);
  return `${name.text} () \n{ \n${indentLines(bodyText)}\n}`;
}
