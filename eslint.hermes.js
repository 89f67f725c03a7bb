/**
 * Rejects APIs that Node or a browser has and a phone lacks. Jest and the preview run on V8, and
 * TypeScript declares these APIs, so no other check detects their use.
 */
const globals = require('globals');

/** The web globals that Hermes, React Native or Expo installs. */
const AVAILABLE_GLOBALS = `
  AbortController AbortSignal Blob CustomEvent DOMException Event EventTarget File FileReader
  FormData Headers Request Response TextDecoder TextEncoder URL URLSearchParams WebSocket
  XMLHttpRequest atob btoa cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch performance process queueMicrotask requestAnimationFrame
  requestIdleCallback require setImmediate setInterval setTimeout structuredClone
`
  .trim()
  .split(/\s+/);

const unavailableGlobals = Object.keys({ ...globals.browser, ...globals.node })
  .filter((name) => !AVAILABLE_GLOBALS.includes(name))
  .map((name) => ({ name, message: 'React Native does not provide this Node or DOM global.' }));

const RESTRICTED_PROPERTIES = [
  {
    object: 'Intl',
    // intl-pluralrules provides PluralRules.
    allowProperties: [
      'Collator',
      'DateTimeFormat',
      'NumberFormat',
      'PluralRules',
      'getCanonicalLocales',
    ],
    message: 'Hermes does not implement this part of Intl.',
  },
  { object: 'process', allowProperties: ['env'], message: 'React Native is not Node.' },
  { object: 'AbortSignal', property: 'abort', message: 'Abort an AbortController instead.' },
  { property: 'throwIfAborted', message: 'React Native lacks it; test signal.aborted.' },
  { property: 'toSorted', message: 'Hermes lacks it; use [...array].sort().' },
  { property: 'formatRange', message: 'Hermes lacks it; format both ends.' },
  { property: 'formatRangeToParts', message: 'Hermes lacks it; format both ends.' },
];

const RESTRICTED_SYNTAX = [
  {
    selector: 'Property[key.name="notation"][value.value=/^(compact|engineering)$/]',
    message: 'Hermes on iOS lacks compact and engineering notation.',
  },
  {
    selector: 'Property[key.name="signDisplay"]',
    message: 'Hermes on iOS lacks signDisplay.',
  },
  {
    selector: 'Property[key.name="style"][value.value="unit"]',
    message: 'The unit style is unreliable in Hermes; put the unit in a translated string.',
  },
  {
    selector:
      'MemberExpression[property.name="formatToParts"][object.callee.property.name="NumberFormat"]',
    message: 'Hermes on iOS lacks NumberFormat.prototype.formatToParts.',
  },
  {
    selector:
      'MemberExpression[property.name="reason"]:matches([object.name=/signal$/i], [object.property.name="signal"])',
    message: "React Native's AbortController does not set signal.reason.",
  },
];

module.exports = {
  files: ['index.ts', 'src/**/*.{ts,tsx}'],
  rules: {
    'import/no-nodejs-modules': 'error',
    'no-restricted-globals': ['error', { globals: unavailableGlobals, checkGlobalObject: true }],
    'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
    'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
  },
};
