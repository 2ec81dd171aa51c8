import {selectToken} from '../store/session.js';
import {api} from './api.js';
import {OFFLINE, problemFrom} from './problems.js';

const UPLOAD_PATIENCE = 180_000;

// A thunk on XMLHttpRequest, since fetch cannot report an upload's progress.
export const sendFile =
  ({method, path, file, onProgress}) =>
  (dispatch, getState, {apiUrl, filePart}) =>
    new Promise((resolve, reject) => {
      const form = new FormData();
      form.append('file', filePart(file));
      const request = new XMLHttpRequest();
      request.open(method, apiUrl + path);
      request.setRequestHeader(
        'Authorization',
        `Bearer ${selectToken(getState())}`,
      );
      request.responseType = 'json';
      request.timeout = UPLOAD_PATIENCE;
      request.upload.onprogress = ({loaded, total}) =>
        onProgress?.(loaded / total);
      request.onload = () =>
        request.status < 300
          ? resolve(request.response)
          : reject(problemFrom(request.response));
      request.onerror = request.ontimeout = () => reject(OFFLINE);
      request.send(form);
    });

export const {renewPhotoLink} = api.injectEndpoints({
  endpoints: build => ({
    renewPhotoLink: build.mutation({query: id => ({url: `/media/${id}/link`})}),
  }),
}).endpoints;
