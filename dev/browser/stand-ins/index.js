import {version} from '../../../package.json';
import {createNetwork} from '../../../src/device/network.js';
import {findPosition} from '../../../src/device/position.js';
import {storage} from '../../../src/device/storage.js';
import {Video} from '../../../src/device/Video.jsx';
import {announce} from './announce.js';
import {openAuthPage} from './auth-page.js';
import {Viewfinder, gallery} from './camera-roll.jsx';
import {files} from './files.js';
import {Gradient} from './Gradient.jsx';
import {keychain} from './keychain.js';
import {permissions} from './permissions.js';
import {Picture} from './Picture.jsx';

export const createBrowserDevice = apiUrl => ({
  apiUrl,
  appVersion: version,
  language: navigator.language.startsWith('ko') ? 'ko' : 'en',

  // These libraries have browser code of their own, so the real adapters run.
  network: createNetwork(apiUrl),
  findPosition,
  storage,
  Video,

  keychain,
  files,
  Picture,
  Gradient,
  permissions,
  gallery,
  Viewfinder,
  openAuthPage,
  // Files go up untouched, so the server is seen to handle what it is sent.
  shrinkPhoto: async file => file,
  async forgetOldUploads() {},
  filePart: ({blob}) => blob,
  haptics: {tap() {}, success() {}},
  share: async content => announce('share', content),
  async readAdvertisingId() {
    announce('read advertising ID');
    return '6d92078a-8246-4ba4-ae5b-76104861e7dc';
  },
});
