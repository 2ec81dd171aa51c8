import {StyleSheet, View} from 'react-native';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useDeleteTreatmentMutation} from '../../queries/hair-profile.js';
import {colours, radii} from '../../theme/index.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Icon} from '../Icon.jsx';
import {Card} from '../layout/Card.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';
import {Text} from '../Text.jsx';

const ICONS = {
  home: 'home-outline',
  elsewhere: 'storefront-outline',
  gyeol: 'cut-outline',
};

export function TreatmentEntry({entry, line}) {
  const {t} = useWords();
  const open = useOverlays();
  const [deleteTreatment] = useDeleteTreatmentMutation();
  const title = t(`hair.entryAt.${entry.place}`, {
    type: t(`hair.treatments.${entry.type}`),
  });
  const remove = () =>
    open(ConfirmSheet, {
      title: t('hair.deleteEntry'),
      body: title,
      action: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteTreatment({id: entry.id}).unwrap(),
    });
  return (
    <Card>
      <Row gap={12}>
        <View style={styles.icon}>
          <Icon name={ICONS[entry.place]} size={20} colour="quiet" />
        </View>
        <Stack grow gap={2}>
          <Text kind="strong">{title}</Text>
          <Text kind="small">{dotted([line, entry.note])}</Text>
        </Stack>
        {!entry.hasRecord && (
          <IconButton
            icon="trash-outline"
            size={18}
            colour="quiet"
            label={t('common.deleteNamed', {title})}
            onPress={remove}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 56,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colours.ground,
  },
});
