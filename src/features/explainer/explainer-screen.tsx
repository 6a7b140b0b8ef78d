import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExplanationView } from '@/components/explanation/explanation-view';
import { Button } from '@/ui/controls/button';
import { TextButton } from '@/ui/controls/text-button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/layout/screen';
import { ScreenHeader } from '@/ui/layout/screen-header';
import { useHasTwoPanes } from '@/ui/layout/use-has-two-panes';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import { PasteForm } from './paste-form';
import { useBackButton } from './use-back-button';
import { useExplainer } from './use-explainer';

export function ExplainerScreen(): ReactElement {
  const styles = useStyles();
  const hasTwoPanes = useHasTwoPanes();
  const explainer = useExplainer();
  const { text, result, editText, clearText } = explainer;
  const explanationView = result && <ExplanationView key={result.source} result={result} />;
  const isFormVisible = hasTwoPanes || !result;
  const showForm = (): void => editText(text);
  useBackButton(!isFormVisible, showForm);

  return (
    <Screen hasTabBar>
      <View style={styles.panes}>
        <View style={styles.mainPane}>
          <ScreenHeader title="Read a Line">
            {!isFormVisible && <TextButton label="Edit" onPress={showForm} />}
            {text !== '' && <TextButton label="Clear" onPress={clearText} />}
          </ScreenHeader>
          {isFormVisible ? <PasteForm explainer={explainer} /> : explanationView}
          {!isFormVisible && result.kind === 'parse-failure' && (
            <ScreenFooter>
              <Button label="Fix the text" onPress={showForm} />
            </ScreenFooter>
          )}
        </View>
        {hasTwoPanes && (
          <View style={styles.detailPane}>
            {explanationView ?? (
              <ScreenScrollView>
                <EmptyState
                  symbol="prompt"
                  title="Know before you run it"
                  message="Paste a command and tap Explain. The explanation appears here."
                />
              </ScreenScrollView>
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  detailPane: { flex: 1.2, paddingTop: SPACING.xl, borderLeftWidth: 1, borderColor: colors.border },
}));
