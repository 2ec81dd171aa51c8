import {detailsDeadlineOf, mayAddDetails} from '@gyeol/domain/hair-records';
import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';

export function DesignersRecord({record, children}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const {id, dueOn, publication, customerName: name} = record;
  const isOpen = mayAddDetails(record, useNow());
  const mayAsk = record.mayAskToPublish && !publication;
  const isReadyToAsk = mayAsk && record.photoUrls.length > 0;
  return (
    <>
      <Body gap={16}>
        {children}
        {dueOn && (
          <Hint
            icon="calendar-outline"
            text={dotted([
              t('record.due', {date: format.shortDate(dueOn)}),
              t('record.weeksAfter', {count: record.nextVisitWeeks}),
            ])}
          />
        )}
        {publication && (
          <Banner
            tone="quiet"
            icon="images-outline"
            text={t(`record.forDesigner.${publication.status}`, {name})}
          />
        )}
        {mayAsk && !isReadyToAsk && isOpen && (
          <Banner
            icon="shield-checkmark-outline"
            text={t('record.photosFirst', {name})}
          />
        )}
      </Body>
      {(isOpen || isReadyToAsk) && (
        <Footer
          above={
            isOpen && (
              <Hint
                text={t('record.openUntil', {
                  when: format.dayTime(detailsDeadlineOf(record)),
                })}
              />
            )
          }>
          {isOpen && (
            <Button
              kind={isReadyToAsk ? 'outline' : 'main'}
              label={
                record.detailedAt
                  ? t('record.editDetails')
                  : t('record.addDetails')
              }
              onPress={() => navigation.navigate('RecordForm', {id})}
            />
          )}
          {isReadyToAsk && (
            <Button
              label={t('record.askToPublish')}
              onPress={() => navigation.navigate('AskToPublish', {id})}
            />
          )}
        </Footer>
      )}
    </>
  );
}
