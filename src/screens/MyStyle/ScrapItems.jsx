import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {titleOf} from '@gyeol/domain/styles';
import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {RatingBadge} from '../../components/designers/RatingBadge.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {PhotoRibbon} from '../../components/photos/OnPhoto.jsx';
import {PictureTile} from '../../components/styles/PictureTile.jsx';
import {Text} from '../../components/Text.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useScrap} from '../../hooks/useScrap.js';
import {useWords} from '../../hooks/useWords.js';
import {placeOf} from '../../i18n/phrases.js';

function DeleteButton({scrap, title, ...props}) {
  const {t} = useWords();
  const open = useOverlays();
  const {toggle} = useScrap(scrap.targetType, scrap.targetId);
  const ask = () =>
    open(ConfirmSheet, {
      title: t('myStyle.deleteScrap'),
      body: title,
      action: t('common.delete'),
      isDestructive: true,
      onConfirm: toggle,
    });
  return (
    <IconButton
      icon="trash-outline"
      label={t('common.deleteNamed', {title})}
      onPress={ask}
      {...props}
    />
  );
}

// `describe` gives MediaRow's props, for a target that is still there.
function ScrapRow({scrap, screen, describe}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const row = scrap.target
    ? describe(scrap.target)
    : {title: t('myStyle.unavailable'), icon: 'eye-off-outline'};
  return (
    <Card role="article" aria-label={row.title}>
      <Row gap={0}>
        <Stack grow>
          <Tap
            disabled={!scrap.target}
            onPress={() => navigation.navigate(screen, {id: scrap.targetId})}>
            <MediaRow photoWidth={54} {...row} />
          </Tap>
        </Stack>
        <DeleteButton
          scrap={scrap}
          title={row.title}
          size={18}
          colour="quiet"
        />
      </Row>
    </Card>
  );
}

export function DesignerScrap({item}) {
  const {t, language} = useWords();
  const describe = designer => ({
    photoUrl: designer.photoUrl,
    icon: 'person-outline',
    title: designer.displayName,
    lines: [placeOf(designer, language)],
    children: (
      <Row wrap>
        <RatingBadge of={designer} />
        {designer.reviewCount > 0 && (
          <Text kind="small">
            {t('designer.reviewCount', {count: designer.reviewCount})}
          </Text>
        )}
      </Row>
    ),
  });
  return <ScrapRow scrap={item} screen="Designer" describe={describe} />;
}

export function PostScrap({item}) {
  const {t} = useWords();
  const describe = ({question, answerCount}) => ({
    icon: 'chatbubbles-outline',
    title: question,
    lines: [t('consult.answers', {count: answerCount})],
  });
  return <ScrapRow scrap={item} screen="Advice" describe={describe} />;
}

export function VideoScrap({item}) {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const {target: style, targetId: id} = item;
  const title = style ? titleOf(style, language) : t('myStyle.unavailable');
  return (
    <PictureTile
      title={title}
      line={style && TYPE_NAMES[style.category][language]}
      url={style?.photoUrl}
      mark={style && <PhotoRibbon label={t('myStyle.video')} />}
      action={<DeleteButton onPhoto scrap={item} title={title} />}
      onPress={() => navigation.navigate('Video', {id})}
    />
  );
}
