import { FileError } from '@/domain/fileProblems';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_RESTORE_MEGABYTES = 100;

const BYTES_PER_MEGABYTE = 1024 * 1024;

export type ReadableFile = { name: string; byteCount: number; readBytes(): Promise<Uint8Array> };

export function getBaseName(fileName: string): string {
  return fileName.replace(/\.\w{1,8}$/, '').trim();
}

function assertWithinSizeLimit(byteCount: number, maxMegabytes: number): void {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) throw new FileError({ code: 'tooLarge', maxMegabytes });
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError({ code: 'notUtf8' });
  }
}

/** Checks the size before reading any bytes. The result has no byte order mark. */
export async function readFileText(file: ReadableFile, maxMegabytes: number): Promise<string> {
  assertWithinSizeLimit(file.byteCount, maxMegabytes);
  const text = decodeUtf8(await file.readBytes());
  // NUL is valid UTF-8 but cannot be stored, and no text file contains it.
  if (text.includes('\0')) throw new FileError({ code: 'notUtf8' });
  return text;
}

export function createTextFile(name: string, text: string): ReadableFile {
  const bytes = new TextEncoder().encode(text);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
