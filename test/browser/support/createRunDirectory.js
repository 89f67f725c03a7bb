const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Gives the browser test files, which run in separate processes, one directory to share. */
module.exports = () => {
  process.env.BROWSER_TEST_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'nearwild-browser-'));
};
