import type { SignedRequest } from '@rolelight/domain';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { MediaConfig } from './mediaConfig';

const RETRY_COUNT = 3;

const listResponseSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

export interface StoredObject {
  key: string;
  modifiedAt: number;
}

export interface SigningOptions {
  method: 'GET' | 'PUT' | 'DELETE';
  lifetimeSec: number;
  headers?: Record<string, string>;
}

/** A private bucket on a server that speaks the S3 protocol. */
export interface Bucket {
  signRequest(key: string, options: SigningOptions): Promise<SignedRequest>;
  listObjects(prefix: string): Promise<StoredObject[]>;
  deleteObjects(objects: Pick<StoredObject, 'key'>[]): Promise<void>;
}

export function createBucket({ bucketUrl, ...credentials }: MediaConfig): Bucket {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
  const xmlParser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'Contents' });

  async function sendRequest(method: 'GET' | 'DELETE', url: string): Promise<string> {
    const response = await client.fetch(url, { method });
    const body = await response.text();
    if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}: ${body}`);
    return body;
  }

  async function listObjects(prefix: string, continuationToken?: string): Promise<StoredObject[]> {
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    if (continuationToken) query.set('continuation-token', continuationToken);
    const xml = await sendRequest('GET', `${bucketUrl}?${query.toString()}`);
    const page = listResponseSchema.parse(xmlParser.parse(xml)).ListBucketResult;
    const objects = page.Contents.map((entry) => ({ key: entry.Key, modifiedAt: Date.parse(entry.LastModified) }));
    if (!page.NextContinuationToken) return objects;
    return [...objects, ...(await listObjects(prefix, page.NextContinuationToken))];
  }

  return {
    async signRequest(key, { method, lifetimeSec, headers = {} }) {
      const { url } = await client.sign(`${bucketUrl}/${key}?X-Amz-Expires=${lifetimeSec}`, {
        method,
        headers,
        // Without `allHeaders`, Content-Type and Content-Length are left out of the signature.
        aws: { signQuery: true, allHeaders: true },
      });
      return { url, headers };
    },
    listObjects,
    async deleteObjects(objects) {
      await Promise.all(objects.map(({ key }) => sendRequest('DELETE', `${bucketUrl}/${key}`)));
    },
  };
}
