import type { CommandContext } from '../../command';

const CHARACTERS_PER_STEP = 1024;
const ITEMS_PER_STEP = 20;

/** Consumes the steps for reading or building a text of `length` characters. */
export function consumeTextSteps(length: number, context: CommandContext): void {
  context.consumeSteps(length / CHARACTERS_PER_STEP);
}

/** Consumes the steps for `itemCount` small computations, such as formatting one number each. */
export function consumeItemSteps(itemCount: number, context: CommandContext): void {
  context.consumeSteps(itemCount / ITEMS_PER_STEP);
}

/** Consumes the steps for `entryCount` directory entries that are visited without a path lookup. */
export function consumeEntrySteps(entryCount: number, context: CommandContext): void {
  context.consumeSteps(entryCount);
}
