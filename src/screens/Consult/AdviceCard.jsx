import {useNavigation} from '@react-navigation/native';
import {Icon} from '../../components/Icon.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';

export function AdviceCard({item: {id, question, answers, createdAt}}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card onPress={() => navigation.navigate('Advice', {id})}>
      <Row spread>
        <Text kind="overline">{t('consult.asked')}</Text>
        <Text kind="small">{format.ago(createdAt, now)}</Text>
      </Row>
      <Text kind="name" lines={3}>
        {question}
      </Text>
      <Wash>
        <Row gap={4}>
          <Icon name="shield-checkmark" size={14} colour="brand" />
          <Text kind="smallStrong" colour="brand" shrink>
            {t('consult.designerAnswers', {count: answers.length})}
          </Text>
        </Row>
        {answers.length > 0 && <Text lines={3}>{answers[0].text}</Text>}
      </Wash>
    </Card>
  );
}
