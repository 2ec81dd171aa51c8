import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {copyForUpload} from './uploads.js';

const PAGE_SIZE = 60;

const KINDS = {
  photo: {assetType: 'Photos'},
  video: {assetType: 'Videos', mimeTypes: ['video/mp4']},
};

// iOS lists ph:// addresses, whose file may first have to come from iCloud.
const readableUriOf = async uri =>
  Platform.OS === 'ios'
    ? (await CameraRoll.iosGetImageDataById(uri)).node.image.filepath
    : uri;

export const gallery = {
  async list({kind, cursor}) {
    const {edges, page_info: page} = await CameraRoll.getPhotos({
      ...KINDS[kind],
      ...(cursor && {after: cursor}),
      first: PAGE_SIZE,
      include: ['filename'],
    });
    return {
      items: edges.map(({node: {id, image}}) => ({
        id,
        name: image.filename ?? id,
        uri: image.uri,
      })),
      nextCursor: page.has_next_page ? page.end_cursor : null,
    };
  },

  open: async ({name, uri}) => copyForUpload(await readableUriOf(uri), name),
};
