import {Rail} from '../../components/layout/Rail.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {StyleTile} from '../../components/styles/StyleTile.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';

const TILE_WIDTH = 138;

export function StyleRail({query}) {
  const {t} = useWords();
  return (
    <Loaded inline query={query} skeleton="rail">
      {({pages: [{items}]}) =>
        items.length > 0 ? (
          <Rail>
            {items.map((style, index) => (
              <StyleTile
                key={style.id}
                item={style}
                width={TILE_WIDTH}
                ribbon={
                  index === 0 &&
                  style.why?.tags.length > 0 &&
                  t('styles.bestMatch')
                }
              />
            ))}
          </Rail>
        ) : (
          <Text colour="quiet">{t('styles.none')}</Text>
        )
      }
    </Loaded>
  );
}
