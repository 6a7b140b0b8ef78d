import type { Script } from '../syntax/nodes';
import { listNestedScripts, walkScript } from '../syntax/walk-script';

/**
 * Counts the pipelines of `script` that do work, wherever they are nested, so that brackets and loops hide none. A
 * substitution with one pipeline is part of the command that contains it.
 */
export function countMoves(script: Script): number {
  const bodies = new Set([script]);
  let moveCount = 0;
  walkScript(script, {
    visitScript(visitedScript) {
      const isSubstitution = !bodies.has(visitedScript);
      moveCount -= isSubstitution && visitedScript.statements.length > 0 ? 1 : 0;
    },
    visitPipeline({ operators }) {
      moveCount -= operators.length;
    },
    visitCommand(command) {
      const nestedScripts = listNestedScripts(command);
      nestedScripts.forEach((body) => bodies.add(body));
      moveCount += nestedScripts.length === 0 && command.kind !== 'function' ? 1 : 0;
    },
  });
  return moveCount;
}
