import {promisify} from 'node:util';
import {fileTypeFromBuffer} from 'file-type';
import multer from 'multer';
import {Problem, invalid} from '../../http/problems.js';

// Reads the multipart field "file", and judges its type by its bytes alone.
export async function receiveFile({req, res}, mostBytes) {
  // The parser counts reaching its limit as passing it.
  const parse = multer({
    limits: {fileSize: mostBytes + 1, files: 1, fields: 4, fieldSize: 1024},
  }).single('file');
  const tooLarge = () =>
    new Problem(413, 'file_too_large', {megabytes: mostBytes / 2 ** 20});
  await promisify(parse)(req, res).catch(error => {
    throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : invalid('file');
  });
  if (!req.file) {
    throw invalid('file', 'required');
  }
  if (req.file.size > mostBytes) {
    throw tooLarge();
  }
  const type = await fileTypeFromBuffer(req.file.buffer).catch(() => undefined);
  return {bytes: req.file.buffer, mime: type?.mime};
}
