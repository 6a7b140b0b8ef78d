import type { CommandContext } from '../../command';

const CHARACTERS_PER_STEP = 1024;
const ITEMS_PER_STEP = 20;

/** Charges the line's step budget for reading or building a text of `length` characters. */
export function chargeForText(length: number, context: CommandContext): void {
  context.consumeSteps(length / CHARACTERS_PER_STEP);
}

/** Charges the line's step budget for `itemCount` small computations, such as formatting one number each. */
export function chargeForItems(itemCount: number, context: CommandContext): void {
  context.consumeSteps(itemCount / ITEMS_PER_STEP);
}

/** Charges the line's step budget for `entryCount` directory entries that are visited without a path lookup. */
export function chargeForEntries(entryCount: number, context: CommandContext): void {
  context.consumeSteps(entryCount);
}
