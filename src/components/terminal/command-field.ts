import { useSyncExternalStore } from 'react';
import type { TextInput } from 'react-native';

import type { Span } from '@/engine/syntax/span';
import { findInsertedSpan } from '@/engine/text/inserted-span';
import { normalizeLineEndings } from '@/engine/text/line-endings';
import { revertSmartPunctuation } from '@/engine/text/smart-punctuation';
import { Emitter } from '@/services/emitter';

export interface FieldState {
  text: string;
  selection: Span;
  /** True only after the app moved the cursor. An always controlled selection would lag behind fast typing. */
  isSelectionControlled: boolean;
}

function createState(text: string, cursorOffset: number, isSelectionControlled: boolean): FieldState {
  return { text, selection: { start: cursorOffset, end: cursorOffset }, isSelectionControlled };
}

function normalizeInput(text: string): string {
  return normalizeLineEndings(revertSmartPunctuation(text));
}

/**
 * The text and cursor of a `PromptInput`. They are not React state, so that a keystroke renders only the components
 * that call `useFieldState` instead of the whole screen.
 */
export class CommandField {
  private state = createState('', 0, false);
  private input: TextInput | null = null;
  /** The cursor offset in the latest typed text, if normalizing that text has moved the cursor. */
  private staleCursorOffset: number | undefined;
  private readonly changes = new Emitter();

  readonly subscribe = this.changes.subscribe;

  readonly getState = (): FieldState => this.state;

  /** The `ref` callback of the text input. */
  readonly attachInput = (input: TextInput | null): void => {
    this.input = input;
  };

  readonly focusInput = (): void => this.input?.focus();

  /** Replaces the selection, and focuses the input. */
  readonly insertText = (text: string): void => this.replaceSpan(this.state.selection, text);

  /** Replaces all text, and moves the cursor to the end. */
  setText(text: string): void {
    this.setState(createState(text, text.length, true));
  }

  /** Moves the cursor behind `replacement`, and focuses the input. */
  replaceSpan({ start, end }: Span, replacement: string): void {
    const { text } = this.state;
    this.setState(createState(text.slice(0, start) + replacement + text.slice(end), start + replacement.length, true));
    this.focusInput();
  }

  handleTextChange(typedText: string): void {
    const text = normalizeInput(typedText);
    const typedCursorOffset = findInsertedSpan(this.state.text, typedText).end;
    const cursorOffset = normalizeInput(typedText.slice(0, typedCursorOffset)).length;
    this.staleCursorOffset = cursorOffset === typedCursorOffset ? undefined : typedCursorOffset;
    this.setState(createState(text, cursorOffset, text !== typedText));
  }

  handleSelectionChange({ start, end }: Span): void {
    // iOS reports the cursor of the typed text after the change event, and never reports a cursor that the app set.
    const isStale = start === end && end === this.staleCursorOffset;
    this.staleCursorOffset = undefined;
    if (isStale) {
      return;
    }
    const { text, selection, isSelectionControlled } = this.state;
    if (isSelectionControlled || start !== selection.start || end !== selection.end) {
      this.setState({ text, selection: { start, end }, isSelectionControlled: false });
    }
  }

  private setState(state: FieldState): void {
    this.state = state;
    this.changes.emit();
  }
}

export function useFieldState(field: CommandField): FieldState {
  return useSyncExternalStore(field.subscribe, field.getState);
}

/** Unlike `useFieldState`, causes a render only when the result changes. */
export function useIsFieldBlank(field: CommandField): boolean {
  return useSyncExternalStore(field.subscribe, () => field.getState().text.trim() === '');
}
