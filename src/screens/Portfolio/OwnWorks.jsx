import {useNavigation} from '@react-navigation/native';
import {Hint} from '../../components/Hint.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {MenuSheet} from '../../components/overlays/MenuSheet.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {QueryList, itemsOf} from '../../components/states/QueryList.jsx';
import {WORK_GRID} from '../../components/works/WorkTile.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useDeleteWorkMutation,
  useMoveWorkMutation,
  useOwnWorksInfiniteQuery,
} from '../../queries/portfolio.js';

const MOVE_ICONS = {
  first: 'play-skip-back-outline',
  earlier: 'arrow-back',
  later: 'arrow-forward',
  last: 'play-skip-forward-outline',
};

export function OwnWorks({adding}) {
  const {t} = useWords();
  const open = useOverlays();
  const navigation = useNavigation();
  const query = useOwnWorksInfiniteQuery();
  const works = itemsOf(query.data) ?? [];
  const [moveWork] = useMoveWorkMutation();
  const [deleteWork] = useDeleteWorkMutation();

  const remove = id =>
    open(ConfirmSheet, {
      title: t('work.deleteTitle'),
      body: t('work.deleteBody'),
      action: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteWork({id}).unwrap(),
    });

  function movesOf(id) {
    const isLast = works.at(-1).id === id && !query.hasNextPage;
    return [
      ...(works[0].id === id ? [] : ['first', 'earlier']),
      ...(isLast ? [] : ['later', 'last']),
    ];
  }

  const manage = ({id, title, isVerified}) =>
    open(MenuSheet, {
      title,
      options: [
        {
          icon: 'eye-outline',
          label: t('common.open'),
          onPress: () => navigation.navigate('Work', {id}),
        },
        !isVerified && {
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('EditWork', {id}),
        },
        ...movesOf(id).map(to => ({
          icon: MOVE_ICONS[to],
          label: t(`work.moves.${to}`),
          onPress: () => moveWork({id, to}).unwrap(),
        })),
        {
          icon: 'trash-outline',
          colour: 'caution',
          label: t('common.delete'),
          onPress: () => remove(id),
        },
      ],
    });

  return (
    <QueryList
      {...WORK_GRID}
      query={query}
      itemProps={{onPress: manage}}
      header={works.length > 0 && <Hint text={t('work.orderHint')} />}
      empty={
        <EmptyState
          icon="images-outline"
          title={t('designer.noWorks')}
          text={t('work.noneHint')}
          action={adding}
        />
      }
    />
  );
}
