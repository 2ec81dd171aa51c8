import {isAdult} from '@gyeol/domain/age';
import {MOST_OWN_PHOTOS, QUESTION} from '@gyeol/domain/consultations';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {Banner} from '../../components/Banner.jsx';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {ToggleField} from '../../components/forms/ToggleField.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {
  photoIdField,
  photoIdsField,
} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useForm} from '../../hooks/useForm.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {useAskMutation} from '../../queries/consultations.js';
import {useDesignerQuery} from '../../queries/designers.js';
import {useScrapsQuery} from '../../queries/saved.js';
import {ReferenceField} from './ReferenceField.jsx';

// Whom she can name: the designer that she came from, and her favourites.
function useAudience(firstDesignerId) {
  const {t} = useWords();
  const first = useDesignerQuery(
    {id: firstDesignerId},
    {skip: !firstDesignerId},
  ).data;
  const favourites = (useScrapsQuery().data ?? []).filter(
    ({targetType, target}) => targetType === 'designer' && target,
  );
  return new Map([
    ...(firstDesignerId
      ? [[firstDesignerId, first?.displayName ?? t('consult.thisDesigner')]]
      : []),
    ...favourites.map(({targetId, target}) => [targetId, target.displayName]),
  ]);
}

function WhoSeesWhat({name, isOpenToAll}) {
  const {t} = useWords();
  const {birthDate} = useAccount();
  const openText = isAdult(birthDate, useNow())
    ? t('consult.seenByAll')
    : t('consult.seenByAllMinor');
  return (
    <Banner
      icon="lock-closed"
      title={t('consult.whoSees')}
      text={isOpenToAll ? openText : t('consult.seenByOne', {name})}
    />
  );
}

export function NewConsultationScreen({navigation, route: {params}}) {
  const {t} = useWords();
  const {designerId = null, styleId, lookbookItemId} = params ?? {};
  const names = useAudience(designerId);
  const [ask] = useAskMutation();
  // Sent with every try, so that one whose answer was lost is not asked twice.
  const [draftId] = useState(() => uuid());
  const form = useForm({
    initial: {
      question: '',
      ownPhotoIds: [],
      photoId: [],
      savedLook: styleId || lookbookItemId ? {styleId, lookbookItemId} : null,
      designerId,
      isPublic: false,
    },
    rules: {
      question: QUESTION,
      ownPhotoIds: photoIdsField(),
      photoId: photoIdField(),
    },
    async onSubmit({photoId, savedLook, ...values}) {
      const {id} = await ask({
        ...values,
        id: draftId,
        reference: photoId ? {photoId} : savedLook,
      }).unwrap();
      navigation.replace('Thread', {id});
    },
  });
  const target = form.values.designerId;

  return (
    <Screen title={t('consult.new')}>
      <FormPage form={form} action={t('consult.send')}>
        <ChoiceField
          form={form}
          name="designerId"
          label={t('consult.whom')}
          hint={names.size === 0 && t('consult.whomHint')}
          scrolls
          options={[null, ...names.keys()]}
          labelOf={id => names.get(id) ?? t('consult.allDesigners')}
        />
        <TextField
          form={form}
          name="question"
          label={t('consult.question')}
          placeholder={t('consult.questionExample')}
        />
        <PhotoField
          form={form}
          name="ownPhotoIds"
          max={MOST_OWN_PHOTOS}
          label={t('consult.ownPhotos')}
          hint={t('consult.ownPhotosHint')}
        />
        <ReferenceField form={form} />
        <WhoSeesWhat name={names.get(target)} isOpenToAll={target === null} />
        <ToggleField
          form={form}
          name="isPublic"
          label={t('consult.makePublic')}
          note={t('consult.publicNote')}
        />
      </FormPage>
    </Screen>
  );
}
