// Lets this file load the root config, which is TypeScript.
require('tsx/cjs');

module.exports = require('../../app.config.ts').default;
