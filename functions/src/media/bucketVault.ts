import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import type { MediaVault, Services } from '../core/services';
import { folderOf, isInFolder, keyAt, PERMIT_LIFE_S, placeFor } from './storedFiles';

export interface BucketSettings {
  /** The bucket's address in the S3 protocol, with its name in the host or as the path. */
  readonly url: string;
  /** Where anyone can read its files: the same address, or a cache in front of it. */
  readonly publicUrl: string;
  readonly region: string;
  readonly accessKeyId: string;
  readonly secretAccessKey: string;
}

const listingParser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });
const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string() })).default([]),
    IsTruncated: z.stringbool(),
  }),
});
const FILES_AT_ONCE = 50;

const asSigningTime = (ms: number) => new Date(ms).toISOString().replace(/[:-]|\.\d+/g, '');

/** Keeps files in any bucket that speaks the S3 protocol. */
export function bucketVault(settings: () => BucketSettings, clock: Services['clock']): MediaVault {
  function client() {
    const { accessKeyId, secretAccessKey, region } = settings();
    return new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 3 });
  }

  async function ask(method: 'GET' | 'DELETE', path: string): Promise<string> {
    const response = await client().fetch(`${settings().url}${path}`, { method });
    const body = await response.text();
    if (!response.ok) throw new Error(`The bucket answered ${method} with ${response.status}.`);
    return body;
  }

  return {
    async permit(riderId, file) {
      const { url, publicUrl } = settings();
      const { key, headers } = placeFor(riderId, file);
      const signed = await client().sign(`${url}/${key}?X-Amz-Expires=${PERMIT_LIFE_S}`, {
        method: 'PUT',
        // The length is signed but not handed out, since HTTP clients set it from the body.
        headers: { ...headers, 'Content-Length': String(file.bytes) },
        aws: { signQuery: true, allHeaders: true, datetime: asSigningTime(clock.now()) },
      });
      return { uploadUrl: signed.url, headers, url: `${publicUrl}/${key}` };
    },

    isUploadOf: (riderId, url) => isInFolder(settings().publicUrl, riderId, url),

    async remove(url) {
      const key = keyAt(settings().publicUrl, url);
      if (key !== null) await ask('DELETE', `/${key}`);
    },

    async removeFolder(riderId) {
      const query = `?list-type=2&max-keys=${FILES_AT_ONCE}&prefix=${folderOf(riderId)}`;
      for (let hasMore = true; hasMore;) {
        const listing = listingSchema.parse(listingParser.parse(await ask('GET', query)));
        const { Contents, IsTruncated } = listing.ListBucketResult;
        await Promise.all(Contents.map(({ Key }) => ask('DELETE', `/${Key}`)));
        hasMore = IsTruncated;
      }
    },
  };
}
