import {photoIdOf} from '@gyeol/domain/photos';
import {regionName} from '@gyeol/domain/regions';
import {Hint} from '../../components/Hint.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {PhotoMark} from '../../components/photos/OnPhoto.jsx';
import {OpenablePhoto} from '../../components/photos/OpenablePhoto.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';

export function Question({thread}) {
  const {t, format, language} = useWords();
  const now = useNow();
  const {ownPhotoUrls, referencePhotoUrl, standing, moderation} = thread;
  const urls = [...ownPhotoUrls, referencePhotoUrl].filter(Boolean);
  const lockedCount =
    thread.ownPhotoCount + Number(thread.hasReference) - urls.length;
  const about =
    standing === 'customer'
      ? [thread.isPublic && t('consult.isPublic')]
      : [thread.customerName, regionName(thread.regionCode, language)];
  return (
    <Card filled>
      <Text kind="small">
        {dotted([...about, format.ago(thread.createdAt, now)])}
      </Text>
      <Text kind="lead">{thread.question}</Text>
      {urls.length > 0 && (
        <Row wrap gap={6}>
          {urls.map((url, index) => {
            const isReference = url === referencePhotoUrl;
            return (
              <OpenablePhoto
                key={photoIdOf(url)}
                urls={urls}
                index={index}
                width={60}
                size="thumb"
                label={isReference ? t('consult.reference') : undefined}>
                {isReference && <PhotoMark icon="lock-closed" />}
              </OpenablePhoto>
            );
          })}
        </Row>
      )}
      {referencePhotoUrl && standing === 'customer' && (
        <Hint icon="lock-closed-outline" text={t('consult.referenceSeen')} />
      )}
      {lockedCount > 0 && (
        <Hint
          icon="lock-closed-outline"
          text={t('consult.lockedPhotos', {count: lockedCount})}
        />
      )}
      {moderation !== 'visible' && (
        <Hint icon="eye-off-outline" text={t(`trust.states.${moderation}`)} />
      )}
    </Card>
  );
}
