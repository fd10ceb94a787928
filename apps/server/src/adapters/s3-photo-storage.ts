import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import type { PhotoStorage } from '../infrastructure/adapter-interfaces/photo-storage';

const MAX_ATTEMPT_COUNT = 4;
const RETRY_DELAY_MS = 100;

export interface S3PhotoStorageOptions {
  /** Virtual-hosted or path style, optionally followed by a key prefix. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs: number;
}

class S3RequestError extends Error {
  constructor(
    method: string,
    statusCode: number,
    readonly s3Code: string,
  ) {
    super(`S3 ${method} returned status ${statusCode} with code ${s3Code}`);
  }
}

/** The bucket stays private: the server checks membership and then relays each file. */
export class S3PhotoStorage implements PhotoStorage {
  private readonly client: AwsClient;
  private readonly bucketUrl: string;
  private readonly timeoutMs: number;

  constructor({ bucketUrl, timeoutMs, ...credentials }: S3PhotoStorageOptions) {
    this.client = new AwsClient({ ...credentials, service: 's3' });
    this.bucketUrl = bucketUrl.replace(/\/$/, '');
    this.timeoutMs = timeoutMs;
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    await this.sendRequest('PUT', key, new Uint8Array(content));
  }

  readFile(key: string): Promise<Buffer | null> {
    return this.sendRequest('GET', key).catch(ignoreMissingKey);
  }

  async deleteFile(key: string): Promise<void> {
    await this.sendRequest('DELETE', key).catch(ignoreMissingKey);
  }

  private async sendRequest(
    method: string,
    key: string,
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<Buffer> {
    // `AwsClient.fetch` attaches the signal to a temporary Request, and loses it to garbage collection.
    const signal = AbortSignal.timeout(this.timeoutMs);
    const headers = body && { 'content-type': 'image/jpeg' };
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      const request = await this.client.sign(`${this.bucketUrl}/${key}`, { method, body, headers });
      const response = await fetch(request, { signal });
      const content = Buffer.from(await response.arrayBuffer());
      if (response.ok) return content;
      const isRetryable = response.status === 429 || response.status >= 500;
      if (!isRetryable || attemptNumber === MAX_ATTEMPT_COUNT) {
        const s3Code = /<Code>(\w+)<\/Code>/.exec(content.toString())?.[1] ?? 'unknown';
        throw new S3RequestError(method, response.status, s3Code);
      }
      await waitForTimeout(attemptNumber * RETRY_DELAY_MS);
    }
  }
}

/** A missing bucket also has status 404, and must remain an error. */
function ignoreMissingKey(error: unknown): null {
  if (error instanceof S3RequestError && error.s3Code === 'NoSuchKey') return null;
  throw error;
}
