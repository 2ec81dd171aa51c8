import {Button} from '../../components/controls/Button.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {RegionSheet} from '../../components/RegionSheet.jsx';
import {useWords} from '../../hooks/useWords.js';

export function AreaSheet({onNearMe, onAnywhere, onClose, ...props}) {
  const {t} = useWords();
  function searchAnywhere() {
    onAnywhere();
    onClose();
  }
  const header = (
    <Columns gap={8}>
      <Button
        small
        kind="tinted"
        icon="navigate-outline"
        label={t('search.nearMe')}
        onPress={async () => (await onNearMe()) && onClose()}
      />
      <Button
        small
        kind="tinted"
        icon="map-outline"
        label={t('search.anywhere')}
        onPress={searchAnywhere}
      />
    </Columns>
  );
  return <RegionSheet header={header} onClose={onClose} {...props} />;
}
