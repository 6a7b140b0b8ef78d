import { type RefObject, useCallback, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Span } from '@/engine/syntax/span';
import { findInsertedSpan } from '@/engine/text/inserted-span';
import { normalizeLineEndings } from '@/engine/text/line-endings';
import { revertSmartPunctuation } from '@/engine/text/smart-punctuation';

import { useStableCallback } from './use-stable-callback';

interface FieldState {
  text: string;
  selection: Span;
  /** True only after the app moved the cursor. A selection that is always controlled fights fast typing. */
  isSelectionControlled: boolean;
}

interface CommandFieldOptions {
  initialText?: string;
  /** Called after typing, `insertText` and `replaceSpan`. */
  onChangeText?(text: string): void;
}

interface CommandFieldInputProps extends Pick<TextInputProps, 'value' | 'selection' | 'onSelectionChange'> {
  ref: RefObject<TextInput | null>;
  onChangeText(text: string): void;
}

export interface CommandField {
  text: string;
  cursorOffset: number;
  /** Spread these on a `CommandInput`. */
  inputProps: CommandFieldInputProps;
  /** Replaces all text, and moves the cursor to the end. */
  setText(text: string): void;
  /** Replaces the selection, and focuses the input. */
  insertText(text: string): void;
  /** Moves the cursor behind `replacement`, and focuses the input. */
  replaceSpan(span: Span, replacement: string): void;
  focusInput(): void;
}

function createState(text: string, cursorOffset: number, isSelectionControlled: boolean): FieldState {
  return { text, selection: { start: cursorOffset, end: cursorOffset }, isSelectionControlled };
}

function normalizeInput(text: string): string {
  return normalizeLineEndings(revertSmartPunctuation(text));
}

/** The text and cursor of a field in which commands are typed. */
export function useCommandField({ initialText = '', onChangeText }: CommandFieldOptions = {}): CommandField {
  const inputRef = useRef<TextInput>(null);
  const [state, setState] = useState(() => createState(initialText, initialText.length, false));
  const { text, selection, isSelectionControlled } = state;

  const focusInput = useCallback(() => inputRef.current?.focus(), []);
  const setText = useCallback((nextText: string) => setState(createState(nextText, nextText.length, true)), []);

  function replaceSpan({ start, end }: Span, replacement: string): void {
    const nextText = text.slice(0, start) + replacement + text.slice(end);
    setState(createState(nextText, start + replacement.length, true));
    onChangeText?.(nextText);
    focusInput();
  }

  // A stable identity keeps the symbol row from rendering on every keystroke.
  const insertText = useStableCallback((insertedText: string) => replaceSpan(selection, insertedText));

  function handleTextChange(typedText: string): void {
    const nextText = normalizeInput(typedText);
    const textBeforeCursor = typedText.slice(0, findInsertedSpan(text, typedText).end);
    setState(createState(nextText, normalizeInput(textBeforeCursor).length, nextText !== typedText));
    onChangeText?.(nextText);
  }

  return {
    text,
    cursorOffset: selection.end,
    inputProps: {
      ref: inputRef,
      value: text,
      selection: isSelectionControlled ? selection : undefined,
      onChangeText: handleTextChange,
      onSelectionChange: ({ nativeEvent }) =>
        setState((previous) => ({ ...previous, selection: nativeEvent.selection, isSelectionControlled: false })),
    },
    setText,
    insertText,
    replaceSpan,
    focusInput,
  };
}
