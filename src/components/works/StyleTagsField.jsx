import {MOST_STYLE_TAGS} from '@gyeol/domain/portfolio';
import {
  COLOUR_NAMES,
  SHAPE_NAMES,
  STYLE_NAMES,
} from '@gyeol/domain/style-terms';
import {useWords} from '../../hooks/useWords.js';
import {ChoiceField} from '../forms/ChoiceField.jsx';

export function StyleTagsField({form}) {
  const {t, language} = useWords();
  const shared = {
    form,
    name: 'styleTags',
    max: MOST_STYLE_TAGS,
    labelOf: tag => STYLE_NAMES[tag][language],
  };
  return (
    <>
      <ChoiceField
        {...shared}
        label={t('work.shapeTags')}
        options={Object.keys(SHAPE_NAMES)}
      />
      <ChoiceField
        {...shared}
        label={t('work.colourTags')}
        options={Object.keys(COLOUR_NAMES)}
      />
    </>
  );
}
