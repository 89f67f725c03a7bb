import { spawnSync } from 'node:child_process';
import path from 'node:path';

import type { ESLint } from 'eslint';

const PROJECT_ROOT = path.join(__dirname, '..', '..');
const ESLINT_PATH = path.join(
  path.dirname(require.resolve('eslint/package.json')),
  'bin/eslint.js',
);
const HERMES_RULE_PATTERN = /^(no-restricted-\w+|import\/no-nodejs-modules)$/;

const UNSUPPORTED_STATEMENTS = [
  "import 'node:fs'",
  "new Intl.RelativeTimeFormat('en')",
  "new Intl.DisplayNames('en', { type: 'language' })",
  "new Intl.ListFormat('en')",
  "new Intl.Segmenter('en')",
  "new Intl.Locale('en')",
  'dateFormat.formatRange(start, end)',
  "new Intl.NumberFormat('en', { notation: 'compact' })",
  "count.toLocaleString('en', { style: 'unit', unit: 'meter' })",
  "new Intl.NumberFormat('en', { signDisplay: 'always' })",
  "new Intl.NumberFormat('en').formatToParts(1)",
  'signal?.throwIfAborted()',
  'reject(signal.reason)',
  'reject(controller.signal.reason)',
  'AbortSignal.abort()',
  'rows.toSorted()',
  "Buffer.from('a')",
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  'process.cwd()',
  "document.createElement('a')",
  "localStorage.getItem('a')",
  'report(navigator.language)',
  'new DOMParser()',
];

const SUPPORTED_STATEMENTS = [
  "new Intl.PluralRules('en')",
  "new Intl.Collator('en')",
  "new Intl.NumberFormat('en', { maximumFractionDigits: 1 })",
  "new Intl.DateTimeFormat('en').formatToParts(date)",
  'AbortSignal.any([signal, AbortSignal.timeout(1)])',
  "new TextEncoder().encode('a')",
  "new URLSearchParams({ limit: '0' })",
  'report(settledResult.reason)',
  'report(process.env.EXPO_PUBLIC_CONTACT_URL)',
];

/** Lints one statement per line in a child process: Jest cannot import ESLint's configuration. */
function findRejectedStatements(filePath: string): (string | undefined)[] {
  const statements = [...UNSUPPORTED_STATEMENTS, ...SUPPORTED_STATEMENTS];
  const { stdout } = spawnSync(
    process.execPath,
    [ESLINT_PATH, '--format', 'json', '--stdin', '--stdin-filename', filePath],
    { cwd: PROJECT_ROOT, input: statements.join(';\n'), encoding: 'utf8' },
  );
  const results: ESLint.LintResult[] = JSON.parse(stdout);
  return results
    .flatMap((result) => result.messages)
    .filter((message) => HERMES_RULE_PATTERN.test(message.ruleId ?? ''))
    .map((message) => statements[message.line - 1]);
}

describe('in src/', () => {
  let rejectedStatements: (string | undefined)[];

  beforeAll(() => {
    rejectedStatements = findRejectedStatements('src/lib/example.ts');
  });

  test.each(UNSUPPORTED_STATEMENTS)('ESLint rejects %s', (statement) => {
    expect(rejectedStatements).toContain(statement);
  });

  test.each(SUPPORTED_STATEMENTS)('ESLint accepts %s', (statement) => {
    expect(rejectedStatements).not.toContain(statement);
  });
});

test('the Hermes rules do not apply to scripts/', () => {
  expect(findRejectedStatements('scripts/example.ts')).toEqual([]);
});
