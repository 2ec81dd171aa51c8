import {TREATMENT_TYPES, lastDates} from '@gyeol/domain/hair-profile';
import {useState} from 'react';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {RecordDetails} from '../../components/hair/RecordDetails.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Facts} from '../../components/layout/Facts.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useHairProfile, useHairRecords} from '../../hooks/useKept.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dayAgoText, traitRows} from '../../i18n/phrases.js';
import {useAllergiesQuery} from '../../queries/hair-profile.js';

function AllergyReveal() {
  const {t} = useWords();
  const [isShown, setIsShown] = useState(false);
  const query = useAllergiesQuery();
  return isShown ? (
    <Loaded inline query={query} skeleton="paragraph">
      {({text}) => (
        <Banner
          tone="caution"
          icon="alert-circle"
          title={t('hair.allergyNote')}
          onPress={() => setIsShown(false)}>
          <Text kind="title">{text ?? t('hair.notGiven')}</Text>
        </Banner>
      )}
    </Loaded>
  ) : (
    <Button
      kind="caution"
      icon="eye-outline"
      label={t('hair.showAllergies')}
      onPress={() => setIsShown(true)}
    />
  );
}

// The latest formula of each type, whichever visit it came from.
const latestFormulas = records =>
  Object.assign({}, ...[...records].reverse().map(({formulas}) => formulas));

export function SalonCardScreen() {
  const {t, format} = useWords();
  const now = useNow();
  const {data: records = []} = useHairRecords();
  return (
    <Screen title={t('myStyle.showInSalon')}>
      <Loaded query={useHairProfile()} skeleton="paragraphs">
        {profile => {
          const latest = lastDates(profile.treatments);
          return (
            <Body>
              <Wash tone="brand">
                {TREATMENT_TYPES.map(type => (
                  <Row key={type} spread>
                    <Text kind="heading" colour="brandTint">
                      {t(`hair.treatments.${type}`)}
                    </Text>
                    <Text
                      kind={latest[type] ? 'display' : 'lead'}
                      colour="white"
                      shrink>
                      {latest[type]
                        ? dayAgoText(format, latest[type], now)
                        : t('hair.notRecorded')}
                    </Text>
                  </Row>
                ))}
              </Wash>
              <AllergyReveal />
              <Facts large rows={traitRows(t, profile)} />
              <RecordDetails
                large
                record={{formulas: latestFormulas(records)}}
              />
            </Body>
          );
        }}
      </Loaded>
    </Screen>
  );
}
