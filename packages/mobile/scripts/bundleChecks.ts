// The conditions that a release bundle must meet.

import path from 'node:path';

export const MAX_BYTECODE_BYTES = 4_500_000;

const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', '__tests__'];

function isNonProductionModule(relativePath: string): boolean {
  const segments = relativePath.split(path.sep);
  return (
    !segments.includes('node_modules') &&
    segments.some(segment => NON_PRODUCTION_DIRECTORIES.includes(segment))
  );
}

export function assertProductionModules(
  modulePaths: string[],
  repositoryDirectory: string
): void {
  const unexpectedPaths = modulePaths
    .map(modulePath => path.relative(repositoryDirectory, modulePath))
    .filter(isNonProductionModule);
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `A release bundle must not contain dev or test modules, received ${unexpectedPaths.join(', ')}`
    );
  }
}

export function assertBytecodeSize(byteCount: number): void {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `A release bundle must be at most ${MAX_BYTECODE_BYTES} bytes of bytecode, received ${byteCount}`
    );
  }
}
