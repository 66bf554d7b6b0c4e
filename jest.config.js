const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

const roots = [
  '<rootDir>/src',
  '<rootDir>/test',
  '<rootDir>/dev',
  '<rootDir>/plugins',
];

/** `*.test.ts` files: code without React, in a plain Node environment. */
const unitProject = {
  displayName: 'unit',
  roots,
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: aliases,
};

module.exports = { projects: [unitProject] };
