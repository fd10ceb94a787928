import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect, vi } from 'vitest';

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const WAIT_OPTIONS = { timeout: 90_000, interval: 500 };
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `-${service}.port`,
  `-${service}.port.grpc`,
]);

async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Runs an S3 server on loopback, with one bucket and with signatures checked. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'potluck-s3-'));
  const credentials = [
    { accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey },
  ];
  const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities }));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const serverProcess = spawn(
    'weed',
    [
      'server',
      `-dir=${directory}`,
      '-ip=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      `-filer.localSocket=${directory}/filer.sock`,
      '-volume.max=32',
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      `-s3.localSocket=${directory}/s3.sock`,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    { cwd: directory, stdio: 'ignore' },
  );
  await once(serverProcess, 'spawn').catch(() => {
    throw new Error('`weed` is not on PATH; install the conda-forge package seaweedfs');
  });
  const processExit = once(serverProcess, 'exit');
  async function stopServer() {
    serverProcess.kill('SIGKILL');
    await processExit;
    await rm(directory, { recursive: true });
  }

  const bucketUrl = `http://127.0.0.1:${ports[0]}/photos`;
  const client = new AwsClient({ ...CREDENTIALS, service: 's3', retries: 0 });
  const sendPut = async (url, body) =>
    expect((await client.fetch(url, { method: 'PUT', body })).status).toBe(200);
  async function prepareBucket() {
    await vi.waitFor(() => sendPut(bucketUrl), WAIT_OPTIONS);
    // A new server fails simultaneous writes for about 20 seconds, while it allocates volumes.
    await vi.waitFor(() => sendPut(`${bucketUrl}/probe`, 'content'), WAIT_OPTIONS);
    const probeUrls = Array.from(
      { length: 20 },
      (_element, index) => `${bucketUrl}/probe-${index}`,
    );
    await vi.waitFor(
      () => Promise.all(probeUrls.map((url) => sendPut(url, 'content'))),
      WAIT_OPTIONS,
    );
  }
  await prepareBucket().catch(async (error) => {
    await stopServer();
    throw error;
  });
  return { ...CREDENTIALS, bucketUrl, stopServer };
}
