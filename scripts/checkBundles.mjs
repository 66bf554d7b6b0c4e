// Fails the build if a phone bundle in dist/ is too large or contains development code.
import { readdirSync, readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 5_500_000;

// Source paths are relative to the project root and start with a slash.
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e|bench)\/|^\/src\/.*__tests__\/|\/node_modules\/react-native-web\//;

function findViolations(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  const fileName = readdirSync(directory).find(name => name.endsWith('.hbc'));
  if (!fileName) return [`${directory} has no Hermes bytecode`];

  const { size } = statSync(`${directory}/${fileName}`);
  const sources = JSON.parse(
    readFileSync(`${directory}/${fileName}.map`, 'utf8'),
  ).sources.map(source => source.replaceAll('\\', '/'));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );

  const violations = sources
    .filter(source => DEVELOPMENT_SOURCE.test(source))
    .map(source => `the bundle contains ${source}`);
  if (!sources.includes('/index.ts')) {
    violations.push(
      'the source map has no /index.ts, so its paths cannot be checked',
    );
  }
  if (size > MAX_BYTECODE_BYTES) {
    violations.push(
      `bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
    );
  }
  return violations;
}

for (const platform of ['android', 'ios']) {
  for (const violation of findViolations(platform)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
