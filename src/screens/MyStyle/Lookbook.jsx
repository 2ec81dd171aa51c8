import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {PhotoViewer} from '../../components/photos/PhotoViewer.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useLookbook} from '../../hooks/useLookbook.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {refusalsDismissed} from '../../store/lookbook-queue.js';
import {LookTile, lookTitle} from './LookTile.jsx';

function Refusals() {
  const words = useWords();
  const {t, explain} = words;
  const dispatch = useDispatch();
  const refused = useSelector(state => state.lookbookQueue.refused);
  return (
    refused.length > 0 && (
      <Banner
        role="alert"
        tone="caution"
        icon="alert-circle-outline"
        title={t('myStyle.refused')}>
        {refused.map(({item, problem}, index) => (
          <Text key={index}>
            {lookTitle(words, item)}: {explain(problem)}
          </Text>
        ))}
        <Stack align="flex-end">
          <Link
            label={t('common.dismiss')}
            onPress={() => dispatch(refusalsDismissed())}
          />
        </Stack>
      </Banner>
    )
  );
}

export function Lookbook() {
  const words = useWords();
  const {t} = words;
  const open = useOverlays();
  const navigation = useNavigation();
  const query = useLookbook();
  const shown = query.data?.filter(item => item.imageUrl) ?? [];

  const show = id =>
    open(PhotoViewer, {
      photos: shown.map(item => ({
        url: item.imageUrl,
        caption: lookTitle(words, item),
        note: item.note,
      })),
      startAt: shown.findIndex(item => item.id === id),
    });

  const header = (
    <>
      <Refusals />
      {shown.length > 0 && (
        <Wash tone="brand">
          <Row>
            <Stack grow gap={0}>
              <Text kind="name" colour="white" role="heading">
                {t('myStyle.wannabe')}
              </Text>
              <Text kind="small" colour="brandTint">
                {t('myStyle.lookCount', {total: shown.length})}
              </Text>
            </Stack>
            <Link
              colour="white"
              icon="expand-outline"
              label={t('myStyle.showInSalon')}
              onPress={() => show(shown[0].id)}
            />
          </Row>
        </Wash>
      )}
    </>
  );
  return (
    <QueryList
      query={query}
      Item={LookTile}
      itemProps={{onShow: show}}
      columns={2}
      skeleton="pairs"
      header={header}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title={t('myStyle.noLooks')}
          text={t('myStyle.noLooksHint')}
          action={{
            label: t('myStyle.seeTrending'),
            onPress: () => navigation.navigate('StyleList', {list: 'trending'}),
          }}
        />
      }
    />
  );
}
