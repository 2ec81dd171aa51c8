import {S3} from '@aws-sdk/client-s3';

export const connectS3 = ({endpoint, region, accessKeyId, secretAccessKey}) =>
  new S3({
    endpoint,
    region,
    credentials: {accessKeyId, secretAccessKey},
    // Self-run stores seldom have a host name for each bucket, or the newer checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 30_000,
      // A phone that is slowly reading a video holds one of these.
      httpAgent: {maxSockets: 500},
      httpsAgent: {maxSockets: 500},
    },
  });

// File storage in a private bucket, for servers on several machines.
export function createS3Files({bucket, ...store}) {
  const s3 = connectS3(store);
  const objectOf = key => ({Bucket: bucket, Key: key});
  return {
    put: (key, bytes) => s3.putObject({...objectOf(key), Body: bytes}),
    sizeOf: async key => (await s3.headObject(objectOf(key))).ContentLength,
    async open(key, range) {
      const {Body} = await s3.getObject({
        ...objectOf(key),
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      return Body;
    },
    remove: key => s3.deleteObject(objectOf(key)),
  };
}
