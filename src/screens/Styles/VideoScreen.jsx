import {descriptionOf, titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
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
import {StyleScreen} from './StyleScreen.jsx';
import {useStyle} from './useStyle.js';

function Watching({style}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  // Kept here, so that it holds for the next video.
  const [isMuted, setIsMuted] = useState(true);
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
          isMuted={isMuted}
          onMute={setIsMuted}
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
          onPress={() => navigation.navigate('Style', {id}, {pop: true})}
        />
        <SaveStyleButton style={style} />
      </Footer>
    </>
  );
}

export function VideoScreen(props) {
  const {language} = useWords();
  const query = useStyle(props.route.params.id);
  const style = shownDataOf(query);
  if (style && !style.videoUrl) {
    return <StyleScreen {...props} />;
  }
  return (
    <Screen title={style && titleOf(style, language)}>
      <Loaded query={query} skeleton="page">
        {() => <Watching style={style} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({about: {paddingBottom: 12}});
