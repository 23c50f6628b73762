import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../config/config';
import { createBucket, createPlace } from '../testing/place';
import { openFileStore } from './open';

test.for(['folder', ...(process.env.TEST_S3_URL ? ['bucket'] : [])])(
  'a %s stores, lists and deletes files',
  async (kind) => {
    const place = await createPlace('');
    onTestFinished(place.remove);
    const files = await openFileStore(readConfig({ ...place.env, ...(kind === 'bucket' && (await createBucket())) }));
    await files.put('labels/a.pdf', Buffer.from('first'));
    await files.put('photos/b.jpg', Buffer.from('second'));
    await files.delete('photos/b.jpg');
    await files.delete('photos/never.jpg');

    const keys = [];
    for await (const key of files.keys()) keys.push(key);
    expect(keys).toEqual(['labels/a.pdf']);
    expect([`${await files.get('labels/a.pdf')}`, await files.get('photos/b.jpg')]).toEqual(['first', undefined]);
  },
);
