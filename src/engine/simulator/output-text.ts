import type { LineResult, OutputChunk } from './shell-types';

/** Returns the text of `stream`, or by default stdout and stderr as the terminal interleaves them. */
export function getOutputText({ chunks }: Pick<LineResult, 'chunks'>, stream?: OutputChunk['stream']): string {
  return chunks
    .filter((chunk) => (stream ? chunk.stream === stream : chunk.stream !== 'note'))
    .map(({ text }) => text)
    .join('');
}
