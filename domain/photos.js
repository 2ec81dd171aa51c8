export const MOST_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MOST_UPLOAD_PIXELS = 52_000_000;

// The longer side of each stored size, in pixels. None is cropped.
export const PHOTO_SIZES = {thumb: 280, grid: 520, full: 1600};

// public: anyone. private: needs the sign-in. signed: also needs a fresh link.
export const PHOTO_ACCESS = {
  avatar: 'public',
  work: 'public',
  review: 'public',
  style: 'public',
  lookbook: 'private',
  record: 'private',
  recordNote: 'private',
  consultation: 'signed',
  reference: 'signed',
  preview: 'signed',
  licence: 'signed',
};

export const publicPhotoUrl = id => (id ? `/media/public/${id}` : null);

export const privatePhotoUrl = id => (id ? `/media/private/${id}` : null);

export const withPhotoUrl = thing => ({
  ...thing,
  photoId: undefined,
  photoUrl: publicPhotoUrl(thing.photoId),
});

export function readPhotoUrl(url) {
  const [, , access, id] = url.split(/[/?]/);
  return {access, id};
}

export const photoIdOf = url => (url ? readPhotoUrl(url).id : null);

export const sizedPhotoUrl = (url, size) =>
  `${url}${url.includes('?') ? '&' : '?'}size=${size}`;
