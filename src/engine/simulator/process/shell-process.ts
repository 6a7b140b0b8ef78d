import type { ExpansionContext } from '../../expansion/expansion-context';
import type { Variable, VariableStore } from '../../expansion/variable-store';
import type { Filesystem } from '../../filesystem/filesystem';
import { STDERR, STDIN, STDOUT } from '../../syntax/descriptors';
import type { FunctionDefinition, Script, Word } from '../../syntax/nodes';
import { formatNotSimulatedNote, NOTES } from '../notes';
import { createTextInput, type InputStream } from '../streams';
import { addPipeFile } from '../system-tree';
import { CommandAbort, LineStop } from './control-flow';
import { INTERRUPTED_EXIT_CODE, NOT_FOUND_EXIT_CODE } from './exit-codes';
import { createClosedOutput, type DescriptorTable, type FallibleOutputStream, type OpenFile } from './open-files';
import { computeSpecialParameter } from './special-parameters';
import type { Terminal } from './terminal';

/** Shell source together with the name that error messages give it. */
export interface SourceCode {
  readonly text: string;
  readonly name: string;
}

/** The entry points through which builtins and expansions call back into the interpreter. */
export interface Interpreter {
  readonly builtinNames: readonly string[];
  runScript(script: Script, shell: ShellProcess): number;
  /** Runs a builtin or a program, but never a function. */
  runCommand(args: readonly string[], shell: ShellProcess): number;
  captureOutput(script: Script, shell: ShellProcess): string;
}

export interface ProcessResources {
  readonly terminal: Terminal;
  readonly interpreter: Interpreter;
  readonly filesystem: Filesystem;
  readonly descriptors: DescriptorTable;
}

export interface ShellFunction {
  readonly definition: FunctionDefinition;
  readonly source: SourceCode;
  readonly isExported: boolean;
}

interface HashedCommand {
  readonly path: string;
  readonly hitCount: number;
  /** The entry is valid only until PATH is assigned, which replaces this object. */
  readonly pathVariable: Variable | undefined;
}

const STEPS_PER_COPIED_VARIABLE = 0.03;
const STEPS_PER_SCANNED_CHARACTER = 0.002;

/** One shell, subshell or script. */
export class ShellProcess implements ExpansionContext, ProcessResources {
  readonly terminal: Terminal;
  readonly interpreter: Interpreter;
  readonly filesystem: Filesystem;
  readonly variables: VariableStore;
  descriptors: DescriptorTable;
  options = new Set(['braceexpand']);
  functions = new Map<string, ShellFunction>();
  aliases = new Map<string, string>();
  hashedCommands = new Map<string, HashedCommand>();
  positionalParameters: readonly string[] = [];
  /** What `pwd` prints. It differs from the filesystem's working directory after a rename. */
  logicalDirectory: string;
  directoryStack: readonly string[] = [];
  /** `standalone` runs one builtin as the program of the same name, such as `/usr/bin/echo`. */
  dialect: 'bash' | 'dash' | 'standalone' = 'bash';
  /** Also true in a subshell of the interactive shell. */
  isInteractive = false;
  scriptName = 'bash';
  source: SourceCode = { text: '', name: 'bash' };
  /** The offset in `source` of the command that is running. */
  sourceOffset = 0;
  /** The words of the simple command that is running, before expansion. */
  commandWords: readonly Word[] = [];
  lastExitCode = 0;
  /** The exit code of the last command substitution in the current command. */
  substitutionExitCode = 0;
  exitTrap: string | undefined;
  /** The functions that are running, outermost first. */
  functionNames: readonly string[] = [];
  isReturnAllowed = false;
  loopDepth = 0;
  /** True where `set -e` ignores failures, as in the condition of `if`. */
  isTestingExitCode = false;
  /** The number of enclosing command substitutions. Each repeats the first character of PS4 in a trace. */
  substitutionDepth = 0;
  /** The position of `getopts` inside a cluster such as `-ab`. */
  optionLetterIndex = 1;
  private readonly closedOutput: FallibleOutputStream;

  constructor({ terminal, interpreter, filesystem, descriptors }: ProcessResources, variables: VariableStore) {
    this.terminal = terminal;
    this.interpreter = interpreter;
    this.filesystem = filesystem.forkView();
    this.descriptors = descriptors;
    this.variables = variables;
    this.closedOutput = createClosedOutput(terminal);
    this.logicalDirectory = filesystem.getWorkingDirectory();
    this.consumeSteps(1 + variables.getVariableCount() * STEPS_PER_COPIED_VARIABLE);
  }

  get stdin(): InputStream {
    return this.descriptors.get(STDIN)?.input ?? createTextInput('', { kind: 'device', errno: 'EBADF' });
  }

  get stdout(): FallibleOutputStream {
    return this.descriptors.get(STDOUT)?.output ?? this.closedOutput;
  }

  get stderr(): FallibleOutputStream {
    return this.descriptors.get(STDERR)?.output ?? createClosedOutput(this.terminal);
  }

  forkSubshell(): ShellProcess {
    const subshell = new ShellProcess(this, this.variables.cloneStore());
    return Object.assign(subshell, this, {
      filesystem: subshell.filesystem,
      variables: subshell.variables,
      options: new Set(this.options),
      functions: new Map(this.functions),
      aliases: new Map(this.aliases),
      hashedCommands: new Map(this.hashedCommands),
      exitTrap: undefined,
      loopDepth: 0,
    });
  }

  /** Replaces the table, because subshells and saved states share it. */
  setDescriptor(descriptor: number, file: OpenFile): void {
    this.descriptors = new Map(this.descriptors).set(descriptor, file);
  }

  /** Runs `run` with the property `key` set to `value`, and restores it however `run` ends. */
  runWithProperty<Key extends keyof this, Result>(key: Key, value: this[Key], run: () => Result): Result {
    const previousValue = this[key];
    this[key] = value;
    try {
      return run();
    } finally {
      this[key] = previousValue;
    }
  }

  getLineNumber(offset = this.sourceOffset): number {
    this.consumeSteps(offset * STEPS_PER_SCANNED_CHARACTER);
    return this.source.text.slice(0, offset).split('\n').length;
  }

  /** Prints `message` after the shell's name and position, and returns `exitCode`. */
  reportError(message: string, exitCode = 1): number {
    this.stderr.write(`${this.getErrorPrefix()}${message}\n`);
    return exitCode;
  }

  reportNotSimulated(feature: string): number {
    this.terminal.line.showNote(formatNotSimulatedNote(feature));
    return NOT_FOUND_EXIT_CODE;
  }

  stopAsNotSimulated(feature: string): never {
    throw new LineStop(formatNotSimulatedNote(feature), NOT_FOUND_EXIT_CODE);
  }

  abortCommand(message: string, { isFatal } = { isFatal: false }): never {
    this.reportError(message);
    throw new CommandAbort(isFatal);
  }

  consumeSteps(stepCount: number): void {
    this.terminal.line.consumeSteps(stepCount);
  }

  checkExpansionSize(fieldCount: number, totalLength: number): void {
    const { maxFieldCount, maxExpansionLength } = this.terminal.limits;
    if (fieldCount > maxFieldCount || totalLength > maxExpansionLength) {
      throw new LineStop(NOTES.expansionLimit, INTERRUPTED_EXIT_CODE);
    }
  }

  getSpecialParameter(name: string): string | undefined {
    return computeSpecialParameter(name, this);
  }

  getHomeDirectory(userName: string): string | undefined {
    if (userName === '' || userName === this.terminal.volume.userName) {
      return this.terminal.homeDirectory;
    }
    return userName === 'root' ? '/root' : undefined;
  }

  captureOutput(script: Script): string {
    return this.interpreter.captureOutput(script, this);
  }

  createPipePath(text: string): string {
    return addPipeFile(this.terminal.volume, text);
  }

  private getErrorPrefix(): string {
    switch (this.dialect) {
      case 'standalone':
        return '';
      case 'dash':
        return `${this.source.name}: ${this.getLineNumber()}: `;
      case 'bash':
        return this.isInteractive ? 'bash: ' : `${this.source.name}: line ${this.getLineNumber()}: `;
    }
  }
}
