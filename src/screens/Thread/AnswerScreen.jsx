import {ANSWER} from '@gyeol/domain/consultations';
import {useState} from 'react';
import {Toggle} from '../../components/controls/Toggle.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {ToggleField} from '../../components/forms/ToggleField.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useAnswerMutation,
  useThreadQuery,
} from '../../queries/consultations.js';
import {previewRefusalOf} from './Preview.jsx';
import {Question} from './Question.jsx';
import {
  BLANK_SUGGESTION,
  SUGGESTION_RULES,
  SuggestionFields,
} from './SuggestionFields.jsx';

function Composer({thread}) {
  const {t, explain} = useWords();
  const finish = useSavedAndBack();
  const [answer] = useAnswerMutation();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const previewRefusal = previewRefusalOf(thread);
  const form = useForm({
    initial: {text: '', withPreview: false, ...BLANK_SUGGESTION},
    rules: {text: ANSWER, ...(isSuggesting && SUGGESTION_RULES)},
    onSubmit: ({text, withPreview, ...suggestion}) =>
      finish(
        answer({
          id: thread.id,
          text,
          withPreview,
          suggestion: isSuggesting ? suggestion : null,
        }),
        t('consult.answerSent'),
      ),
  });
  return (
    <FormPage form={form} action={t('consult.sendAnswer')}>
      <Question thread={thread} />
      <TextField
        form={form}
        name="text"
        label={t('consult.yourAnswer')}
        hint={t('consult.answerHint')}
      />
      {previewRefusal ? (
        <Hint icon="sparkles-outline" text={explain({code: previewRefusal})} />
      ) : (
        <ToggleField
          form={form}
          name="withPreview"
          label={t('consult.generate')}
          note={t('consult.generateNote')}
        />
      )}
      <Toggle
        label={t('consult.suggest')}
        note={t('consult.suggestNote')}
        isOn={isSuggesting}
        onChange={setIsSuggesting}
      />
      {isSuggesting && <SuggestionFields form={form} />}
    </FormPage>
  );
}

export function AnswerScreen({route: {params}}) {
  const {t} = useWords();
  return (
    <Screen title={t('consult.answer')}>
      <Loaded
        query={useFresh(useThreadQuery({id: params.id}))}
        skeleton="paragraphs">
        {thread => <Composer thread={thread} />}
      </Loaded>
    </Screen>
  );
}
