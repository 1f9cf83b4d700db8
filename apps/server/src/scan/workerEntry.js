// A worker thread does not inherit the TypeScript loader of the main thread.
require('tsx/cjs');
const { workerData } = require('piscina');

module.exports = require(workerData.modulePath).default;
