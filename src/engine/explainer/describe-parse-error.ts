import { MAX_NESTING_DEPTH } from '../syntax/nesting-limit';
import type { ParseError } from '../syntax/parse-error';
import { formatCode } from '../text/prose';
import type { ParseFailure } from './explanation';

type ErrorText = Pick<ParseFailure, 'title' | 'description'>;

const QUOTE_CHARACTERS = new Set(['"', "'", '`']);
const INCOMPLETE_COPY_ADVICE = 'Check that you copied the whole command.';

function describeUnclosed(opening: string, expected: string, position: number): ErrorText {
  const isKeyword = /^[a-z]/.test(opening);
  const missingToken = isKeyword ? formatCode(expected) : `closing ${formatCode(expected)}`;
  const description = `The ${formatCode(opening)} at position ${position} has no ${missingToken}. ${INCOMPLETE_COPY_ADVICE}`;
  if (isKeyword) {
    return { title: 'Unfinished block', description };
  }
  return { title: QUOTE_CHARACTERS.has(opening) ? 'Unclosed quote' : 'Unclosed bracket', description };
}

function describeUnexpectedToken(token: string, position: number, source: string): ErrorText {
  if (source[position] === '(') {
    return {
      title: 'Unexpected bracket',
      description: `The shell does not accept the \`(\` at position ${position}. Brackets in a name need quotes, or this may be code for another language.`,
    };
  }
  if (token === 'newline') {
    return {
      title: 'The line ends too early',
      description: `The shell expects more at position ${position}, such as a file name. ${INCOMPLETE_COPY_ADVICE}`,
    };
  }
  return {
    title: 'Something is out of place',
    description: `The shell does not accept the ${formatCode(token)} at position ${position}. Something before it is missing, or it does not belong here.`,
  };
}

export function describeParseError(error: ParseError, source: string): ErrorText {
  switch (error.kind) {
    case 'unclosed':
      return describeUnclosed(error.opening, error.expected, error.position);
    case 'trailing-operator':
      return {
        title: 'The line ends too early',
        description: `The ${formatCode(error.operator)} at position ${error.position} needs something after it. ${INCOMPLETE_COPY_ADVICE}`,
      };
    case 'unexpected-token':
      return describeUnexpectedToken(error.token, error.position, source);
    case 'nesting-limit':
      return {
        title: 'Nested too deeply',
        description: `At position ${error.position} the text is nested more than ${MAX_NESTING_DEPTH} levels deep, so the app cannot check it. Ordinary commands never are.`,
      };
  }
}
