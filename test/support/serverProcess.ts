import { spawn } from 'node:child_process';
import { once } from 'node:events';

type Environment = Record<string, string>;

const DEFAULT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Waylight <hello@example.com>',
  TRUST_PROXY: 'loopback',
};

/** Runs the production entry point. A test that requests mail must supply its own SMTP_URL. */
export function spawnServerProcess(environment: Environment, entryPoint = 'server/main.ts') {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { ...DEFAULT_ENVIRONMENT, ...environment, NODE_ENV: 'production' },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  async function waitForOutput(pattern: RegExp): Promise<string[]> {
    while (!pattern.test(output)) {
      const event = await Promise.race([once(child.stdout, 'data'), exitCode.then(() => 'exit')]);
      if (event === 'exit') throw new Error(`The server exited before ${pattern}:\n${output}`);
    }
    return pattern.exec(output) ?? [];
  }

  function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }

  return { pid: Number(child.pid), exitCode, kill, waitForOutput, getOutput: () => output };
}

export async function startServerProcess(environment: Environment, entryPoint?: string) {
  const server = spawnServerProcess(environment, entryPoint);
  const [, url = ''] = await server.waitForOutput(/listening at ([^"]+)"/);
  return { ...server, url };
}
