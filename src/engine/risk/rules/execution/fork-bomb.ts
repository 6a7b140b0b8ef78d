import type { Command, FunctionDefinition, Script, WhileCommand } from '../../../syntax/nodes';
import { getUnquotedText } from '../../../syntax/word-value';
import { formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';

/** A function that contains one of these has a base case. */
const LIMITING_COMMAND_NAMES = new Set(['return', 'exit']);
const ENDLESS_CONDITIONS = { while: ['true', ':'], until: ['false'] };
const CONSEQUENCE = 'until the computer stops responding and has to be restarted. Unsaved work is lost.';

interface Call {
  name: string;
  /** True if the caller does not wait for this call alone: it is in a pipeline or in the background. */
  isConcurrent: boolean;
}

/** Returns the calls that `command` always makes. Those in branches, loops and after `&&` or `||` are excluded. */
function listUnconditionalCalls(command: Command, isConcurrent: boolean): Call[] {
  if (command.kind === 'simple') {
    return command.words.slice(0, 1).map((word) => ({ name: getUnquotedText(word), isConcurrent }));
  }
  return command.kind === 'group' || command.kind === 'subshell' ? listScriptCalls(command.body, isConcurrent) : [];
}

function listScriptCalls({ statements }: Script, isConcurrent: boolean): Call[] {
  return statements.flatMap(({ pipelines, terminator }) => {
    const commands = pipelines[0]?.commands ?? [];
    const isForked = isConcurrent || terminator?.text === '&' || commands.length > 1;
    return commands.flatMap((command) => listUnconditionalCalls(command, isForked));
  });
}

/** Recognises direct recursion and mutual recursion between two functions. */
function forksItself({ name }: FunctionDefinition, callsByFunction: Map<string, Call[]>): boolean {
  const callsBack = (callee: string): boolean =>
    callsByFunction.get(callee)?.some((call) => call.name === name.text) ?? false;
  return callsByFunction.get(name.text)?.some((call) => call.isConcurrent && callsBack(call.name)) ?? false;
}

function forksWithoutEnd({ kind, condition, body }: WhileCommand): boolean {
  const isEndless = ENDLESS_CONDITIONS[kind].includes(listScriptCalls(condition, false).at(-1)?.name ?? '');
  return isEndless && body.statements.every(({ terminator }) => terminator?.text === '&');
}

function createRisk(command: Command, cause: string): Risk {
  return { severity: 'danger', title: 'Freezes the computer', reason: `${cause} ${CONSEQUENCE}`, span: command.span };
}

export function checkForkBomb({ commands, invocations }: RiskContext): Risk[] {
  const limitOffsets = invocations
    .filter(({ commandName }) => LIMITING_COMMAND_NAMES.has(commandName))
    .map(({ span }) => span.start);
  const isUnlimited = ({ span }: Command): boolean =>
    !limitOffsets.some((offset) => span.start <= offset && offset < span.end);
  const definitions = commands.filter((command) => command.kind === 'function').filter(isUnlimited);
  const callsByFunction = new Map(
    definitions.map(({ name, body }) => [name.text, listUnconditionalCalls(body, false)]),
  );
  return [
    ...definitions
      .filter((definition) => forksItself(definition, callsByFunction))
      .slice(0, 1)
      .map((definition) =>
        createRisk(
          definition,
          `This is a fork bomb. The function ${formatCode(definition.name.text)} keeps starting copies of itself`,
        ),
      ),
    ...commands
      .filter((command) => (command.kind === 'while' || command.kind === 'until') && forksWithoutEnd(command))
      .map((loop) => createRisk(loop, 'This loop never ends and never waits. It can keep starting programs')),
  ];
}
