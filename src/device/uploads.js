import {PHOTO_SIZES} from '@gyeol/domain/photos';
import BlobUtil from 'react-native-blob-util';
import {Image as Compressor} from 'react-native-compressor';
import {v4 as uuid} from 'uuid';

const {fs} = BlobUtil;

// Every file on its way to the server waits here. The folder is emptied at each
// start and sign-out, so customers' photos do not gather on a designer's phone.
const FOLDER = `${fs.dirs.CacheDir}/uploads`;

const SHRUNK = {
  compressionMethod: 'auto',
  maxWidth: PHOTO_SIZES.full,
  maxHeight: PHOTO_SIZES.full,
  quality: 0.9,
};

export async function forgetOldUploads() {
  if (await fs.exists(FOLDER)) {
    await fs.unlink(FOLDER);
  }
}

// blob-util takes a plain path or a content:// address.
const sourceOf = uri =>
  uri.startsWith('file:')
    ? decodeURIComponent(uri.replace(/^file:\/+/, '/'))
    : uri;

const bringWith = transfer => async (uri, name) => {
  const folder = `${FOLDER}/${uuid()}`;
  // The compressor crashes on iOS if the address holds a space or Hangul.
  const path = `${folder}/${name.replace(/[^\w.]/g, '_')}`;
  await fs.mkdir(folder);
  await transfer(sourceOf(uri), path);
  return {name, uri: `file://${path}`};
};

export const copyForUpload = bringWith(fs.cp);
export const moveForUpload = bringWith(fs.mv);

export async function shrinkPhoto(file) {
  const uri = await Compressor.compress(file.uri, SHRUNK);
  // It hands back the original when it cannot make a smaller one.
  return uri.includes(FOLDER) ? file : moveForUpload(uri, 'photo.jpg');
}

// Android sends no part without a type. The server goes by the bytes.
export const filePart = file => ({...file, type: 'application/octet-stream'});
