// Lets Node scripts import app modules, compiled as they are for the device.
const path = require('node:path');

const rootDirectory = path.join(__dirname, '..');

require('@babel/register')({
  cwd: rootDirectory,
  only: ['src', 'dev', 'benchmarks', 'e2e'].map(name =>
    path.join(rootDirectory, name),
  ),
});
