import type { Command, Pipeline, Statement, Token } from '../../syntax/nodes';
import type { SyntaxStep } from '../explanation';
import type { CommandLabeler } from './command-labels';
import { describePipedStreams } from './piped-streams';
import { createStep } from './syntax-step';

const PREFIX_DESCRIPTIONS = {
  '!': 'Swaps the result of what follows: failing counts as working, and working as failing.',
  time: 'Measures how long what follows takes, and prints the time afterwards.',
};

function getFirstCommand(statement: Statement | undefined): Command | undefined {
  return statement?.pipelines[0]?.commands[0];
}

function getLastCommand({ pipelines }: Statement): Command | undefined {
  return pipelines.at(-1)?.commands.at(-1);
}

function getStatementLabel(statement: Statement, getLabel: CommandLabeler): string {
  const firstCommand = getFirstCommand(statement);
  const isSingleCommand = firstCommand === getLastCommand(statement);
  return isSingleCommand ? getLabel(firstCommand) : `${getLabel(firstCommand)} and everything joined to it`;
}

export function describePipelinePrefix(prefix: Pipeline['prefixes'][number]): SyntaxStep {
  return createStep(prefix, 'operator', PREFIX_DESCRIPTIONS[prefix.text]);
}

/** `operators[index]` follows `commands[index]`. */
export function describePipes(operators: Token[], commands: Command[], getLabel: CommandLabeler): SyntaxStep[] {
  return operators.map((operator, index) => {
    const streams = describePipedStreams(operator.text, commands[index]?.redirections ?? []);
    const writer = getLabel(commands[index]);
    const reader = getLabel(commands[index + 1]);
    const description = streams
      ? `A pipe. Sends the ${streams} of ${writer} to ${reader} instead of the screen.`
      : `A pipe to ${reader}, but the output of ${writer} has already been sent elsewhere.`;
    return createStep(operator, 'operator', description);
  });
}

/** `operators[index]` follows `pipelines[index]`. */
export function describeLogicalOperators(
  operators: Token[],
  pipelines: Pipeline[],
  getLabel: CommandLabeler,
): SyntaxStep[] {
  // From the first change of operator on, as in `a && b || c`, the result may be that of any earlier command.
  const mixedIndex = operators.findIndex(({ text }) => text !== operators[0]?.text);
  return operators.map((operator, index) => {
    const previous = pipelines[index];
    const isResultAmbiguous = (mixedIndex !== -1 && index >= mixedIndex) || previous?.prefixes.length !== 0;
    const subject = isResultAmbiguous ? 'what came before' : getLabel(previous.commands.at(-1));
    const outcome = operator.text === '&&' ? 'worked' : 'failed';
    const next = getLabel(pipelines[index + 1]?.commands[0]);
    return createStep(operator, 'operator', `Runs ${next} only if ${subject} ${outcome}.`);
  });
}

/** `hasErrexit` is true if `set -e` may be in force. */
export function describeTerminators(
  statements: Statement[],
  getLabel: CommandLabeler,
  hasErrexit: boolean,
): SyntaxStep[] {
  const steps: SyntaxStep[] = [];
  statements.forEach((statement, index) => {
    const { terminator } = statement;
    const nextCommand = getFirstCommand(statements[index + 1]);
    if (terminator?.text === '&') {
      const description = `Runs ${getStatementLabel(statement, getLabel)} in the background. The shell carries on without waiting for it.`;
      steps.push(createStep(terminator, 'operator', description));
    } else if (terminator && nextCommand) {
      const description = hasErrexit
        ? `Runs ${getLabel(nextCommand)} next, unless a failure has stopped the shell.`
        : `Runs ${getLabel(nextCommand)} next, whether or not ${getLabel(getLastCommand(statement))} worked.`;
      steps.push(createStep(terminator, 'operator', description));
    }
  });
  return steps;
}
