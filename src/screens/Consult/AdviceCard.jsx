import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components/layout/Card.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';

export function AdviceCard({item: {id, question, answers, createdAt}}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card onPress={() => navigation.navigate('Advice', {id})}>
      <Text kind="name" lines={3}>
        {question}
      </Text>
      {answers.length > 0 && (
        <Card filled>
          <Text lines={3}>{answers[0].text}</Text>
        </Card>
      )}
      <Text kind="small">
        {dotted([
          format.ago(createdAt, now),
          t('consult.answers', {count: answers.length}),
        ])}
      </Text>
    </Card>
  );
}
