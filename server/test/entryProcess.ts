import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { expect, onTestFinished } from 'vitest';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_TIMEOUT_MS = 50_000;

/** Runs a TypeScript entry point in a child process whose whole environment is `settings`. */
export function spawnEntry(args: string[], settings: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: PACKAGE_DIRECTORY,
    env: settings,
  });
  const exitCode = new Promise((resolve) => child.on('close', resolve));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  /** Resolves with the first capture group of `pattern`. */
  async function waitForOutput(pattern: RegExp) {
    await expect.poll(() => output, { timeout: OUTPUT_TIMEOUT_MS }).toMatch(pattern);
    return String(pattern.exec(output)?.[1]);
  }

  return { child, exitCode, waitForOutput, getOutput: () => output };
}
