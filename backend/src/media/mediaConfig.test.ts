import { parseMediaConfig } from './mediaConfig';

const environment = {
  MEDIA_BUCKET_URL: 'https://storage.example.com/videos',
  MEDIA_REGION: 'eu-central-1',
  MEDIA_ACCESS_KEY_ID: 'key-id',
  MEDIA_SECRET_ACCESS_KEY: 'secret',
};

describe('parseMediaConfig', () => {
  it.each(Object.keys(environment))('names %s when it is missing', (name) => {
    expect(() => parseMediaConfig({ ...environment, [name]: '' })).toThrow(`setting ${name} is missing`);
  });

  it('names a bucket URL that has no scheme', () => {
    expect(() => parseMediaConfig({ ...environment, MEDIA_BUCKET_URL: 'storage.example.com/videos' })).toThrow(
      'setting MEDIA_BUCKET_URL is "storage.example.com/videos", expected an http(s) URL without a query',
    );
  });

  it('removes the trailing slash of the bucket URL', () => {
    const config = parseMediaConfig({ ...environment, MEDIA_BUCKET_URL: 'https://videos.example.com/' });

    expect(config.bucketUrl).toBe('https://videos.example.com');
  });
});
