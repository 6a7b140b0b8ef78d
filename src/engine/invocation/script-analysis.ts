import type { Manual } from '../schema/manual-entry';
import type { Command, Script, SimpleCommand, Word } from '../syntax/nodes';
import type { Span } from '../syntax/span';
import type { AssignedValues } from './assigned-values';
import type { Invocation } from './invocation';
import type { TypedValue } from './typed-values';

/**
 * What a command name refers to: a manual entry, nothing known, a file such as `./rm`, a function that the script
 * defines, or a name that is computed at run time (`$EDITOR`). A `case-variant` such as `RM` has the entry of its
 * lower-case name, which macOS runs because its default filesystem ignores case. Other names have the entry of
 * the program that they probably run, as `bin/rails` does. Only a `manual` entry is certain.
 */
export type NameResolution = 'manual' | 'case-variant' | 'unknown' | 'local-file' | 'function' | 'dynamic';

/** An invocation in source text that is not run. Expansions stay in `args` as written: `"$HOME"/a` is `$HOME/a`. */
export interface LocatedInvocation extends Invocation {
  resolution: NameResolution;
  nameWord: Word;
  /** `argumentWords[index]` is the source of `args[index]`. The words of a brace expansion share one span. */
  argumentWords: Word[];
  typedValues: TypedValue[];
  /** From `nameWord` to the last argument. */
  span: Span;
  /** Holds the assignments and redirections. A wrapper and the command that it wraps share one node. */
  node: SimpleCommand;
  /** The invocation that runs this one: `sudo` in `sudo rm x`, and `sh` in `sh -c 'rm x'`. */
  wrapper: LocatedInvocation | undefined;
  /** The number of enclosing substitutions and shell-code arguments. */
  depth: number;
}

/** Shell code that was parsed on its own: the whole source, or an argument such as that of `sh -c`. */
export interface AnalyzedScript {
  script: Script;
  /** The invocation whose argument holds the code; undefined for the whole source. */
  wrapper: LocatedInvocation | undefined;
  depth: number;
}

/** Maps each pipeline stage to the stage before it. */
export type PipeSources = Map<Command, Command | undefined>;

export interface AnalysisOptions {
  /** True if `<name>` in nested shell code is two redirections, as it is to bash, instead of a placeholder. */
  isVerbatim: boolean;
}

export interface ScriptAnalysis extends AnalysisOptions {
  source: string;
  /** The manual that classified the invocations. */
  manual: Manual;
  /** The whole source comes first. Substitutions are inside these trees; `walkScript` visits them. */
  scripts: [AnalyzedScript, ...AnalyzedScript[]];
  /** Every statement list in `scripts`, including the bodies of compound commands. */
  statementLists: Script[];
  /** Every command node in `scripts`. */
  commands: Command[];
  pipeSources: PipeSources;
  assignedValues: AssignedValues;
  /** Every command at every depth, wrapped commands included, in source order. */
  invocations: LocatedInvocation[];
  /** Invocations with a shell-code argument that has a syntax error or exceeds the nesting limit. */
  unparsedCodeWrappers: LocatedInvocation[];
}
