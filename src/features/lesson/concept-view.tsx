import { type ReactElement, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MacNote } from '@/components/code/mac-note';
import { Prose } from '@/components/code/prose';
import type { GradingContext } from '@/engine/grading/exercise-setup';
import type { Lesson } from '@/engine/schema/course';
import { OneShotButton } from '@/ui/controls/one-shot-button';
import { Text } from '@/ui/display/text';
import { ScreenFooter, ScreenScrollView } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';

import { ConceptTerminal } from './concept-terminal';
import { ExampleParts } from './example-parts';

interface ConceptViewProps {
  lesson: Lesson;
  gradingContext: GradingContext;
  onContinue(): void;
}

export function ConceptView({ lesson, gradingContext, onContinue }: ConceptViewProps): ReactElement {
  const { openingStory, title, concept, macNote } = lesson;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasUsedTerminalRef = useRef(false);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  function keepPromptVisible(): void {
    if (hasUsedTerminalRef.current) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function handleTerminalFocus(): void {
    hasUsedTerminalRef.current = true;
    keepPromptVisible();
  }

  return (
    <>
      <ScreenScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        onLayout={keepPromptVisible}
        onContentSizeChange={keepPromptVisible}
      >
        <Prose variant="story" color="textMuted">
          {openingStory}
        </Prose>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Prose>{concept.text}</Prose>
        <ExampleParts concept={concept} />
        <ConceptTerminal concept={concept} gradingContext={gradingContext} onFocus={handleTerminalFocus} />
        {macNote !== undefined && !isKeyboardVisible && <MacNote note={macNote} />}
      </ScreenScrollView>
      {/* On a small phone, the keyboard, the key bar and this footer would leave no room for the prompt. */}
      {!isKeyboardVisible && (
        <ScreenFooter>
          <OneShotButton label="Try it" onPress={onContinue} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
});
