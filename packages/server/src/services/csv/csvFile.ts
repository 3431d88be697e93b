import { readFile, stat } from 'node:fs/promises';

const MAX_FILE_SIZE_BYTES = 50_000_000;

/** Reads a UTF-8 file. Any other encoding is an error, so that no text is imported corrupted. */
export async function readCsvFile(filePath: string): Promise<string> {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new Error(
      `${filePath} must be at most ${MAX_FILE_SIZE_BYTES} bytes, received ${size}`
    );
  }
  return new TextDecoder('utf-8', { fatal: true }).decode(
    await readFile(filePath)
  );
}
