import {View} from 'react-native';
import {useFeedback} from '../../hooks/useFeedback.js';
import {MenuRow} from '../controls/MenuRow.jsx';
import {Text} from '../Text.jsx';
import {Sheet} from './Sheet.jsx';

// `options` are MenuRow props; an entry that is false is left out.
export function MenuSheet({title, body, options, onClose}) {
  const feedback = useFeedback();
  function choose(action) {
    onClose();
    Promise.resolve(action()).catch(feedback.failed);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {body ? <Text>{body}</Text> : null}
      <View>
        {options.filter(Boolean).map(({onPress, ...option}) => (
          <MenuRow
            key={option.label}
            endIcon={null}
            onPress={() => choose(onPress)}
            {...option}
          />
        ))}
      </View>
    </Sheet>
  );
}
