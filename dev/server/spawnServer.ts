import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { scripts } from '../../package.json';

/** Runs the command of `npm run server` as a child process on a free loopback port. */
export async function spawnServer(
  environment: Record<string, string>,
): Promise<{ origin: string; child: ChildProcess }> {
  const child = spawn(scripts.server, {
    shell: true,
    cwd: path.join(__dirname, '../..'),
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(child.stdout)) {
    const [, origin] = /listening at (http:[^"]+)/.exec(line) ?? [];
    if (origin) return { origin, child };
  }
  throw new Error('The server process exited before it listened');
}
