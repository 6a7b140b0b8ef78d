import { getOptionValues, hasOption } from '../../invocation/invocation';
import type { AnalyzedScript, LocatedInvocation, ScriptAnalysis } from '../../invocation/script-analysis';
import { SHELL_NAMES } from '../../invocation/standard-input';
import type { Command, Redirection, Word } from '../../syntax/nodes';
import { compareBySpanStart, sliceSpan, type Span } from '../../syntax/span';
import { listOwnWords, type ScriptVisitor, walkScript } from '../../syntax/walk-script';
import type { ShellStep } from '../explanation';
import { MAX_EXPLAINED_DEPTH } from '../limits';
import { type CommandLabeler, createCommandLabeler } from './command-labels';
import { describeCompoundCommand } from './describe-compound-command';
import {
  describeLogicalOperators,
  describePipelinePrefix,
  describePipes,
  describeTerminators,
} from './describe-operators';
import { describeRedirection } from './describe-redirection';
import { describeSimpleCommand } from './describe-simple-command';
import { describeWord } from './describe-word';
import { attributeToAccount } from './other-account';
import { createStep } from './syntax-step';

interface StepContext {
  source: string;
  /** Syntax that starts at or after this offset gets no step. */
  endOffset: number;
  getLabel: CommandLabeler;
  hasErrexit: boolean;
  nameWords: ReadonlySet<Word>;
  visitedSubstitutionOffsets: Set<number>;
}

function isErrexitEnabledBy(invocation: LocatedInvocation): boolean {
  const { commandName, options } = invocation;
  return (
    options.length > 0 &&
    (commandName === 'set' || SHELL_NAMES.has(commandName)) &&
    (hasOption(invocation, '-e') || getOptionValues(invocation, '-o').includes('errexit'))
  );
}

/** Returns undefined if there is no command. The redirections of a lone `exec` apply to the shell itself. */
function getRedirectedLabel(command: Command, getLabel: CommandLabeler): string | undefined {
  if (command.kind !== 'simple' || command.words.length > 1) {
    return getLabel(command);
  }
  const [nameWord] = command.words;
  return nameWord && (nameWord.text === 'exec' ? 'every later command' : getLabel(command));
}

function listRedirectionSteps(
  redirection: Redirection,
  command: Command,
  { source, getLabel }: StepContext,
): ShellStep[] {
  const { span, target, hereDocument } = redirection;
  const label = getRedirectedLabel(command, getLabel);
  const token = { text: sliceSpan(source, span), span };
  return [
    createStep(token, 'operator', describeRedirection(redirection, label)),
    ...describeWord(hereDocument?.body ?? target, false),
  ];
}

function describeCommand(command: Command, context: StepContext): ShellStep[] {
  if (command.kind === 'simple') {
    return describeSimpleCommand(command, context.getLabel(command), context.nameWords);
  }
  const hasArgumentWords = command.kind === 'for' || command.kind === 'select';
  const wordSteps = listOwnWords(command).flatMap((word) => describeWord(word, hasArgumentWords));
  return [describeCompoundCommand(command, context.getLabel), ...wordSteps];
}

function listScriptSteps({ script, wrapper, depth: scriptDepth }: AnalyzedScript, context: StepContext): ShellStep[] {
  const { endOffset, getLabel, hasErrexit, visitedSubstitutionOffsets } = context;
  const isExplained = ({ span }: { span: Span }): boolean => span.start < endOffset;
  const steps: ShellStep[] = [];
  const visitor: ScriptVisitor = {
    visitedSubstitutionOffsets,
    shouldSkipNode: (span, depth) => depth > MAX_EXPLAINED_DEPTH || span.start >= endOffset,
    visitScript({ statements }, depth) {
      if (depth <= MAX_EXPLAINED_DEPTH) {
        steps.push(...describeTerminators(statements.filter(isExplained), getLabel, hasErrexit));
      }
    },
    visitStatement({ pipelines, operators }) {
      steps.push(...describeLogicalOperators(operators.filter(isExplained), pipelines, getLabel));
    },
    visitPipeline({ commands, operators, prefixes }) {
      steps.push(...prefixes.filter(isExplained).map(describePipelinePrefix));
      steps.push(...describePipes(operators.filter(isExplained), commands, getLabel));
    },
    visitCommand(command) {
      steps.push(...describeCommand(command, context));
      command.redirections.forEach((redirection) => steps.push(...listRedirectionSteps(redirection, command, context)));
    },
  };
  walkScript(script, visitor, scriptDepth);
  return attributeToAccount(steps, wrapper);
}

function getStepKey(step: ShellStep): string {
  return `${step.span.start} ${step.span.end} ${step.kind === 'syntax' ? step.role : step.kind}`;
}

/** In `sh -c "a $b"`, `$b` is in two trees. The outer shell expands it, so the first step for a span is kept. */
function removeRepeatedSteps(steps: ShellStep[]): ShellStep[] {
  const stepsByKey = new Map<string, ShellStep>();
  for (const step of steps) {
    const key = getStepKey(step);
    stepsByKey.set(key, stepsByKey.get(key) ?? step);
  }
  return [...stepsByKey.values()];
}

/** Returns the steps of the syntax that starts before `endOffset`, in source order. */
export function listSteps({ source, scripts, invocations }: ScriptAnalysis, endOffset: number): ShellStep[] {
  // The command at `endOffset` needs a label, because the operator before it names it.
  const labeledInvocations = invocations.filter(({ node }) => node.span.start <= endOffset);
  const context: StepContext = {
    source,
    endOffset,
    getLabel: createCommandLabeler(labeledInvocations),
    hasErrexit: labeledInvocations.some(isErrexitEnabledBy),
    nameWords: new Set(labeledInvocations.map(({ nameWord }) => nameWord)),
    visitedSubstitutionOffsets: new Set(),
  };
  const steps = scripts.flatMap((script) => listScriptSteps(script, context));
  return (scripts.length > 1 ? removeRepeatedSteps(steps) : steps).sort(compareBySpanStart);
}
