import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { CommandText } from '@/components/code/command-text';
import { useSyntaxStyles } from '@/components/code/syntax-styles';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { TerminalCard } from '@/ui/display/card';
import { Text } from '@/ui/display/text';

/** Matches `[flags]` and `[-n count]`. The group keeps each match in the result of `split`. */
const OPTION_PART_PATTERN = /(\[(?:flags|-[^\]]+)\])/;

/** The shell's highlighter would read the square brackets of a usage line as wildcards. */
function UsageText({ commandName, synopsis }: { commandName: string; synopsis: string }): ReactElement {
  const syntaxStyles = useSyntaxStyles();
  const parts = synopsis.slice(commandName.length).split(OPTION_PART_PATTERN);
  return (
    <Text variant="codeLarge" aria-label={getSpokenCode(synopsis)}>
      <NativeText style={syntaxStyles.command}>{commandName}</NativeText>
      {parts.map((part, index) => (
        <NativeText key={index} style={OPTION_PART_PATTERN.test(part) && syntaxStyles.option}>
          {part}
        </NativeText>
      ))}
    </Text>
  );
}

export function SynopsisCard({ entry: { topic, details } }: { entry: ReferenceEntry }): ReactElement {
  return (
    <TerminalCard>
      {topic.kind === 'command' ? (
        <UsageText commandName={topic.name} synopsis={details.synopsis} />
      ) : (
        <CommandText variant="codeLarge" source={details.synopsis} />
      )}
    </TerminalCard>
  );
}
