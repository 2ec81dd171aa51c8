import {tagsOfProfile} from '@gyeol/domain/recommend';
import {useHairProfile} from '../../hooks/useKept.js';
import {useWords} from '../../hooks/useWords.js';
import {tagText} from '../../i18n/phrases.js';
import {Chip} from '../controls/Chip.jsx';
import {Row} from '../layout/Row.jsx';
import {Section} from '../layout/Section.jsx';
import {Text} from '../Text.jsx';

export function MatchingTraits({title, tags}) {
  const {t} = useWords();
  const ownTags = tagsOfProfile(useHairProfile().data);
  const matches = tag => ownTags.includes(tag);
  return (
    tags.length > 0 && (
      <Section title={title}>
        <Row wrap gap={6} rowGap={6}>
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tagText(t, tag)}
              icon={matches(tag) ? 'checkmark' : undefined}
              isOn={matches(tag)}
            />
          ))}
        </Row>
        {tags.some(matches) && <Text kind="small">{t('hair.ticked')}</Text>}
      </Section>
    )
  );
}
