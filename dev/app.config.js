// Expo compiles a TypeScript config, but not one that another config imports.
require('tsx/cjs');

module.exports = require('../app.config.ts').describeApp('..');
