import {LANGUAGES} from '@gyeol/domain/accounts';
import AdvertisingInfo from '@sparkfabrik/react-native-idfa-aaid';
import BlobUtil from 'react-native-blob-util';
import Config from 'react-native-config';
import {getVersion} from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';
import {findBestLanguageTag} from 'react-native-localize';
import {readAdvertisingId} from './advertising-id.js';
import {readApiUrl} from './api-url.js';
import {openAuthPage} from './auth-page.js';
import {createFiles} from './files.js';
import {gallery} from './gallery.js';
import {Gradient} from './Gradient.jsx';
import {haptics} from './haptics.js';
import {createKeychain} from './keychain.js';
import {createNetwork} from './network.js';
import {permissions} from './permissions.js';
import {Picture} from './Picture.jsx';
import {findPosition} from './position.js';
import {share} from './share.js';
import {storage} from './storage.js';
import {filePart, forgetOldUploads, shrinkPhoto} from './uploads.js';
import {Video} from './Video.jsx';
import {Viewfinder} from './Viewfinder.jsx';

// All that the app asks of a phone. A "file" is {name, uri}, ready to upload.
export function createDevice() {
  const apiUrl = readApiUrl(Config.API_URL, {isRelease: !__DEV__});
  forgetOldUploads();
  return {
    // The server's address, with no slash at its end.
    apiUrl,
    // As the stores show it: "1.0.0".
    appVersion: getVersion(),
    // "ko" or "en", whichever the phone puts first.
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    // watch(onChange) tells whether there is a network, and gives a way to stop.
    network: createNetwork(apiUrl),
    // Gives {lat, lng}, or null.
    findPosition,
    // Unencrypted storage for redux-persist.
    storage,
    // Encrypted text by name: get (null if there is none), set and remove.
    keychain: createKeychain(Keychain, storage),
    // Pictures for offline use, by media id: keep, find (a uri or null), keepOnly.
    files: createFiles(BlobUtil),
    // Shows the whole of `uri`, which it fetches with `token` if given one.
    Picture,
    // Plays `uri` in a loop. Its ref has seek(seconds).
    Video,
    // A View whose ground runs through `colours`.
    Gradient,
    // ask("camera", "photos" or "videos") gives yes or no; openSettings().
    permissions,
    // list({kind, cursor}) gives {items, nextCursor}; open(item) gives a file.
    gallery,
    // The camera on the `facing` side. Its ref's capture() gives a file.
    Viewfinder,
    // Gives a smaller file for a photo's.
    shrinkPhoto,
    // Removes the files that were picked for uploading.
    forgetOldUploads,
    // A file as FormData takes it.
    filePart,
    // Shows a web page. Gives the link that it returned to, or null if closed.
    openAuthPage,
    // tap() and success().
    haptics,
    // Opens the system's share sheet on {message, fileUri}.
    share,
    // Gives the ID, or null unless the system allows it.
    readAdvertisingId: () => readAdvertisingId(AdvertisingInfo),
  };
}
