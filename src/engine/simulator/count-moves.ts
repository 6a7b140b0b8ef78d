import type { Script } from '../syntax/nodes';
import { listNestedScripts, walkScript } from '../syntax/walk-script';

/**
 * Counts the pipelines of `script`, including those in compound commands. A pipe joins two commands into one move, and
 * the first pipeline of a substitution belongs to the move that contains it.
 */
export function countMoves(script: Script): number {
  const bodies = new Set([script]);
  let leafCommandCount = 0;
  let pipeCount = 0;
  let substitutionCount = 0;
  walkScript(script, {
    visitScript(visitedScript) {
      if (!bodies.has(visitedScript) && visitedScript.statements.length > 0) {
        substitutionCount += 1;
      }
    },
    visitPipeline({ operators }) {
      pipeCount += operators.length;
    },
    visitCommand(command) {
      const nestedScripts = listNestedScripts(command);
      nestedScripts.forEach((body) => bodies.add(body));
      if (nestedScripts.length === 0 && command.kind !== 'function') {
        leafCommandCount += 1;
      }
    },
  });
  return leafCommandCount - pipeCount - substitutionCount;
}
