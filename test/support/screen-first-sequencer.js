const DefaultSequencer = require("@jest/test-sequencer").default;

function isScreenTest(test) {
  return test.path.endsWith(".tsx");
}

/**
 * Runs the logic tests last, so that each worker has released the app before it must exit. Without
 * cached durations, the default order is by file size and can end with a screen test.
 */
module.exports = class ScreenFirstSequencer extends DefaultSequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    const logicTests = sortedTests.filter((test) => !isScreenTest(test));
    return [...sortedTests.filter(isScreenTest), ...logicTests];
  }
};
