import type { ReactElement } from 'react';

import { ExplanationView } from '@/components/explanation/explanation-view';
import { Button } from '@/ui/controls/button';
import { TextButton } from '@/ui/controls/text-button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/layout/screen';
import { ScreenHeader } from '@/ui/layout/screen-header';
import { SplitView } from '@/ui/layout/split-view';
import { useHasTwoPanes } from '@/ui/layout/use-has-two-panes';

import { PasteForm } from './paste-form';
import { useBackButton } from './use-back-button';
import { useExplainer } from './use-explainer';

function EmptyExplanation(): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        symbol="prompt"
        title="Know before you run it"
        message="Paste a command and tap Explain. The explanation appears here."
      />
    </ScreenScrollView>
  );
}

export function ExplainerScreen(): ReactElement {
  const hasTwoPanes = useHasTwoPanes();
  const explainer = useExplainer();
  const { text, result, editText, clearText } = explainer;
  const isFormVisible = hasTwoPanes || !result;
  const showForm = (): void => editText(text);
  useBackButton(!isFormVisible, showForm);

  return (
    <Screen hasTabBar>
      <SplitView
        isStacked={!isFormVisible}
        detail={result ? <ExplanationView key={result.source} result={result} /> : <EmptyExplanation />}
      >
        <ScreenHeader title="Read a Line">
          {!isFormVisible && <TextButton label="Edit" onPress={showForm} />}
          {text !== '' && <TextButton label="Clear" onPress={clearText} />}
        </ScreenHeader>
        {isFormVisible && <PasteForm explainer={explainer} />}
      </SplitView>
      {!isFormVisible && result.kind === 'parse-failure' && (
        <ScreenFooter>
          <Button label="Fix the text" onPress={showForm} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
