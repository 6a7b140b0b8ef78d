import type { ScriptAnalysis } from '../../invocation/script-analysis';
import type { Statement } from '../../syntax/nodes';
import type { StepGroup } from '../explanation';
import { listSteps } from './list-steps';

/** A line on which a top-level statement starts, with the offset of the first such statement. */
interface StatementLine {
  lineNumber: number;
  offset: number;
}

function listStatementLines(source: string, statements: Statement[]): StatementLine[] {
  const lines: StatementLine[] = [];
  let lineNumber = 1;
  let newlineOffset = source.indexOf('\n');
  for (const { span } of statements) {
    while (newlineOffset !== -1 && newlineOffset < span.start) {
      lineNumber += 1;
      newlineOffset = source.indexOf('\n', newlineOffset + 1);
    }
    if (lines.at(-1)?.lineNumber !== lineNumber) {
      lines.push({ lineNumber, offset: span.start });
    }
  }
  return lines;
}

/** Groups the steps before `endOffset` by the line on which their top-level statement starts. */
export function listStepGroups(analysis: ScriptAnalysis, endOffset: number): StepGroup[] {
  const statements = analysis.scripts[0].script.statements.filter(({ span }) => span.start < endOffset);
  const lines = listStatementLines(analysis.source, statements);
  const groups = lines.map(({ lineNumber }): StepGroup => ({ lineNumber, steps: [] }));
  let groupIndex = 0;
  for (const step of listSteps(analysis, endOffset)) {
    while (step.span.start >= (lines[groupIndex + 1]?.offset ?? Infinity)) {
      groupIndex += 1;
    }
    groups[groupIndex]?.steps.push(step);
  }
  return groups;
}
