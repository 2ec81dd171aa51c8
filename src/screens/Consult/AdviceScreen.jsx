import {Button} from '../../components/controls/Button.jsx';
import {Hint} from '../../components/Hint.jsx';
import {IconRow} from '../../components/IconTile.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {ScrapButton} from '../../components/styles/ScrapButton.jsx';
import {Text} from '../../components/Text.jsx';
import {useReportOption} from '../../components/trust/useReportOption.js';
import {useWords} from '../../hooks/useWords.js';
import {useAdviceQuery} from '../../queries/consultations.js';

function PublicAnswer({answer, place}) {
  const {t} = useWords();
  const title = t('consult.answerNumber', {place});
  return (
    <Card>
      <IconRow
        icon="cut-outline"
        title={title}
        note={t('consult.licenceChecked')}
        end={
          <MoreButton
            title={title}
            size={18}
            colour="quiet"
            options={[useReportOption('answer', answer.id)]}
          />
        }
      />
      <Text kind="lead">{answer.text}</Text>
    </Card>
  );
}

export function AdviceScreen({navigation, route: {params}}) {
  const {t, format} = useWords();
  const {id} = params;
  const query = useAdviceQuery({id});
  const reportOption = useReportOption('consultation', id);
  const title = t('consult.tabs.advice');
  return (
    <Screen
      title={title}
      actions={
        <MoreButton
          title={title}
          options={[shownDataOf(query) && reportOption]}
        />
      }>
      <Loaded query={query} skeleton="paragraphs">
        {({question, answers, createdAt}) => (
          <Body gap={12}>
            <Stack gap={4}>
              <Text kind="overline">{t('consult.asked')}</Text>
              <Text kind="heading">{question}</Text>
              <Row spread>
                <Text kind="small">{format.date(createdAt)}</Text>
                <ScrapButton targetType="consultation" targetId={id} />
              </Row>
            </Stack>
            {answers.map((answer, index) => (
              <PublicAnswer key={answer.id} answer={answer} place={index + 1} />
            ))}
            <Hint icon="lock-closed-outline" text={t('consult.adviceNote')} />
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
