import {useOverlays} from '../../hooks/useOverlays.js';
import {Sheet} from '../overlays/Sheet.jsx';
import {DiscardSheet} from './DiscardSheet.jsx';
import {SubmitFooter} from './SubmitFooter.jsx';

export function FormSheet({form, title, onClose, children, ...footer}) {
  const open = useOverlays();
  return (
    <Sheet
      title={title}
      onClose={
        form.isDirty ? () => open(DiscardSheet, {onDiscard: onClose}) : onClose
      }
      footer={<SubmitFooter form={form} {...footer} />}>
      {children}
    </Sheet>
  );
}
