import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, startTransition, useState } from 'react';

import { DefinitionRow } from '@/components/code/definition-row';
import { MacNote } from '@/components/code/mac-note';
import { Prose } from '@/components/code/prose';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import type { Definition } from '@/engine/schema/topic';
import type { SyntaxRole } from '@/engine/syntax/highlight';
import { formatCodeList, formatCount } from '@/engine/text/prose';
import { TextButton } from '@/ui/controls/text-button';
import { ListCard } from '@/ui/display/card';
import { SectionLabel } from '@/ui/display/section-label';

function DefinitionMeaning({ meaning, aliases = [], macNote }: Definition): ReactElement {
  return (
    <>
      <Prose variant="secondary">{meaning}</Prose>
      {aliases.length > 0 && <Prose variant="caption" color="textMuted">{`Also ${formatCodeList(aliases)}`}</Prose>}
      {macNote !== undefined && <MacNote note={macNote} />}
    </>
  );
}

/** Returns an array, because `ListCard` divides its direct children. */
function renderRows(definitions: readonly Definition[], syntaxRole: SyntaxRole): ReactElement[] {
  const longestCodeLength = Math.max(...definitions.map(({ code }) => code.length));
  return definitions.map((definition) => (
    <DefinitionRow
      key={definition.code}
      code={definition.code}
      syntaxRole={syntaxRole}
      longestCodeLength={longestCodeLength}
    >
      <DefinitionMeaning {...definition} />
    </DefinitionRow>
  ));
}

export function DefinitionSection({ entry: { topic, details } }: { entry: ReferenceEntry }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { definitions, otherDefinitions } = details;
  const isCommand = topic.kind === 'command';
  return (
    <>
      <SectionLabel>{isCommand ? 'Flags' : 'How to read it'}</SectionLabel>
      <ListCard>
        {renderRows(definitions, isCommand ? 'option' : 'plain')}
        {otherDefinitions.length > 0 && (
          <TextButton
            label={isExpanded ? 'Show fewer flags' : `Show ${formatCount(otherDefinitions.length, 'more flag')}`}
            icon={isExpanded ? ChevronUp : ChevronDown}
            onPress={() => startTransition(() => setIsExpanded(!isExpanded))}
          />
        )}
        {isExpanded && renderRows(otherDefinitions, 'option')}
      </ListCard>
    </>
  );
}
