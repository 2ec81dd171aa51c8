import {photoIdOf} from '@gyeol/domain/photos';
import {regionName} from '@gyeol/domain/regions';
import {StyleSheet, View} from 'react-native';
import {Hint} from '../../components/Hint.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {OpenablePhoto} from '../../components/photos/OpenablePhoto.jsx';
import {Text} from '../../components/Text.jsx';
import {audienceText} from '../../components/ThreadStatusTag.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {colours, radii} from '../../theme/index.js';

export function Question({thread}) {
  const {t, format, language} = useWords();
  const now = useNow();
  const {ownPhotoUrls, referencePhotoUrl, standing, moderation} = thread;
  const urls = [...ownPhotoUrls, referencePhotoUrl].filter(Boolean);
  const lockedCount =
    thread.ownPhotoCount + Number(thread.hasReference) - urls.length;
  // A designer who has yet to answer needs a proper look at the hair.
  const photoWidth =
    standing !== 'customer' && thread.answers.length === 0 ? 124 : 56;
  const about =
    standing === 'customer'
      ? [audienceText(t, thread), thread.isPublic && t('consult.isPublic')]
      : [thread.customerName, regionName(thread.regionCode, language)];
  return (
    <Card filled>
      <Text kind="small">
        {dotted([...about, format.ago(thread.createdAt, now)])}
      </Text>
      <Text kind="lead">{thread.question}</Text>
      {urls.length > 0 && (
        <Row wrap align="flex-end">
          {urls.map((url, index) => {
            const isReference = url === referencePhotoUrl;
            return (
              <OpenablePhoto
                key={photoIdOf(url)}
                urls={urls}
                index={index}
                width={photoWidth}
                label={isReference ? t('consult.reference') : undefined}>
                {isReference && (
                  <View style={styles.lock}>
                    <Icon name="lock-closed" size={11} />
                  </View>
                )}
              </OpenablePhoto>
            );
          })}
          {referencePhotoUrl && standing === 'customer' && (
            <Text kind="small" style={styles.note}>
              {t('consult.referenceSeen')}
            </Text>
          )}
        </Row>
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

const styles = StyleSheet.create({
  note: {flexGrow: 1, flexBasis: 120},
  // Smaller than the usual mark, which would cover the face on a thumbnail.
  lock: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colours.white,
  },
});
