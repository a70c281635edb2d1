import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  buildProductionEnvironment,
  PREPARE_COMMAND,
  PYTHON,
  REDIS_COMMAND,
  REDIS_PORT,
  SMTP_PORT,
  TEST_PORT,
} from '../../../dev/scripts/server';
import { isPortOpen, Service } from './service';

// The first server takes the port that e2e/support/api.ts calls.
const FIRST_PORT = TEST_PORT;
const SECOND_PORT = TEST_PORT + 1;
export const FIRST_URL = `http://127.0.0.1:${FIRST_PORT}`;
export const SECOND_URL = `http://127.0.0.1:${SECOND_PORT}`;
export const DATA_DIRECTORY = resolve('.data/cluster');

const RUN_MODULE = `"${resolve(PYTHON)}" -m`;
const ENVIRONMENT = { ...process.env, ...buildProductionEnvironment('cluster') };
export const { PUBLIC_URL } = ENVIRONMENT;

function defineServer(port) {
  return new Service({
    command: `${RUN_MODULE} gunicorn`,
    env: { ...ENVIRONMENT, BIND_ADDRESS: `127.0.0.1:${port}` },
    isReady: () =>
      fetch(`http://127.0.0.1:${port}/health/ready`, { headers: { Connection: 'close' } }).then(
        (response) => response.ok,
        () => false,
      ),
  });
}

/** The production entry as two servers and a worker, with a Redis and an SMTP server of its own. */
export class Cluster {
  readonly firstServer = defineServer(FIRST_PORT);
  readonly secondServer = defineServer(SECOND_PORT);
  readonly worker = new Service({
    command: `${RUN_MODULE} celery --app candeia.production:celery worker --concurrency 1`,
    env: ENVIRONMENT,
    isReady: ({ output }) => output.includes(' ready.'),
  });
  readonly redis = new Service({
    command: REDIS_COMMAND,
    isReady: () => isPortOpen(REDIS_PORT),
  });
  readonly smtp = new Service({
    command: `${RUN_MODULE} aiosmtpd -n -l 127.0.0.1:${SMTP_PORT} -c aiosmtpd.handlers.Mailbox "${DATA_DIRECTORY}/mail"`,
    isReady: () => isPortOpen(SMTP_PORT),
  });
  readonly mediaDirectory = ENVIRONMENT.MEDIA_DIRECTORY;

  get services() {
    const { firstServer, secondServer, worker, redis, smtp } = this;
    return { firstServer, secondServer, worker, redis, smtp };
  }

  async prepare() {
    for (const port of [FIRST_PORT, SECOND_PORT, REDIS_PORT, SMTP_PORT]) {
      if (await isPortOpen(port)) throw new Error(`Port ${port} is in use; change TEST_PORT`);
    }
    rmSync(DATA_DIRECTORY, { recursive: true, force: true });
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    execSync(`${PREPARE_COMMAND} --reset`, { env: ENVIRONMENT });
  }

  /** Starts each service that is not running. */
  async start() {
    await Promise.all(Object.values(this.services).map((service) => service.start()));
  }

  async kill() {
    await Promise.all(Object.values(this.services).map((service) => service.kill()));
  }

  runFlaskCommand(command) {
    execSync(`${RUN_MODULE} flask --app candeia.production ${command}`, {
      cwd: 'server',
      env: ENVIRONMENT,
    });
  }

  /** Queues a task as beat does. */
  queueTask(name) {
    execSync(`${RUN_MODULE} celery --app candeia.production:celery call ${name}`, {
      cwd: 'server',
      env: ENVIRONMENT,
    });
  }

  listMail(recipient) {
    const directory = `${DATA_DIRECTORY}/mail/new`;
    return readdirSync(directory)
      .map((name) => readFileSync(`${directory}/${name}`, 'utf8'))
      .filter((mail) => mail.includes(`X-RcptTo: ${recipient}`));
  }
}
