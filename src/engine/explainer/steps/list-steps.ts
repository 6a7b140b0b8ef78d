import type { AnalyzedScript, ScriptAnalysis } from '../../invocation/script-analysis';
import type { Command, Redirection, Word } from '../../syntax/nodes';
import { compareBySpanStart, sliceSpan } from '../../syntax/span';
import { listOwnWords, type ScriptVisitor, walkScript } from '../../syntax/walk-script';
import type { ShellStep } from '../explanation';
import { MAX_EXPLAINED_DEPTH } from '../limits';
import { type CommandLabeler, createCommandLabeler } from './command-labels';
import { describeCompoundCommand } from './describe-compound-command';
import { describeLogicalOperators, describePipeline, describeTerminators } from './describe-operators';
import { describeRedirection } from './describe-redirection';
import { describeSimpleCommand } from './describe-simple-command';
import { describeWord } from './describe-word';
import { createStep } from './syntax-step';

interface StepContext {
  source: string;
  getLabel: CommandLabeler;
  nameWords: ReadonlySet<Word>;
  visitedSubstitutionOffsets: Set<number>;
}

function listRedirectionSteps(
  redirection: Redirection,
  command: Command,
  { source, getLabel }: StepContext,
): ShellStep[] {
  const { span, target, hereDocument } = redirection;
  const label = command.kind === 'simple' && command.words.length === 0 ? undefined : getLabel(command);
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

function appendScriptSteps(
  steps: ShellStep[],
  { script, depth: scriptDepth }: AnalyzedScript,
  context: StepContext,
): void {
  const { getLabel, visitedSubstitutionOffsets } = context;
  const addSteps = (nodeSteps: ShellStep[], depth: number): void => {
    if (depth <= MAX_EXPLAINED_DEPTH) {
      steps.push(...nodeSteps);
    }
  };
  const visitor: ScriptVisitor = {
    visitedSubstitutionOffsets,
    visitScript: (node, depth) => addSteps(describeTerminators(node, getLabel), depth),
    visitStatement: (node, depth) => addSteps(describeLogicalOperators(node, getLabel), depth),
    visitPipeline: (node, depth) => addSteps(describePipeline(node, getLabel), depth),
    visitCommand(node, depth) {
      addSteps(describeCommand(node, context), depth);
      node.redirections.forEach((redirection) => addSteps(listRedirectionSteps(redirection, node, context), depth));
    },
  };
  walkScript(script, visitor, scriptDepth);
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

/** Returns the steps in source order. */
export function listSteps({ source, scripts, invocations }: ScriptAnalysis): ShellStep[] {
  const nameWords = new Set(invocations.map(({ nameWord }) => nameWord));
  const context = {
    source,
    getLabel: createCommandLabeler(invocations),
    nameWords,
    visitedSubstitutionOffsets: new Set<number>(),
  };
  const steps: ShellStep[] = [];
  scripts.forEach((script) => appendScriptSteps(steps, script, context));
  return (scripts.length > 1 ? removeRepeatedSteps(steps) : steps).sort(compareBySpanStart);
}
