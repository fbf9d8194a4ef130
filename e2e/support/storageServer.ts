import { expect, test } from '@playwright/test';
import { AwsClient } from 'aws4fetch';
import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createBucket } from '../../backend/src/media/bucket';
import { parseMediaConfig } from '../../backend/src/media/mediaConfig';
import { FUNCTIONS_SETTINGS } from '../../dev/src/emulators/functionsSettings';
import { isRunning } from '../../dev/src/processes/childProcesses';
import { assertPortsFree } from '../../dev/src/processes/ports';
import { findExecutable } from '../../dev/src/processes/prerequisites';
import { getMediaPrefix } from '../../domain/src';

const config = parseMediaConfig({ ...FUNCTIONS_SETTINGS.test.parameters, ...FUNCTIONS_SETTINGS.test.secrets });
const { host, port } = new URL(config.bucketUrl);

/** MinIO on the loopback address that the test emulators' functions sign for. */
class StorageServer {
  readonly bucket = createBucket(config);
  private readonly directory = path.join(tmpdir(), `rolelight-minio-${randomUUID()}`);
  private child: ChildProcess | undefined;

  /** Objects that were stored before `stop` are kept. */
  async start() {
    await assertPortsFree({ MinIO: Number(port) });
    mkdirSync(this.directory, { recursive: true });
    this.child = spawn(
      findExecutable(['minio'], 'MinIO'),
      ['server', 'data', '--address', host, '--certs-dir', 'certs'],
      {
        cwd: this.directory,
        stdio: 'ignore',
        env: {
          ...process.env,
          MINIO_ROOT_USER: config.accessKeyId,
          MINIO_ROOT_PASSWORD: config.secretAccessKey,
          MINIO_UPDATE: 'off',
          MINIO_BROWSER: 'off',
          MINIO_CALLHOME_ENABLE: 'off',
        },
      },
    );
    await expect(() => this.createBucket()).toPass({ timeout: 60_000 });
  }

  async stop() {
    if (this.child && isRunning(this.child) && this.child.kill('SIGKILL')) await once(this.child, 'exit');
  }

  async dispose() {
    await this.stop();
    rmSync(this.directory, { recursive: true, force: true });
  }

  async listKeys(uid: string) {
    return (await this.bucket.listObjects(getMediaPrefix(uid))).map(({ key }) => key);
  }

  private async createBucket() {
    const client = new AwsClient({ ...config, service: 's3', retries: 0 });
    const { status } = await client.fetch(config.bucketUrl, { method: 'PUT' });
    // 409 means that the bucket exists.
    expect([200, 409]).toContain(status);
  }
}

/** Registers the hooks that run the server for the tests of one file. */
export function setUpStorageServer() {
  const server = new StorageServer();
  test.beforeAll(() => server.start());
  test.afterAll(() => server.dispose());
  return server;
}
