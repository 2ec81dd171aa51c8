import {REASON} from '@gyeol/domain/booking';
import {TARGET_NAMES} from '@gyeol/domain/reports';
import {View} from 'react-native';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {TimelineItem} from '../../components/layout/TimelineItem.jsx';
import {PromptSheet} from '../../components/overlays/PromptSheet.jsx';
import {PhotoStrip} from '../../components/photos/PhotoStrip.jsx';
import {Stars} from '../../components/reviews/Stars.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useFresh} from '../../hooks/useFresh.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {
  useDecideCaseMutation,
  useReportCaseQuery,
} from '../../queries/moderation.js';
import {TimeLeftTag} from './TimeLeftTag.jsx';

function Content({reportCase: {targetType, content, reports}}) {
  const {t} = useWords();
  const [{quote}] = reports;
  return (
    <>
      {content?.context ? (
        <Section title={t(`moderation.contexts.${targetType}`)}>
          <Card filled>
            <Text>{content.context}</Text>
          </Card>
        </Section>
      ) : null}
      {content ? (
        <Card>
          {content.rating && <Stars rating={content.rating} />}
          <Text kind="lead">{content.text}</Text>
          <PhotoStrip urls={content.photoUrls} />
        </Card>
      ) : (
        <Banner tone="quiet" text={t('moderation.gone')} />
      )}
      {content?.text !== quote && (
        <Section title={t('moderation.asReported')}>
          <Text>{quote}</Text>
        </Section>
      )}
    </>
  );
}

function Decisions({reportCase: {targetType, targetId, author}}) {
  const {t} = useWords();
  const open = useOverlays();
  const finish = useSavedAndBack();
  const [decideCase] = useDecideCaseMutation();
  const decisions = [
    'dismiss',
    'remove',
    author && !author.suspendedAt && 'suspend',
  ].filter(Boolean);

  const decide = decision =>
    open(PromptSheet, {
      title: t(`moderation.decisions.${decision}`),
      body: [
        t(`moderation.effects.${decision}`),
        decision === 'suspend' &&
          t('account.willCancel', {count: author.futureBookings}),
      ]
        .filter(Boolean)
        .join(' '),
      label: t('moderation.reason'),
      rule: REASON,
      action: t(`moderation.decisions.${decision}`),
      isDestructive: decision !== 'dismiss',
      onSubmit: reason =>
        finish(
          decideCase({targetType, targetId, decision, reason}),
          t('moderation.decided'),
        ),
    });
  return (
    <Footer>
      {decisions.map(decision => (
        <Button
          key={decision}
          kind={decision === 'dismiss' ? 'outline' : 'caution'}
          label={t(`moderation.decisions.${decision}`)}
          onPress={() => decide(decision)}
        />
      ))}
    </Footer>
  );
}

export function ReportCaseScreen({
  navigation,
  route: {
    params: {targetType, targetId},
  },
}) {
  const {t, format, language} = useWords();
  return (
    <Screen title={TARGET_NAMES[targetType]?.[language]}>
      <Loaded
        query={useFresh(useReportCaseQuery({targetType, targetId}))}
        skeleton="paragraphs">
        {reportCase => {
          const {author, content, reports, dueAt} = reportCase;
          return (
            <>
              <Body gap={16}>
                <Row wrap gap={6}>
                  <TimeLeftTag dueAt={dueAt} />
                  {content?.moderation === 'hidden' && (
                    <Tag tone="solid" icon="eye-off" label={t('work.hidden')} />
                  )}
                </Row>
                {author && (
                  <Section
                    large
                    title={author.displayName}
                    note={dotted([
                      t(`account.roles.${author.role}`),
                      t('moderation.joined', {
                        date: format.date(author.createdAt),
                      }),
                      author.suspendedAt && t('moderation.suspended'),
                    ])}
                    action={
                      content?.designerId && {
                        label: t('moderation.openProfile'),
                        onPress: () =>
                          navigation.navigate('Designer', {
                            id: content.designerId,
                          }),
                      }
                    }
                  />
                )}
                <Content reportCase={reportCase} />
                <Section
                  title={t('moderation.reports', {count: reports.length})}>
                  <View>
                    {reports.map(
                      ({id, reason, note, reporterName, createdAt}, index) => (
                        <TimelineItem
                          key={id}
                          when={dotted([
                            format.dayTime(createdAt),
                            reporterName,
                          ])}
                          isLast={index === reports.length - 1}>
                          <Text kind="label">
                            {t(`trust.reasons.${reason}`)}
                          </Text>
                          {note ? <Text>{note}</Text> : null}
                        </TimelineItem>
                      ),
                    )}
                  </View>
                </Section>
              </Body>
              <Decisions reportCase={reportCase} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
