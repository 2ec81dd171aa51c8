import {descriptionOf, titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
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
  const playNext = next ? () => navigation.setParams({id: next.id}) : undefined;
  return (
    <>
      <Body key={id} gap={8}>
        <Player
          style={style}
          isMuted={isMuted}
          onMute={setIsMuted}
          onNext={playNext}
        />
        <Row gap={12} align="flex-start">
          <Text grow>{descriptionOf(style, language)}</Text>
          <ScrapButton targetType="style" targetId={id} />
        </Row>
        {next && (
          <Card onPress={playNext} style={styles.next}>
            <MediaRow
              photoUrl={next.imageUrl}
              title={titleOf(next, language)}
              lines={[t('styles.next')]}
              end={<Icon name="play-circle-outline" size={28} colour="brand" />}
            />
          </Card>
        )}
      </Body>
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

const styles = StyleSheet.create({next: {marginTop: 4}});
