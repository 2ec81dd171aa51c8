import {toMillis} from '@gyeol/domain/korean-time';
import {useState} from 'react';
import {Chip} from '../../components/controls/Chip.jsx';
import {Rail} from '../../components/layout/Rail.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr, dotted} from '../../i18n/phrases.js';

const lastActivityOf = answer =>
  Math.max(
    ...[answer, ...answer.messages, ...answer.suggestions].map(({createdAt}) =>
      toMillis(createdAt),
    ),
  );

const activityOf = answers =>
  Object.fromEntries(answers.map(each => [each.id, lastActivityOf(each)]));

// One designer's exchange shows at a time, at first the one with the latest
// news. What arrives in another is marked, and never takes her away.
export function useChosenAnswer(answers) {
  const [chosenId, setChosenId] = useState(null);
  const [seen, setSeen] = useState(() => activityOf(answers));
  const [latest] = [...answers].sort(
    (a, b) => lastActivityOf(b) - lastActivityOf(a),
  );
  const answer = answers.find(({id}) => id === chosenId) ?? latest;
  if (answer && answer.id !== chosenId) {
    setChosenId(answer.id);
  }
  return {
    answer,
    hasNews: each => each !== answer && lastActivityOf(each) !== seen[each.id],
    choose({id}) {
      setSeen({...seen, ...activityOf([answer])});
      setChosenId(id);
    },
  };
}

export function AnswerTabs({answers, answer, hasNews, choose}) {
  const {t} = useWords();
  return (
    <Section title={t('consult.answers', {count: answers.length})}>
      <Rail>
        {answers.map(each => {
          const name = designerNameOr(t, each.designer?.displayName);
          const isNew = hasNews(each);
          return (
            <Chip
              key={each.id}
              role="radio"
              label={dotted([name, isNew && t('consult.unread')])}
              icon={isNew && 'chatbubble-ellipses'}
              isOn={each === answer}
              onPress={() => choose(each)}
            />
          );
        })}
      </Rail>
    </Section>
  );
}
