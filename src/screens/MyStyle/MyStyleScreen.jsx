import {IconButton} from '../../components/controls/IconButton.jsx';
import {TabStrip} from '../../components/controls/TabStrip.jsx';
import {TreatmentSheet} from '../../components/hair/TreatmentSheet.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useTabs} from '../../hooks/useTabs.js';
import {useWords} from '../../hooks/useWords.js';
import {HairHistory} from './HairHistory.jsx';
import {Lookbook} from './Lookbook.jsx';
import {OwnPictureSheet} from './OwnPictureSheet.jsx';
import {Scrapbook} from './Scrapbook.jsx';

const LISTS = {lookbook: Lookbook, history: HairHistory, scrapbook: Scrapbook};

export function MyStyleScreen() {
  const {t} = useWords();
  const open = useOverlays();
  const tabs = useTabs(Object.keys(LISTS));
  const List = LISTS[tabs.value];
  const adding = {
    lookbook: {
      label: t('myStyle.addOwn'),
      onPress: () => open(OwnPictureSheet),
    },
    history: {label: t('hair.addEntry'), onPress: () => open(TreatmentSheet)},
  }[tabs.value];
  return (
    <Screen
      isTab
      title={t('tabs.MyStyle')}
      actions={adding && <IconButton icon="add" size={28} {...adding} />}>
      <TabStrip {...tabs} labelOf={tab => t(`myStyle.tabs.${tab}`)} />
      <List />
    </Screen>
  );
}
