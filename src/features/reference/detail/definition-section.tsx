import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, startTransition, useState } from 'react';

import { DefinitionRow } from '@/components/code/definition-row';
import { MacNote } from '@/components/code/mac-note';
import { Prose } from '@/components/code/prose';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import type { Definition } from '@/engine/schema/topic';
import { formatCodeList, formatCount } from '@/engine/text/prose';
import { ListCard } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';
import { TextButton } from '@/ui/text-button';

function DefinitionView({ definition, isOption }: { definition: Definition; isOption: boolean }): ReactElement {
  const { code, meaning, aliases = [], macNote } = definition;
  return (
    <DefinitionRow code={code} syntaxRole={isOption ? 'option' : 'plain'}>
      <Prose variant="secondary">{meaning}</Prose>
      {aliases.length > 0 && <Prose variant="caption" color="textMuted">{`Also ${formatCodeList(aliases)}`}</Prose>}
      {macNote !== undefined && <MacNote note={macNote} />}
    </DefinitionRow>
  );
}

export function DefinitionSection({ entry: { topic, details } }: { entry: ReferenceEntry }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { definitions, otherDefinitions } = details;
  const isCommand = topic.kind === 'command';
  const renderDefinition = (definition: Definition): ReactElement => (
    <DefinitionView key={definition.code} definition={definition} isOption={isCommand} />
  );
  return (
    <>
      <SectionLabel>{isCommand ? 'Flags' : 'How to read it'}</SectionLabel>
      <ListCard>
        {definitions.map(renderDefinition)}
        {otherDefinitions.length > 0 && (
          <TextButton
            label={isExpanded ? 'Show fewer flags' : `Show ${formatCount(otherDefinitions.length, 'more flag')}`}
            icon={isExpanded ? ChevronUp : ChevronDown}
            onPress={() => startTransition(() => setIsExpanded(!isExpanded))}
          />
        )}
        {isExpanded && otherDefinitions.map(renderDefinition)}
      </ListCard>
    </>
  );
}
