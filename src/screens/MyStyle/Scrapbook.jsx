import {SCRAP_TYPES} from '@gyeol/domain/saved';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Choices} from '../../components/controls/Choices.jsx';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {RatingBadge} from '../../components/designers/RatingBadge.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useScrap} from '../../hooks/useScrap.js';
import {useWords} from '../../hooks/useWords.js';
import {placeOf} from '../../i18n/phrases.js';
import {openTab} from '../../navigation/links.js';
import {useScrapsQuery} from '../../queries/saved.js';

const ICONS = {
  designer: 'heart-outline',
  consultation: 'chatbubbles-outline',
  style: 'play-circle-outline',
};

function describe({t, language}, {targetType, target}) {
  if (!target) {
    return {title: t('myStyle.unavailable'), icon: 'eye-off-outline'};
  }
  if (targetType === 'designer') {
    return {
      screen: 'Designer',
      title: target.displayName,
      lines: [placeOf(target, language)],
      children: <RatingBadge of={target} />,
    };
  }
  if (targetType === 'style') {
    return {
      screen: target.hasVideo ? 'Video' : 'Style',
      title: titleOf(target, language),
      lines: [TYPE_NAMES[target.category][language]],
    };
  }
  return {
    screen: 'Advice',
    title: target.question,
    lines: [t('consult.answers', {count: target.answerCount})],
  };
}

function Scrap({item: scrap}) {
  const words = useWords();
  const {t} = words;
  const open = useOverlays();
  const navigation = useNavigation();
  const {targetType, targetId, target} = scrap;
  const {toggle} = useScrap(targetType, targetId);
  const {screen, ...row} = describe(words, scrap);
  const remove = () =>
    open(ConfirmSheet, {
      title: t('myStyle.deleteScrap'),
      body: row.title,
      action: t('common.delete'),
      isDestructive: true,
      onConfirm: toggle,
    });
  return (
    <Card role="article" aria-label={row.title}>
      <Row gap={0}>
        <Stack grow>
          <Tap
            disabled={!screen}
            onPress={() => navigation.navigate(screen, {id: targetId})}>
            <MediaRow
              photoUrl={target?.photoUrl}
              icon={ICONS[targetType]}
              photoWidth={54}
              {...row}
            />
          </Tap>
        </Stack>
        <IconButton
          icon="trash-outline"
          size={18}
          colour="quiet"
          label={t('common.deleteNamed', {title: row.title})}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}

export function Scrapbook() {
  const {t} = useWords();
  const navigation = useNavigation();
  const [type, setType] = useState('designer');
  const query = useScrapsQuery();
  const browse = {
    designer: () => openTab(navigation, 'Search'),
    consultation: () => openTab(navigation, 'Consult', {tab: 'advice'}),
    style: () => navigation.navigate('StyleList', {list: 'videos'}),
  };
  return (
    <QueryList
      query={{
        ...query,
        currentData: query.currentData?.filter(
          scrap => scrap.targetType === type && !scrap.isPending,
        ),
      }}
      Item={Scrap}
      gap={8}
      header={
        <Choices
          scrolls
          options={SCRAP_TYPES}
          value={type}
          labelOf={each => t(`myStyle.scrapTypes.${each}`)}
          onChange={setType}
        />
      }
      empty={
        <EmptyState
          icon={ICONS[type]}
          title={t(`myStyle.noScraps.${type}`)}
          action={{label: t(`myStyle.browse.${type}`), onPress: browse[type]}}
        />
      }
    />
  );
}
