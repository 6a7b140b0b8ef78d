import type { LocatedInvocation } from '../../invocation/script-analysis';
import type { Span } from '../../syntax/span';

/** `shell-output` is the output of a shell that takes its commands from standard input. */
type TaintKind = 'download' | 'socket' | 'decoded' | 'secret' | 'shell-output';

/** The origin of data that is untrusted or confidential. */
interface TaintSource {
  kind: TaintKind;
  /** Prose for the host, the decoder, the secret or the shell. */
  description: string;
  span: Span;
  /** The file in which the script stored the data on its way to the sink. */
  savedPath?: string;
}

/** The sources of one value or stream, with at most one of each kind. */
export type Taint = readonly TaintSource[];

export const NO_TAINT: Taint = [];

/** Keyed by file name without its directory, because a `cd` may lie between a write and a read. */
export type FileTaints = Map<string, Taint>;

/** The data that reaches one invocation. */
export interface InvocationInputs {
  standardInput: Taint;
  /** The taint of the command name, if the name is nothing but an expansion. */
  name: Taint;
  /** `argumentValues[index]` is the taint of the expansions in `args[index]`. */
  argumentValues: Taint[];
  fileTaints: FileTaints;
}

export interface TaintSink {
  kind: 'execution' | 'network' | 'clipboard';
  /** Prose for the other end of a `network` sink. */
  recipient?: string;
  span: Span;
  /** Undefined for a redirection to a socket. */
  invocation?: LocatedInvocation;
}

export interface TaintFlow {
  source: TaintSource;
  sink: TaintSink;
}

function appendMissingKinds(taint: Taint, otherTaint: Taint): Taint {
  return taint.concat(otherTaint.filter(({ kind }) => !taint.some((source) => source.kind === kind)));
}

export function mergeTaintPair(first: Taint, second: Taint): Taint {
  if (second.length === 0 || first === second) {
    return first;
  }
  return first.length === 0 ? second : appendMissingKinds(first, second);
}

/** Keeps the earliest source of each kind. */
export function mergeTaints(taints: Taint[]): Taint {
  return taints.reduce(mergeTaintPair, NO_TAINT);
}
