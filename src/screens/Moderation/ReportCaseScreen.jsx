import {TARGET_NAMES} from '@gyeol/domain/reports';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {IconRow} from '../../components/IconTile.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {TimelineItem} from '../../components/layout/TimelineItem.jsx';
import {PhotoStrip} from '../../components/photos/PhotoStrip.jsx';
import {Stars} from '../../components/reviews/Stars.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useFresh} from '../../hooks/useFresh.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useReportCaseQuery} from '../../queries/moderation.js';
import {colours} from '../../theme/index.js';
import {HiddenTag, TimeLeftTag} from './CaseTags.jsx';
import {Decisions} from './Decisions.jsx';

function Author({author}) {
  const {t, format} = useWords();
  return (
    <IconRow
      icon="person-outline"
      title={author.displayName}
      note={dotted([
        t(`account.roles.${author.role}`),
        t('moderation.joined', {date: format.date(author.createdAt)}),
      ])}
      end={
        author.suspendedAt && (
          <Tag tone="caution" label={t('moderation.suspended')} />
        )
      }
    />
  );
}

function Quoted({title, text}) {
  return (
    <Card filled gap={2}>
      <Text kind="smallStrong" colour="body">
        {title}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}

function Content({reportCase: {targetType, content, author, reports}}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const [{quote}] = reports;
  return (
    <Stack>
      {content?.context ? (
        <Quoted
          title={t(`moderation.contexts.${targetType}`)}
          text={content.context}
        />
      ) : null}
      <Card gap={12} style={styles.reported}>
        {author && <Author author={author} />}
        {content ? (
          <Stack>
            {content.rating ? <Stars rating={content.rating} /> : null}
            {content.text ? <Text kind="lead">{content.text}</Text> : null}
            <PhotoStrip urls={content.photoUrls} width={82} />
          </Stack>
        ) : (
          <Banner tone="quiet" text={t('moderation.gone')} />
        )}
        {content?.designerId && (
          <Button
            small
            kind="tinted"
            label={t('moderation.openProfile')}
            onPress={() =>
              navigation.navigate('Designer', {id: content.designerId})
            }
          />
        )}
      </Card>
      {quote && content?.text !== quote ? (
        <Quoted title={t('moderation.asReported')} text={quote} />
      ) : null}
    </Stack>
  );
}

function Reports({reports}) {
  const {t, format} = useWords();
  return (
    <Section large title={t('moderation.reports', {count: reports.length})}>
      <View>
        {reports.map(({id, reason, note, reporterName, createdAt}, index) => (
          <TimelineItem
            key={id}
            when={dotted([format.dayTime(createdAt), reporterName])}
            isLast={index === reports.length - 1}>
            <Text kind="strong">{t(`trust.reasons.${reason}`)}</Text>
            {note ? <Text>{note}</Text> : null}
          </TimelineItem>
        ))}
      </View>
    </Section>
  );
}

export function ReportCaseScreen({route: {params}}) {
  const {t, language} = useWords();
  const {targetType, targetId} = params;
  const thing = TARGET_NAMES[targetType]?.[language].toLowerCase();
  return (
    <Screen title={thing && t('moderation.reportedThing', {thing})}>
      <Loaded
        query={useFresh(useReportCaseQuery({targetType, targetId}))}
        skeleton="paragraphs">
        {reportCase => (
          <>
            <Body gap={16}>
              <Row wrap gap={6}>
                <TimeLeftTag dueAt={reportCase.dueAt} />
                {reportCase.content?.moderation === 'hidden' && <HiddenTag />}
              </Row>
              <Content reportCase={reportCase} />
              <Reports reports={reportCase.reports} />
            </Body>
            <Decisions reportCase={reportCase} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({reported: {borderColor: colours.line}});
