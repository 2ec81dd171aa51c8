import {TREATMENT_TYPES, lastDates} from '@gyeol/domain/hair-profile';
import {useState} from 'react';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {formulaTables} from '../../components/hair/formula-words.js';
import {FormulaCard} from '../../components/hair/RecordDetails.jsx';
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
import {dayAgoText, dotted, traitRows} from '../../i18n/phrases.js';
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
          title={t('hair.allergyNote')}>
          <Text kind="title">{text ?? t('hair.notGiven')}</Text>
          <Row>
            <Link
              colour="caution"
              icon="eye-off-outline"
              label={t('hair.hideAllergies')}
              onPress={() => setIsShown(false)}
            />
          </Row>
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
function LatestFormulas() {
  const {t, format} = useWords();
  const {data: records = []} = useHairRecords();
  const tables = records.flatMap(({formulas, visitedAt}) =>
    formulaTables(t, formulas).map(table => ({...table, visitedAt})),
  );
  return tables
    .filter(table => table === tables.find(({type}) => type === table.type))
    .map(({type, title, rows, visitedAt}) => (
      <FormulaCard
        key={type}
        large
        title={dotted([title, format.date(visitedAt)])}
        rows={rows}
      />
    ));
}

export function SalonCardScreen({navigation}) {
  const {t, format} = useWords();
  const now = useNow();
  return (
    <Screen
      title={t('myStyle.showInSalon')}
      actions={
        <Link
          inHeader
          label={t('hair.profile')}
          onPress={() => navigation.navigate('HairProfile')}
        />
      }>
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
              <LatestFormulas />
            </Body>
          );
        }}
      </Loaded>
    </Screen>
  );
}
