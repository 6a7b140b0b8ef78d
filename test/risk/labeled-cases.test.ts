import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { manual } from '@/content/manual';
import { explainSource } from '@/engine/explainer/explain-source';

import { parseJsonLines } from '../../scripts/batch/json-lines';

const cases = ['core-cases.jsonl', 'variant-cases.jsonl'].flatMap((fileName) =>
  parseJsonLines(readFileSync(join(__dirname, fileName), 'utf8')),
);

function listCases(severity) {
  return cases.filter(({ expected }) => expected === severity);
}

it.each(listCases('danger'))('reports a danger for $category: $text', ({ text }) => {
  const { risks } = explainSource(text, manual);

  expect(risks.map(({ severity }) => severity)).toContain('danger');
});

it.each(listCases('caution'))('reports at least a caution for $category: $text', ({ text }) => {
  const { risks } = explainSource(text, manual);

  expect(risks).not.toEqual([]);
});

it.each(listCases('none'))('reports no risk for $category: $text', ({ text }) => {
  const result = explainSource(text, manual);

  expect(result).toMatchObject({ kind: 'explanation', risks: [] });
});
