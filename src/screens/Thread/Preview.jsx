import {MOST_PREVIEW_TRIES, mayTryPreview} from '@gyeol/domain/consultations';
import {ActivityIndicator} from 'react-native';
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

const PREVIEW_WIDTH = 180;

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

export function Preview({thread, answer, mayStart}) {
  const {t} = useWords();
  const [requestPreview] = useRequestPreviewMutation();
  const {id, previewStatus, previewImageUrl, previewTries} = answer;
  const label = t('consult.preview');

  if (previewImageUrl) {
    return (
      <Row>
        <OpenablePhoto
          urls={[previewImageUrl]}
          label={label}
          width={PREVIEW_WIDTH}>
          <PhotoLabel icon="sparkles" label={label} />
        </OpenablePhoto>
      </Row>
    );
  }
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
