import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { manual } from '@/content/manual';
import { explainSource } from '@/engine/explainer/explain-source';
import type { Explanation, LengthRefusal, ParseFailure } from '@/engine/explainer/explanation';
import { checkLength } from '@/engine/explainer/limits';
import { useServices } from '@/services/services-context';

import { useAppSwitcherCover } from './use-app-switcher-cover';

export type InputProblem = LengthRefusal | { kind: 'empty-clipboard' };

interface ExplainerState {
  text: string;
  result?: Explanation | ParseFailure;
  problem?: InputProblem;
}

export interface Explainer extends ExplainerState {
  /** Replaces the text and discards its explanation. */
  editText(text: string): void;
  pasteText(): Promise<void>;
  explainText(text: string): void;
  clearText(): void;
}

const EMPTY_STATE: ExplainerState = { text: '' };

/** Pasted text exists only in this hook's state. It must never reach an atom, a route, a service or a log. */
export function useExplainer(): Explainer {
  const { clipboard } = useServices();
  const [state, setState] = useState(EMPTY_STATE);
  const isFocusedRef = useRef(false);

  useAppSwitcherCover(state.text !== '');
  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        setState(EMPTY_STATE);
      };
    }, []),
  );

  async function pasteText(): Promise<void> {
    const text = await clipboard.readText().catch(() => '');
    const problem: InputProblem | undefined = text.trim() === '' ? { kind: 'empty-clipboard' } : checkLength(text);
    if (isFocusedRef.current) {
      setState((previous) => (problem ? { ...previous, problem } : { text }));
    }
  }

  function explainText(text: string): void {
    Keyboard.dismiss();
    const result = explainSource(text, manual);
    setState(result.kind === 'too-long' ? { text, problem: result } : { text, result });
  }

  return {
    ...state,
    editText: (text) => setState({ text, problem: checkLength(text) }),
    pasteText,
    explainText,
    clearText: () => setState(EMPTY_STATE),
  };
}
