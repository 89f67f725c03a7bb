const { rmSync } = require('node:fs');

module.exports = () => {
  rmSync(process.env.BROWSER_TEST_DIRECTORY, { recursive: true, force: true });
};
