import {Button} from '../../components/controls/Button.jsx';
import {
  lookOfStyle,
  useLookToggle,
} from '../../components/styles/useLookToggle.js';

export function SaveStyleButton({style}) {
  const {isSaved, label, toggle} = useLookToggle(lookOfStyle(style));
  return (
    <Button kind={isSaved ? 'tinted' : 'main'} label={label} onPress={toggle} />
  );
}
