/** How the development server is prepared and started, for `npm run dev`, tests and benchmarks. */
import { delimiter, resolve } from 'node:path';

export const PYTHON = 'server/.venv/bin/python';
export const PREPARE_COMMAND = `${PYTHON} -m dev.server.prepare`;

/** The first of the ports that tests and benchmarks use; they take up to ten. */
export const TEST_PORT = Number(process.env.TEST_PORT ?? 8100);
export const REDIS_PORT = TEST_PORT + 3;
export const SMTP_PORT = TEST_PORT + 4;
export const REDIS_COMMAND = `redis-server --bind 127.0.0.1 --port ${REDIS_PORT} --save ''`;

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

/** The production entry's other variables, for a Redis and an SMTP server on loopback. */
export function buildProductionEnvironment(purpose: string) {
  return {
    ...buildServerEnvironment('https://api.example.com', purpose),
    // The development entry's key, so that tokens which a script issues are valid.
    SECRET_KEY: 'development-only-secret-key-0123456789',
    TRUSTED_PROXY_COUNT: '1',
    WEB_CONCURRENCY: '1',
    REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(SMTP_PORT),
    SMTP_USE_TLS: 'false',
    MAIL_SENDER: 'Candeia <no-reply@example.com>',
    SUPPORT_EMAIL: 'support@example.com',
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
    AUTH_ADDRESS_RATE_LIMIT: '10000/minute',
  };
}

export function buildServeCommand(host: string, port: number): string {
  return [
    `${PYTHON} -m gunicorn --bind ${host}:${port} --worker-class gevent`,
    '--worker-connections 5000 --keep-alive 75 --timeout 120 --graceful-timeout 1',
    "--log-level warning --no-control-socket 'dev.server.app:create_development_app()'",
  ].join(' ');
}
