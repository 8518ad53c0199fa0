import fs from 'node:fs';
import path from 'node:path';
import { test } from '@playwright/test';

export function getFixturePath(name: string) {
  return path.join(__dirname, '../../test/fixtures', name);
}

/** Writes into the output directory of the current test and returns the path. */
export function writeOutputFile({ name, content }: { name: string; content: string | Buffer }) {
  const filePath = test.info().outputPath(name);
  fs.writeFileSync(filePath, content);
  return filePath;
}
