import { deflateRawSync } from 'node:zlib';
import { runSteps } from '@/src/sysex/steps';
import { ZipExtractor } from '../zip/ZipExtractor';

const MEBIBYTE = 2 ** 20;

test.each([
  ['file_too_large', 33 * MEBIBYTE, 0],
  ['zip_too_large', MEBIBYTE + 1, 255 * MEBIBYTE],
])('%s is counted while inflating a member that declares 10 bytes', (code, byteCount, expandedByteCount) => {
  const extractor = new ZipExtractor(null, { memberCount: 1, expandedByteCount });
  const member = { compressionMethod: 8, declaredByteCount: 10 };
  const steps = extractor.expandMember(member, new Uint8Array(deflateRawSync(new Uint8Array(byteCount))));
  expect(() => runSteps(steps)).toThrow(expect.objectContaining({ code }));
});
