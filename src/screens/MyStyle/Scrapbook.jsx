import {SCRAP_TYPES} from '@gyeol/domain/saved';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Choices} from '../../components/controls/Choices.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useScrapsQuery} from '../../queries/saved.js';
import {DesignerScrap, PostScrap, VideoScrap} from './ScrapItems.jsx';

// `source` is the screen where such things are found.
const SHELVES = {
  designer: {Item: DesignerScrap, icon: 'heart-outline', source: ['Search']},
  consultation: {
    Item: PostScrap,
    icon: 'chatbubbles-outline',
    source: ['Consult', {tab: 'advice'}],
  },
  style: {
    Item: VideoScrap,
    columns: 2,
    icon: 'play-circle-outline',
    source: ['StyleList', {list: 'videos'}],
  },
};

export function Scrapbook() {
  const {t} = useWords();
  const navigation = useNavigation();
  const [type, setType] = useState('designer');
  const query = useScrapsQuery();
  const {Item, columns, icon, source} = SHELVES[type];
  return (
    <QueryList
      query={{
        ...query,
        currentData: query.currentData?.filter(
          scrap => scrap.targetType === type,
        ),
      }}
      Item={Item}
      columns={columns}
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
          icon={icon}
          title={t(`myStyle.noScraps.${type}`)}
          text={t(`myStyle.noScrapsHints.${type}`)}
          action={{
            label: t(`myStyle.browse.${type}`),
            onPress: () => navigation.navigate(...source),
          }}
        />
      }
    />
  );
}
