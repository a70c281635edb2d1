/** How the development server is prepared and started, for `npm run dev`, tests and benchmarks. */
import { delimiter, resolve } from 'node:path';

export const PYTHON = 'server/.venv/bin/python';
export const PREPARE_COMMAND = `${PYTHON} -m dev.server.prepare`;

/** The first of the ports that tests and benchmarks use; they take up to ten. */
export const TEST_PORT = Number(process.env.TEST_PORT ?? 8100);

/** `DATABASE_URL`, or a sibling database whose name ends in `_${purpose}`. */
export function getDatabaseUrl(purpose?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///candeia_dev');
  if (purpose) url.pathname += `_${purpose}`;
  return url.href;
}

export function buildServerEnvironment(publicUrl: string, purpose?: string) {
  return {
    DATABASE_URL: getDatabaseUrl(purpose),
    MEDIA_DIRECTORY: resolve('.data', purpose ?? 'dev', 'media'),
    PUBLIC_URL: publicUrl,
    PYTHONPATH: [resolve('.'), resolve('server')].join(delimiter),
  };
}

export function buildServeCommand(host: string, port: number): string {
  return [
    `${PYTHON} -m gunicorn --bind ${host}:${port} --worker-class gevent`,
    '--worker-connections 5000 --keep-alive 75 --graceful-timeout 1 --log-level warning',
    "--no-control-socket 'dev.server.app:create_development_app()'",
  ].join(' ');
}
