import type { LocatedInvocation } from '../../invocation/script-analysis';
import type { Span } from '../../syntax/span';

/** `shell-output` is the output of a shell that takes its commands from standard input. */
type TaintKind = 'download' | 'socket' | 'decoded' | 'secret' | 'shell-output';

/** The origin of data that is untrusted or confidential. */
export interface TaintSource {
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

/** The data that reaches one invocation. */
export interface InvocationInputs {
  standardInput: Taint;
  /** The taint of the command name, if the name is nothing but an expansion. */
  name: Taint;
  /** `argumentValues[index]` is the taint of the expansions in `args[index]`. */
  argumentValues: Taint[];
  /** Returns the taint of what the script has written to `path`. */
  readSavedFile(path: string): Taint;
  /** Like `readSavedFile`, and adds a source at `span` if `path` conventionally holds a secret. */
  readFile(path: string, span: Span): Taint;
}

export interface TaintSink {
  kind: 'execution' | 'network' | 'clipboard';
  /** Prose for the interpreter or the recipient. */
  description: string;
  span: Span;
  /** Undefined for a redirection to a socket. */
  invocation?: LocatedInvocation;
}

export interface TaintFlow {
  source: TaintSource;
  sink: TaintSink;
}

export function mergeTaints(taints: Taint[]): Taint {
  return taints.reduce(
    (merged, taint) =>
      taint.length === 0
        ? merged
        : [...merged, ...taint.filter(({ kind }) => !merged.some((source) => source.kind === kind))],
    NO_TAINT,
  );
}
