import { type ReactElement, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommandText } from '@/components/code/command-text';
import { Prose } from '@/components/code/prose';
import { shuffleItems } from '@/engine/grading/permutations';
import { getSpokenLabel } from '@/engine/grading/spoken-label';
import type { MatchExercise } from '@/engine/schema/exercise';
import { getPlainText } from '@/engine/text/plain-text';
import { Text } from '@/ui/display/text';
import { playSelectionHaptic } from '@/ui/feedback/haptics';
import { SPACING } from '@/ui/theme/metrics';

import type { ExerciseViewProps } from '../exercise-step';
import { ExerciseLayout } from '../layout/exercise-layout';
import { AnswerTerminal } from '../outcome/answer-terminal';
import { getSpellingValue } from '../tokens/spelling-value';
import type { KeyState } from '../tokens/token-key';
import { INITIAL_MATCH_STATE, isTileSelected, type MatchTileId, type Pairing, pressTile } from './match-state';
import { MatchTile, type MatchTileProps } from './match-tile';
import { useMatchLayout } from './use-match-layout';

interface MatchCodeProps {
  code: string;
  codeKind: MatchExercise['codeKind'];
  maxFontScale: number;
}

function MatchCode({ code, codeKind, maxFontScale }: MatchCodeProps): ReactElement {
  return codeKind === 'command' ? (
    <CommandText variant="codeStrong" source={code} maxFontSizeMultiplier={maxFontScale} />
  ) : (
    <Text variant="codeStrong" aria-label={getSpokenLabel(code)} maxFontSizeMultiplier={maxFontScale}>
      {code}
    </Text>
  );
}

export function MatchExerciseView({ exercise, step }: ExerciseViewProps<MatchExercise>): ReactElement {
  const { pairs, codeKind } = exercise;
  const codes = shuffleItems(pairs, step.id).map(({ code }) => code);
  const layout = useMatchLayout(codes);
  const [state, dispatchPress] = useReducer(pressTile, INITIAL_MATCH_STATE);
  const { pairings } = state;
  const isChecked = step.grade !== undefined;

  function isWrongPairing({ code, effect }: Pairing): boolean {
    return !pairs.some((pair) => pair.code === code && pair.effect === effect);
  }

  function getTileState(tile: MatchTileId, pairing: Pairing | undefined): KeyState {
    if (isChecked && pairing) {
      return isWrongPairing(pairing) ? 'wrong' : 'correct';
    }
    return !isChecked && isTileSelected(state, tile) ? 'selected' : 'idle';
  }

  function getTileProps(tile: MatchTileId): Omit<MatchTileProps, 'label' | 'children'> {
    const pairing = pairings.find((candidate) => candidate[tile.side] === tile.text);
    return {
      state: getTileState(tile, pairing),
      pairNumber: pairing && codes.indexOf(pairing.code) + 1,
      isDisabled: isChecked,
      onPress() {
        dispatchPress(tile);
        playSelectionHaptic();
      },
    };
  }

  // The feedback concerns the first wrong pairing.
  const correctedPair = pairs.find(({ code }) => code === pairings.find(isWrongPairing)?.code);
  const correction = correctedPair && (
    <View style={styles.correction}>
      <MatchCode code={correctedPair.code} codeKind={codeKind} maxFontScale={layout.maxCodeFontScale} />
      <Prose variant="secondary">{correctedPair.effect}</Prose>
    </View>
  );

  return (
    <ExerciseLayout
      step={step}
      instruction="Match the pairs"
      onCheck={pairings.length === pairs.length ? () => step.checkAnswer({ kind: 'match', pairings }) : undefined}
      correction={correction}
    >
      {step.setup.setupRuns.length > 0 && <AnswerTerminal step={step} />}
      <View style={styles.board}>
        <View style={layout.groups}>
          <View style={layout.codeGroup}>
            {codes.map((code) => (
              <MatchTile
                key={code}
                label={code}
                accessibilityValue={getSpellingValue(code)}
                style={layout.codeTile}
                {...getTileProps({ side: 'code', text: code })}
              >
                <MatchCode code={code} codeKind={codeKind} maxFontScale={layout.maxCodeFontScale} />
              </MatchTile>
            ))}
          </View>
          <View style={layout.effectGroup}>
            {step.choices.map((effect) => (
              <MatchTile
                key={effect}
                label={getPlainText(effect)}
                style={layout.effectTile}
                {...getTileProps({ side: 'effect', text: effect })}
              >
                <Prose variant="secondary" isCentered>
                  {effect}
                </Prose>
              </MatchTile>
            ))}
          </View>
        </View>
        {!isChecked && (
          <Text variant="secondary" color="textMuted" isCentered>
            Tap each, then its match. One is spare.
          </Text>
        )}
      </View>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingTop: SPACING.xs },
  correction: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
});
