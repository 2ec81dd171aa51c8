import {descriptionOf, titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {itemsOf} from '../../components/states/QueryList.jsx';
import {ScrapButton} from '../../components/styles/ScrapButton.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useStylesInfiniteQuery} from '../../queries/styles.js';
import {Player} from './Player.jsx';
import {SaveStyleButton} from './SaveStyleButton.jsx';
import {useStyle} from './useStyle.js';

function Watching({style}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const {id, category} = style;
  const videos =
    itemsOf(useStylesInfiniteQuery({category, withVideo: true}).data) ?? [];
  const next =
    videos.length > 1 &&
    videos[(videos.findIndex(video => video.id === id) + 1) % videos.length];
  return (
    <>
      <Stack grow gutter gap={0}>
        <Player
          key={id}
          style={style}
          onNext={next ? () => navigation.setParams({id: next.id}) : undefined}
        />
        <Row gap={12} style={styles.about}>
          <Text grow lines={3}>
            {descriptionOf(style, language)}
          </Text>
          <ScrapButton targetType="style" targetId={id} />
        </Row>
      </Stack>
      <Footer>
        <Button
          kind="outline"
          label={t('styles.details')}
          onPress={() => navigation.navigate('Style', {id})}
        />
        <SaveStyleButton style={style} />
      </Footer>
    </>
  );
}

export function VideoScreen({route: {params}}) {
  const {language} = useWords();
  const query = useStyle(params.id);
  const style = shownDataOf(query);
  return (
    <Screen title={style && titleOf(style, language)}>
      <Loaded query={query} skeleton="page">
        {() => <Watching style={style} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({about: {paddingBottom: 12}});
