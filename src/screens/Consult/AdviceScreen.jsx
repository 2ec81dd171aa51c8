import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {ScrapButton} from '../../components/styles/ScrapButton.jsx';
import {Text} from '../../components/Text.jsx';
import {useReportOption} from '../../components/trust/useReportOption.js';
import {useWords} from '../../hooks/useWords.js';
import {useAdviceQuery} from '../../queries/consultations.js';

function PublicAnswer({answer, place}) {
  const {t} = useWords();
  const title = t('consult.answerNumber', {place});
  return (
    <Card filled gap={0} style={styles.answer}>
      <Row spread>
        <Text kind="smallStrong" colour="brand">
          {title}
        </Text>
        <MoreButton
          title={title}
          size={18}
          colour="quiet"
          options={[useReportOption('answer', answer.id)]}
        />
      </Row>
      <Text colour="ink">{answer.text}</Text>
    </Card>
  );
}

export function AdviceScreen({
  navigation,
  route: {
    params: {id},
  },
}) {
  const {t, format} = useWords();
  const title = t('consult.tabs.advice');
  return (
    <Screen
      title={title}
      actions={
        <MoreButton
          title={title}
          options={[useReportOption('consultation', id)]}
        />
      }>
      <Loaded query={useAdviceQuery({id})} skeleton="paragraphs">
        {({question, answers, createdAt}) => (
          <Body gap={12}>
            <Text kind="heading">{question}</Text>
            <Row spread>
              <Text kind="small">{format.date(createdAt)}</Text>
              <ScrapButton targetType="consultation" targetId={id} />
            </Row>
            {answers.map((answer, index) => (
              <PublicAnswer key={answer.id} answer={answer} place={index + 1} />
            ))}
          </Body>
        )}
      </Loaded>
      <Footer>
        <Button
          label={t('consult.askOwn')}
          onPress={() => navigation.navigate('NewConsultation')}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({answer: {paddingTop: 0}});
