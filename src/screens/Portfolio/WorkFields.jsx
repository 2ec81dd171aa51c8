import {choiceField} from '@gyeol/domain/fields';
import {HAIR_TRAITS} from '@gyeol/domain/hair';
import {WORK_FIELDS} from '@gyeol/domain/portfolio';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {StyleTagsField} from '../../components/works/StyleTagsField.jsx';
import {useWords} from '../../hooks/useWords.js';

export const BLANK_WORK = {
  title: '',
  caption: '',
  serviceId: null,
  styleTags: [],
  length: null,
  thickness: null,
  volume: null,
  curl: null,
};

export const workRules = services => ({
  ...WORK_FIELDS,
  serviceId: choiceField(services.map(({id}) => id)),
});

export function WorkFields({form, services}) {
  const {t} = useWords();
  return (
    <>
      <TextField form={form} name="title" label={t('work.title')} />
      <TextField form={form} name="caption" label={t('work.caption')} />
      <ChoiceField
        form={form}
        name="serviceId"
        label={t('work.service')}
        options={services.map(({id}) => id)}
        labelOf={id => services.find(service => service.id === id).name}
      />
      <Section large title={t('work.startedFrom')} note={t('work.traitsHint')}>
        {Object.entries(HAIR_TRAITS).map(([trait, options]) => (
          <ChoiceField
            key={trait}
            form={form}
            name={trait}
            optional
            label={t(`hair.traits.${trait}`)}
            options={options}
            labelOf={value => t(`hair.${trait}.${value}`)}
          />
        ))}
      </Section>
      <StyleTagsField form={form} />
    </>
  );
}
