import {titleOf} from '@gyeol/domain/styles';
import {Tap} from '../../components/controls/Tap.jsx';
import {Columns, inRowsOf} from '../../components/layout/Columns.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Waiting} from '../../components/states/Loaded.jsx';
import {useSavedLookbook} from '../../hooks/useKept.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useStyleQuery} from '../../queries/styles.js';

const COLUMNS = 3;

function LookbookSheet({onPick, onClose}) {
  const {t, language} = useWords();
  const query = useSavedLookbook();
  const items = (query.data ?? []).filter(item => item.imageUrl);
  function pick(id) {
    onPick(id);
    onClose();
  }
  return (
    <Sheet title={t('myStyle.wannabe')} onClose={onClose}>
      <Stack gap={4}>
        {inRowsOf(COLUMNS, items).map(row => (
          <Columns key={row[0].id} count={COLUMNS}>
            {row.map(item => (
              <Tap
                key={item.id}
                label={titleOf(item, language) ?? t('myStyle.ownPicture')}
                onPress={() => pick(item.id)}>
                <Photo url={item.imageUrl} />
              </Tap>
            ))}
          </Columns>
        ))}
        {!query.data && <Waiting inline query={query} skeleton="rail" />}
        {query.data && items.length === 0 && (
          <EmptyState
            icon="bookmark-outline"
            title={t('myStyle.noLooks')}
            text={t('consult.noLooksHint')}
          />
        )}
      </Stack>
    </Sheet>
  );
}

// The reference is either an upload (photoId) or a saved look, never both.
export function ReferenceField({form}) {
  const {t} = useWords();
  const open = useOverlays();
  const {styleId, lookbookItemId} = form.values.savedLook ?? {};
  const style = useStyleQuery({id: styleId}, {skip: !styleId}).currentData;
  const item = useSavedLookbook().data?.find(({id}) => id === lookbookItemId);
  const fromLookbook = {
    icon: 'bookmark-outline',
    label: t('consult.fromLookbook'),
    onPress: () =>
      open(LookbookSheet, {
        onPick: id => form.set('savedLook', {lookbookItemId: id}),
      }),
  };
  return (
    <PhotoField
      form={form}
      name="photoId"
      label={t('consult.reference')}
      hint={t('consult.referenceHint')}
      fullMessage={t('consult.oneReference')}
      moreSources={[fromLookbook]}
      borrowed={
        form.values.savedLook && {
          url: (style ?? item)?.imageUrl,
          onRemove: () => form.set('savedLook', null),
        }
      }
    />
  );
}
