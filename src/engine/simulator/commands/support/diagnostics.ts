import { describeErrno, type Errno } from '../../../filesystem/errno';
import type { OutputStream } from '../../streams';

/** Prints messages in the format of error(3). Each method that reports an error sets and returns `exitCode`. */
export class Diagnostics {
  exitCode = 0;
  private hasFatalError = false;
  private readonly commandName: string;
  private readonly stderr: OutputStream;
  private readonly failureExitCode: number;

  constructor(commandName: string, stderr: OutputStream, failureExitCode = 1) {
    this.commandName = commandName;
    this.stderr = stderr;
    this.failureExitCode = failureExitCode;
  }

  hasFailed(): boolean {
    return this.exitCode !== 0;
  }

  reportWarning(message: string): void {
    this.stderr.write(`${this.commandName}: ${message}\n`);
  }

  reportError(message: string, exitCode = this.failureExitCode): number {
    this.reportWarning(message);
    return this.recordFailure(exitCode);
  }

  reportErrno(message: string, errno: Errno, exitCode?: number): number {
    return this.reportError(`${message}: ${describeErrno(errno)}`, exitCode);
  }

  /** For an error at which the real command exits. Only the first one is reported, so callers may validate further. */
  reportFatalError(message: string, exitCode?: number): number {
    if (!this.hasFatalError) {
      this.hasFatalError = true;
      this.reportError(message, exitCode);
    }
    return this.exitCode;
  }

  reportUsageError(message: string, exitCode?: number): number {
    return this.reportFatalError(`${message}\nTry '${this.commandName} --help' for more information.`, exitCode);
  }

  /** Fails without a message. The highest exit code is kept. */
  recordFailure(exitCode = this.failureExitCode): number {
    this.exitCode = Math.max(this.exitCode, exitCode);
    return this.exitCode;
  }
}
