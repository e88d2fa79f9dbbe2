import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

/** Removes whitespace between XML tags, so that a fragment can span lines. */
function readCompactText(filePath: string): string {
  return readFileSync(filePath, "utf8").replace(/>\s+</g, "><");
}

export function assertFileIncludes(filePath: string, fragments: string[]): void {
  const text = readCompactText(filePath);
  for (const fragment of fragments) {
    assert.ok(text.includes(fragment), `${filePath} does not include ${fragment}`);
  }
}

/** The first capture group of every match of `pattern`, sorted. */
export function listFileMatches(filePath: string, pattern: RegExp): string[] {
  return [...readCompactText(filePath).matchAll(pattern)].map(([, group = ""]) => group).sort();
}

export function assertFileMatches(filePath: string, pattern: RegExp, expected: string[]): void {
  const actual = listFileMatches(filePath, pattern);
  const message = `${filePath}: ${pattern} matches [${actual.join()}], expected [${expected.join()}]`;
  assert.deepEqual(actual, expected, message);
}
