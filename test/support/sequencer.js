const Sequencer = require('@jest/test-sequencer').default;

/**
 * Starts the browser tests first. They take longest, but without cached durations Jest orders by
 * file size and would leave them to run alone at the end.
 */
module.exports = class BrowserFirstSequencer extends Sequencer {
  sort(tests) {
    const isBrowserTest = ({ path }) => /[\\/]test[\\/]browser[\\/]/.test(path);
    const sortedTests = super.sort(tests);
    return [
      ...sortedTests.filter(isBrowserTest),
      ...sortedTests.filter((test) => !isBrowserTest(test)),
    ];
  }
};
