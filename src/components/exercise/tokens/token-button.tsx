import type { ComponentProps, ReactElement } from 'react';
import { Pressable } from 'react-native';

import { getSpellingValue } from './spelling-value';
import { TokenKey } from './token-key';

interface TokenButtonProps extends Omit<ComponentProps<typeof TokenKey>, 'isPressed'> {
  /** Tells a screen reader what pressing does. */
  hint: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function TokenButton({ hint, isDisabled = false, onPress, ...keyProps }: TokenButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={keyProps.text}
      accessibilityValue={getSpellingValue(keyProps.text)}
      accessibilityHint={hint}
      accessibilityState={{ selected: keyProps.state === 'selected' }}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {({ pressed }) => <TokenKey {...keyProps} isPressed={pressed} />}
    </Pressable>
  );
}
