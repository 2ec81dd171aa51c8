import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {Button} from '../../components/controls/Button.jsx';
import {Tap} from '../../components/controls/Tap.jsx';
import {RatingBadge} from '../../components/designers/RatingBadge.jsx';
import {
  bookingFromCard,
  distanceText,
} from '../../components/designers/search-card.js';
import {Body} from '../../components/layout/Body.jsx';
import {Columns, inRowsOf} from '../../components/layout/Columns.jsx';
import {Divider} from '../../components/layout/Divider.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {OpenablePhoto} from '../../components/photos/OpenablePhoto.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {useComparisonQuery} from '../../queries/search.js';

const WORKS_A_ROW = 2;

function Line({title, designers, children}) {
  return (
    <Stack gap={6}>
      <Divider />
      <Text kind="small">{title}</Text>
      <Columns gap={12}>
        {designers.map(designer => (
          <Stack key={designer.id} gap={4}>
            {children(designer)}
          </Stack>
        ))}
      </Columns>
    </Stack>
  );
}

function PriceLine({type, designers}) {
  const {t, format, language} = useWords();
  const offered = designers.map(({prices}) => prices[type]).filter(Boolean);
  const lowest = new Set(offered).size > 1 && Math.min(...offered);
  return (
    offered.length > 0 && (
      <Line
        title={t('designer.typeFrom', {type: TYPE_NAMES[type][language]})}
        designers={designers}>
        {({prices: {[type]: price}}) => (
          <Text
            kind={price === lowest ? 'strong' : 'body'}
            colour={price === lowest ? 'brand' : 'body'}>
            {price ? format.won(price) : t('search.notOffered')}
          </Text>
        )}
      </Line>
    )
  );
}

function Comparison({designers, filters, navigation}) {
  const {t, format} = useWords();
  const now = useNow();
  const book = designer =>
    navigation.navigate('Booking', bookingFromCard(designer, filters.type));
  return (
    <>
      <Stack gutter>
        <Columns gap={12}>
          {designers.map(({id, photoUrl, displayName, salonName}) => (
            <Tap key={id} onPress={() => navigation.navigate('Designer', {id})}>
              <Stack gap={2}>
                <Photo
                  url={photoUrl}
                  icon="person-outline"
                  width={54}
                  size="thumb"
                />
                <Text kind="name" lines={1}>
                  {displayName}
                </Text>
                <Text kind="small" lines={1}>
                  {salonName}
                </Text>
              </Stack>
            </Tap>
          ))}
        </Columns>
      </Stack>
      <Body gap={10}>
        <Line title={t('search.rating')} designers={designers}>
          {designer => (
            <Stack gap={2} align="flex-start">
              <RatingBadge of={designer} />
              {designer.reviewCount > 0 && (
                <Text kind="small">
                  {t('designer.reviewCount', {count: designer.reviewCount})}
                </Text>
              )}
            </Stack>
          )}
        </Line>
        <Line title={t('search.nextFree')} designers={designers}>
          {({nextFreeAt}) => (
            <Text>
              {nextFreeAt
                ? format.nearDayTime(nextFreeAt, now)
                : t('designer.fullyBooked')}
            </Text>
          )}
        </Line>
        {designers.some(({distanceKm}) => distanceKm !== null) && (
          <Line
            title={
              filters.lat === null
                ? t('search.distanceFromCentre')
                : t('search.distance')
            }
            designers={designers}>
            {({distanceKm}) => <Text>{distanceText(distanceKm)}</Text>}
          </Line>
        )}
        {SERVICE_TYPES.map(type => (
          <PriceLine key={type} type={type} designers={designers} />
        ))}
        <Line title={t('console.works')} designers={designers}>
          {({works}) =>
            inRowsOf(WORKS_A_ROW, works).map(row => (
              <Columns key={row[0].id} count={WORKS_A_ROW}>
                {row.map(work => (
                  <OpenablePhoto
                    key={work.id}
                    label={work.title}
                    urls={works.map(({imageUrl}) => imageUrl)}
                    index={works.indexOf(work)}
                    size="thumb"
                  />
                ))}
              </Columns>
            ))
          }
        </Line>
      </Body>
      <Footer>
        {designers.map(designer => (
          <Button
            key={designer.id}
            label={t('designer.book')}
            fullLabel={t('designer.bookNamed', {name: designer.displayName})}
            onPress={() => book(designer)}
          />
        ))}
      </Footer>
    </>
  );
}

export function CompareSheet({ids, filters, navigation, onClose}) {
  const {t} = useWords();
  const query = useComparisonQuery({...filters, sort: null, ids: ids.join()});
  return (
    <Sheet isTall title={t('search.compare')} onClose={onClose}>
      <Loaded query={query} skeleton="page">
        {({items}) => (
          <Comparison
            designers={items}
            filters={filters}
            navigation={navigation}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
