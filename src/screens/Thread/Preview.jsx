import {MOST_PREVIEW_TRIES, mayTryPreview} from '@gyeol/domain/consultations';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {PhotoLabel} from '../../components/photos/OnPhoto.jsx';
import {OpenablePhoto} from '../../components/photos/OpenablePhoto.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useRequestPreviewMutation} from '../../queries/consultations.js';
import {colours} from '../../theme/index.js';

// The code of the reason why this thread can have no preview, or null.
export function previewRefusalOf({
  ownPhotoCount,
  hasReference,
  arePreviewsAvailable,
}) {
  if (!arePreviewsAvailable) {
    return 'preview_unavailable';
  }
  return ownPhotoCount > 0 && hasReference ? null : 'preview_needs_photos';
}

export function PreviewPicture({url}) {
  const {t} = useWords();
  const label = t('consult.preview');
  return (
    <View style={styles.picture}>
      <OpenablePhoto urls={[url]} label={label}>
        <PhotoLabel icon="sparkles" label={label} />
      </OpenablePhoto>
    </View>
  );
}

// Everything before the picture: the wait, a failure, and the way to start one.
export function PreviewProgress({thread, answer, mayStart}) {
  const {t, explain} = useWords();
  const [requestPreview] = useRequestPreviewMutation();
  const {id, previewStatus, previewTries} = answer;

  if (previewStatus === 'generating') {
    return (
      <Card filled>
        <Row>
          <ActivityIndicator color={colours.brand} aria-hidden />
          <Text grow>{t('consult.generating')}</Text>
        </Row>
      </Card>
    );
  }
  const hasFailed = previewStatus === 'failed';
  return (
    <>
      {hasFailed && (
        <Hint icon="alert-circle-outline" text={t('consult.previewFailed')} />
      )}
      {hasFailed && mayStart && !mayTryPreview(answer) && (
        <Hint text={explain({code: 'preview_no_tries_left'})} />
      )}
      {mayStart && !previewRefusalOf(thread) && mayTryPreview(answer) && (
        <Button
          small
          kind="tinted"
          icon="sparkles-outline"
          label={
            hasFailed
              ? t('consult.retryPreview', {
                  left: MOST_PREVIEW_TRIES - previewTries,
                })
              : t('consult.generate')
          }
          onPress={() => requestPreview({id}).unwrap()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({picture: {width: '46%'}});
