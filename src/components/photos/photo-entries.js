import {photoIdOf} from '@gyeol/domain/photos';

// A PhotoField's value is a list of entries: {key, id, url} once uploaded, and
// {key, file, progress or problem} until then.
export const entriesOf = urls =>
  urls.filter(Boolean).map(url => ({key: url, id: photoIdOf(url), url}));

export const photoIdsField = ({required} = {}) => ({
  read(entries) {
    if (entries.some(({id}) => !id)) {
      return {
        problem: {
          code: entries.some(({problem}) => problem)
            ? 'upload_failed'
            : 'still_uploading',
        },
      };
    }
    return required && entries.length === 0
      ? {problem: {code: 'photo_needed'}}
      : {value: entries.map(({id}) => id)};
  },
});

export const photoIdField = options => ({
  read(entries) {
    const {value, problem} = photoIdsField(options).read(entries);
    return {problem, value: value?.[0] ?? null};
  },
});
