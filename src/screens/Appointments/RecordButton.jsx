import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/controls/Button.jsx';
import {useWords} from '../../hooks/useWords.js';

export function RecordButton({recordId}) {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    recordId && (
      <Button
        small
        kind="tinted"
        icon="document-text-outline"
        label={t('record.open')}
        onPress={() => navigation.navigate('Record', {id: recordId})}
      />
    )
  );
}
