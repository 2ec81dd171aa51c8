import {sizedPhotoUrl} from '@gyeol/domain/photos';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {descriptionOf, titleOf} from '@gyeol/domain/styles';
import {Button} from '../../components/controls/Button.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {MatchingTraits} from '../../components/hair/MatchingTraits.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {PhotoStage} from '../../components/photos/PhotoStage.jsx';
import {ShareButton} from '../../components/ShareButton.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useDevice} from '../../hooks/useDevice.js';
import {useWords} from '../../hooks/useWords.js';
import {linkTo} from '../../navigation/links.js';
import {DesignersWithStyle} from './DesignersWithStyle.jsx';
import {SaveStyleButton} from './SaveStyleButton.jsx';
import {useStyle} from './useStyle.js';

export function StyleScreen({
  navigation,
  route: {
    params: {id},
  },
}) {
  const {t, language} = useWords();
  const {apiUrl} = useDevice();
  const query = useStyle(id);
  const style = shownDataOf(query);
  const title = style && titleOf(style, language);
  return (
    <Screen
      title={title}
      actions={
        style && (
          <ShareButton
            lines={[
              title,
              descriptionOf(style, language),
              apiUrl + sizedPhotoUrl(style.imageUrl, 'full'),
              linkTo(`styles/${id}`),
            ]}
          />
        )
      }>
      <Loaded query={query} skeleton="page">
        {() => (
          <>
            <Body key={id} gap={16}>
              <PhotoStage photoUrls={style.photoUrls} />
              <Stack gap={4}>
                <Row spread>
                  <Row wrap gap={6}>
                    <Tag label={TYPE_NAMES[style.category][language]} />
                    <Tag
                      tone="quiet"
                      label={t(`styles.genderFits.${style.genderFit}`)}
                    />
                  </Row>
                  {style.videoUrl && (
                    <Link
                      icon="play-circle"
                      label={t('styles.watch')}
                      onPress={() =>
                        navigation.navigate('Video', {id}, {pop: true})
                      }
                    />
                  )}
                </Row>
                <Text kind="lead" colour="body">
                  {descriptionOf(style, language)}
                </Text>
              </Stack>
              <MatchingTraits title={t('styles.suits')} tags={style.tags} />
              <DesignersWithStyle style={style} />
            </Body>
            <Footer>
              <Button
                kind="outline"
                label={t('designer.ask')}
                onPress={() =>
                  navigation.navigate('NewConsultation', {styleId: id})
                }
              />
              <SaveStyleButton style={style} />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
