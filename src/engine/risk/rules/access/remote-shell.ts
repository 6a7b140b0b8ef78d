import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { readsShellCodeFromInput } from '../../../invocation/standard-input';
import { mergeSpans } from '../../../syntax/span';
import { getUnquotedText } from '../../../syntax/word-value';
import type { RiskContext } from '../../context/risk-context';
import { describeSocketHost, isSocketPath } from '../../paths/network-address';
import type { Risk } from '../../risk';
import type { TaintFlow } from '../../taint/taint';
import { createRemoteShellRisk } from '../shared-risks';

function checkSocketRedirections({ node }: LocatedInvocation): Risk[] {
  return node.redirections.flatMap(({ target, span }) => {
    const path = getUnquotedText(target);
    return isSocketPath(path) ? [createRemoteShellRisk(span, describeSocketHost(path))] : [];
  });
}

function checkFlow({ source, sink }: TaintFlow): Risk[] {
  const span = mergeSpans(source.span, sink.span);
  if (source.kind === 'socket' && sink.kind === 'execution') {
    return [createRemoteShellRisk(span, source.description)];
  }
  return source.kind === 'shell-output' && sink.kind === 'network' ? [createRemoteShellRisk(span, sink.recipient)] : [];
}

function isPossibleInterpreter(invocation: LocatedInvocation): boolean {
  return (
    invocation.resolution === 'dynamic' || invocation.commandName === 'eval' || readsShellCodeFromInput(invocation)
  );
}

/** Reports one risk at most, because the two directions of a connection are separate flows. */
export function checkRemoteShell({ invocations, taintFlows }: RiskContext): Risk[] {
  const redirectedInvocations = invocations.filter(({ node }) => node.redirections.length > 0);
  const shells = redirectedInvocations.filter(readsShellCodeFromInput);
  // `exec 5<>/dev/tcp/…` opens the socket for the commands after it.
  const execInvocations = redirectedInvocations.filter(({ commandName }) => commandName === 'exec');
  const hasInterpreter = execInvocations.length > 0 && invocations.some(isPossibleInterpreter);
  const redirectionRisks = (hasInterpreter ? [...shells, ...execInvocations] : shells).flatMap(checkSocketRedirections);
  return [...redirectionRisks, ...taintFlows.flatMap(checkFlow)].slice(0, 1);
}
