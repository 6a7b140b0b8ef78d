import type { Command, FunctionDefinition, Script, WhileCommand } from '../../../syntax/nodes';
import { containsSpan } from '../../../syntax/span';
import { getUnquotedText } from '../../../syntax/word-value';
import { formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';

/** A function that contains one of these has a base case. */
const EXIT_COMMAND_NAMES = new Set(['return', 'exit']);
const INFINITE_LOOP_CONDITIONS = { while: ['true', ':'], until: ['false'] };
const REASON_SUFFIX = 'until the computer stops responding and has to be restarted. Unsaved work is lost.';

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
function hasConcurrentRecursion({ name }: FunctionDefinition, callsByFunction: Map<string, Call[]>): boolean {
  const isCallerOfDefinition = (callee: string): boolean =>
    callsByFunction.get(callee)?.some((call) => call.name === name.text) ?? false;
  return callsByFunction.get(name.text)?.some((call) => call.isConcurrent && isCallerOfDefinition(call.name)) ?? false;
}

function isInfiniteForkLoop({ kind, condition, body }: WhileCommand): boolean {
  const isInfinite = INFINITE_LOOP_CONDITIONS[kind].includes(listScriptCalls(condition, false).at(-1)?.name ?? '');
  return isInfinite && body.statements.every(({ terminator }) => terminator?.text === '&');
}

function createRisk(command: Command, cause: string): Risk {
  return { severity: 'danger', title: 'Freezes the computer', reason: `${cause} ${REASON_SUFFIX}`, span: command.span };
}

function findForkBombFunction({ commands, invocations }: RiskContext): FunctionDefinition | undefined {
  const exits = invocations.filter(({ commandName }) => EXIT_COMMAND_NAMES.has(commandName));
  const definitions = commands
    .filter((command) => command.kind === 'function')
    .filter((definition) => !exits.some(({ span }) => containsSpan(definition.span, span)));
  const callsByFunction = new Map(
    definitions.map(({ name, body }) => [name.text, listUnconditionalCalls(body, false)]),
  );
  return definitions.find((definition) => hasConcurrentRecursion(definition, callsByFunction));
}

export function checkForkBomb(context: RiskContext): Risk[] {
  const loopRisks = context.commands
    .filter((command) => (command.kind === 'while' || command.kind === 'until') && isInfiniteForkLoop(command))
    .map((loop) => createRisk(loop, 'This loop never ends and never waits. It can keep starting programs'));
  const definition = findForkBombFunction(context);
  if (!definition) {
    return loopRisks;
  }
  const cause = `This is a fork bomb. The function ${formatCode(definition.name.text)} keeps starting copies of itself`;
  return [createRisk(definition, cause), ...loopRisks];
}
