import { useState } from 'react';
import type { ReadableFile } from '@/data/fileText';
import { FileError } from '@/domain/fileProblems';
import { strings } from '@/i18n/strings';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

/** A larger file shows the reading state, because parsing it blocks the JavaScript thread noticeably. */
const LARGE_FILE_BYTE_COUNT = 250_000;

export type FileReaderState<Content> =
  { status: 'idle' | 'reading' } | { status: 'failed'; message: string } | { status: 'parsed'; content: Content };

type FileReader<Content> = {
  state: FileReaderState<Content>;
  /** `selectFile` resolves to null when the user cancels. */
  readFile(selectFile: () => Promise<ReadableFile | null>): Promise<void>;
  reset(): void;
};

function describeError(error: unknown): string {
  return error instanceof FileError ? strings.files.describeProblem(error.problem) : strings.files.readFailed;
}

export function useFileReader<Content>(parseFile: (file: ReadableFile) => Promise<Content>): FileReader<Content> {
  const [state, setState] = useState<FileReaderState<Content>>({ status: 'idle' });

  async function readLargeFile(file: ReadableFile): Promise<Uint8Array> {
    setState({ status: 'reading' });
    // The delay lets the reading state appear before the parser blocks the thread.
    const [bytes] = await Promise.all([
      file.readBytes(),
      new Promise((resolve) => setTimeout(resolve, ANIMATION_DURATION_MS)),
    ]);
    return bytes;
  }

  async function parseSelectedFile(file: ReadableFile | null): Promise<void> {
    if (file === null) return;
    const content = await parseFile(
      file.byteCount > LARGE_FILE_BYTE_COUNT ? { ...file, readBytes: () => readLargeFile(file) } : file,
    );
    setState({ status: 'parsed', content });
  }

  return {
    state,
    readFile: (selectFile) =>
      selectFile()
        .then(parseSelectedFile)
        .catch((error: unknown) => setState({ status: 'failed', message: describeError(error) })),
    reset: () => setState({ status: 'idle' }),
  };
}
