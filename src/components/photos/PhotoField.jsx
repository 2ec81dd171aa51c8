import {StyleSheet, View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useWords} from '../../hooks/useWords.js';
import {isPassing} from '../../queries/problems.js';
import {PHOTO_RATIO, colours, radii} from '../../theme/index.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Tap} from '../controls/Tap.jsx';
import {Field} from '../forms/Field.jsx';
import {Icon} from '../Icon.jsx';
import {Row} from '../layout/Row.jsx';
import {Text} from '../Text.jsx';
import {Photo} from './Photo.jsx';
import {usePhotoPicker} from './usePhotoPicker.js';

const TILE_WIDTH = 78;

const without = (entries, entry) =>
  entries.filter(({key}) => key !== entry.key);

function UploadState({entry: {problem, progress = 0}, onRetry}) {
  const {t} = useWords();
  const veil = [StyleSheet.absoluteFill, styles.veil];
  if (problem) {
    // A file that was refused would only be refused again.
    return isPassing(problem) ? (
      <Tap label={t('photos.retry')} onPress={onRetry} style={veil}>
        <Icon name="refresh" colour="white" />
        <Text kind="tag" colour="white">
          {t('common.retry')}
        </Text>
      </Tap>
    ) : (
      <View style={veil}>
        <Icon name="alert-circle" colour="white" />
      </View>
    );
  }
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('photos.uploading')}
      aria-valuenow={percent}
      style={veil}>
      <Text kind="strong" colour="white">{`${percent}%`}</Text>
    </View>
  );
}

function Tile({entry, place, onRetry, onRemove, onMakeCover}) {
  const {t} = useWords();
  return (
    <View>
      <Photo
        url={entry.url}
        uri={entry.url ? undefined : entry.file?.uri}
        width={TILE_WIDTH}
        size="thumb">
        {entry.file && !entry.id && (
          <UploadState entry={entry} onRetry={onRetry} />
        )}
        {onMakeCover && entry.id && (
          <Tap
            label={t('photos.makeCover', {place})}
            onPress={onMakeCover}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Photo>
      <IconButton
        onPhoto
        icon="close"
        label={t('photos.remove', {place})}
        onPress={onRemove}
      />
    </View>
  );
}

// `borrowed` is a picture from one of `moreSources`: it takes a place without an upload.
// A field of one swaps its photo for a new one, unless it has a `fullMessage`.
export function PhotoField({
  form,
  name,
  label,
  hint,
  max = 1,
  hasCover,
  fullMessage,
  moreSources,
  borrowed,
}) {
  const {t, explain} = useWords();
  const feedback = useFeedback();
  const {pickPhoto, upload} = usePhotoPicker();
  const entries = form.valueOf(name);
  const count = entries.length + Number(Boolean(borrowed));
  const swaps = max === 1 && entries.length === 1 && !fullMessage;
  const failure = entries.find(({problem}) => problem)?.problem;

  function send({key, file}) {
    const update = state =>
      form.set(name, current =>
        current.map(entry =>
          entry.key === key ? {key, file, ...state} : entry,
        ),
      );
    update({progress: 0});
    upload(file, progress => update({progress})).then(
      ({id, url}) => update({id, url}),
      problem => update({problem}),
    );
  }

  function add(file) {
    const entry = {key: uuid(), file};
    form.set(name, current => (swaps ? [entry] : [...current, entry]));
    send(entry);
  }

  const choose = () =>
    count < max || swaps
      ? pickPhoto(add, moreSources)
      : feedback.say(fullMessage ?? t('photos.full', {count: max}));

  return (
    <Field form={form} name={name} label={label} hint={hint}>
      <Row wrap role="group" aria-label={label} rowGap={8}>
        {entries.map((entry, index) => (
          <Tile
            key={entry.key}
            entry={entry}
            place={index + 1}
            onRetry={() => send(entry)}
            onRemove={() => form.set(name, current => without(current, entry))}
            onMakeCover={
              hasCover &&
              index > 0 &&
              (() =>
                form.set(name, current => [entry, ...without(current, entry)]))
            }
          />
        ))}
        {borrowed && (
          <Tile entry={borrowed} place={count} onRemove={borrowed.onRemove} />
        )}
        <Tap
          label={t('photos.addTo', {label})}
          onPress={choose}
          style={styles.add}>
          <Icon name="camera-outline" size={24} colour="quiet" />
          <Text kind="small">
            {swaps ? t('common.change') : `${count}/${max}`}
          </Text>
        </Tap>
      </Row>
      {failure && (
        <Text kind="small" colour="caution" role="alert">
          {explain(failure)}
        </Text>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  veil: {alignItems: 'center', paddingTop: 20, backgroundColor: colours.scrim},
  add: {
    width: TILE_WIDTH,
    aspectRatio: PHOTO_RATIO,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.quiet,
  },
});
