import { WORD_CHARACTERS } from '../../../expansion/character-classes';
import type { RegexNode } from './regex-node';

type Task =
  | RegexNode
  | { kind: 'group-end'; groupNumber: number; start: number }
  /** Fails if nothing was consumed since `start`, so that an empty body does not repeat forever. */
  | { kind: 'progress-check'; start: number };

interface TaskList {
  task: Task;
  next: TaskList | undefined;
}

/** One way in which the match may continue. It has succeeded when no tasks remain. */
interface Thread {
  offset: number;
  captures: ReadonlyMap<number, string>;
  tasks: TaskList | undefined;
}

interface Match {
  end: number;
  /** The text of each group that took part, keyed by group number. */
  captures: ReadonlyMap<number, string>;
}

const TASKS_PER_STEP = 20;
const WORD_CHARACTER_PATTERN = new RegExp(`[${WORD_CHARACTERS}]`, 'u');

function prependTasks(thread: Thread, tasks: readonly Task[]): Thread {
  return { ...thread, tasks: tasks.reduceRight<Thread['tasks']>((next, task) => ({ task, next }), thread.tasks) };
}

function expandRepetition(node: Extract<RegexNode, { kind: 'repetition' }>, thread: Thread): Thread[] {
  const remainder = { ...node, minCount: node.minCount - 1, maxCount: node.maxCount - 1 };
  if (node.minCount > 0) {
    return [prependTasks(thread, [node.body, remainder])];
  }
  const progressCheck: Task = { kind: 'progress-check', start: thread.offset };
  return node.maxCount > 0 ? [thread, prependTasks(thread, [node.body, progressCheck, remainder])] : [thread];
}

/** Matches what RE2 cannot. It can take exponential time, so it reports its work to `consumeSteps`. */
export class BacktrackingMatcher {
  private readonly root: RegexNode;
  private readonly shouldIgnoreCase: boolean;
  private readonly consumeSteps: (stepCount: number) => void;
  private readonly patternsBySource = new Map<string, RegExp>();
  private taskCount = 0;

  constructor(root: RegexNode, shouldIgnoreCase: boolean, consumeSteps: (stepCount: number) => void) {
    this.root = root;
    this.shouldIgnoreCase = shouldIgnoreCase;
    this.consumeSteps = consumeSteps;
  }

  /** Returns the longest match that begins at `start`, or undefined if there is none. */
  findLongestMatch(text: string, start: number): Match | undefined {
    const threads: Thread[] = [{ offset: start, captures: new Map(), tasks: { task: this.root, next: undefined } }];
    let match: Match | undefined;
    for (let thread = threads.pop(); thread && match?.end !== text.length; thread = threads.pop()) {
      if (thread.tasks) {
        threads.push(...this.runTask(thread.tasks.task, { ...thread, tasks: thread.tasks.next }, text));
      } else if (!match || thread.offset > match.end) {
        match = { end: thread.offset, captures: thread.captures };
      }
      this.taskCount += 1;
      if (this.taskCount % TASKS_PER_STEP === 0) {
        this.consumeSteps(1);
      }
    }
    return match;
  }

  private consumeLiteral(literal: string, thread: Thread, text: string): Thread[] {
    const end = thread.offset + literal.length;
    const actual = text.slice(thread.offset, end);
    const isMatch = this.shouldIgnoreCase ? actual.toLowerCase() === literal.toLowerCase() : actual === literal;
    return isMatch ? [{ ...thread, offset: end }] : [];
  }

  private consumeSet(source: string, thread: Thread, text: string): Thread[] {
    const pattern = this.patternsBySource.get(source) ?? new RegExp(source, this.shouldIgnoreCase ? 'isuy' : 'suy');
    this.patternsBySource.set(source, pattern);
    pattern.lastIndex = thread.offset;
    return pattern.test(text) ? [{ ...thread, offset: pattern.lastIndex }] : [];
  }

  /** Returns the threads that continue after `task`. */
  private runTask(task: Task, thread: Thread, text: string): Thread[] {
    const { offset, captures } = thread;
    const isWordAt = (index: number): boolean => WORD_CHARACTER_PATTERN.test(text.charAt(index));
    switch (task.kind) {
      case 'literal':
        return this.consumeLiteral(task.text, thread, text);
      case 'set':
        return this.consumeSet(task.source, thread, text);
      case 'line-start':
        return offset === 0 ? [thread] : [];
      case 'line-end':
        return offset === text.length ? [thread] : [];
      case 'word-edge':
        return task.isMatch(isWordAt(offset - 1), isWordAt(offset)) ? [thread] : [];
      case 'progress-check':
        return offset > task.start ? [thread] : [];
      case 'group':
        return [prependTasks(thread, [task.body, { kind: 'group-end', groupNumber: task.groupNumber, start: offset }])];
      case 'group-end':
        return [{ ...thread, captures: new Map(captures).set(task.groupNumber, text.slice(task.start, offset)) }];
      case 'back-reference': {
        const capture = captures.get(task.groupNumber);
        return capture === undefined ? [] : this.consumeLiteral(capture, thread, text);
      }
      case 'sequence':
        return [prependTasks(thread, task.children)];
      case 'alternation':
        return task.children.map((child) => prependTasks(thread, [child]));
      case 'repetition':
        return expandRepetition(task, thread);
    }
  }
}
