import {tagsOfProfile} from '@gyeol/domain/recommend';
import {STYLE_NAMES} from '@gyeol/domain/style-terms';
import {useWords} from '../../hooks/useWords.js';
import {MatchingTraits} from '../hair/MatchingTraits.jsx';
import {Row} from '../layout/Row.jsx';
import {PhotoStage} from '../photos/PhotoStage.jsx';
import {Tag} from '../Tag.jsx';
import {Text} from '../Text.jsx';

// A work as customers see it: on its page, and when she is asked to be in one.
export function WorkShowcase({work, hasTitle}) {
  const {t, language} = useWords();
  const {caption, styleTags} = work;
  return (
    <>
      <PhotoStage
        photoUrls={work.photoUrls}
        beforePhotoUrl={work.beforePhotoUrl}
        ribbon={work.isVerified && t('work.verified')}
      />
      {hasTitle && <Text kind="heading">{work.title}</Text>}
      {caption ? <Text>{caption}</Text> : null}
      {styleTags.length > 0 && (
        <Row wrap gap={6}>
          {styleTags.map(tag => (
            <Tag key={tag} tone="quiet" label={STYLE_NAMES[tag][language]} />
          ))}
        </Row>
      )}
      <MatchingTraits
        title={t('work.startedFrom')}
        tags={tagsOfProfile(work)}
      />
    </>
  );
}
