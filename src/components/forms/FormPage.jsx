import {useLeaveGuard} from '../../hooks/useLeaveGuard.js';
import {Body} from '../layout/Body.jsx';
import {SubmitFooter} from './SubmitFooter.jsx';

// A form that fills a Screen. Leaving with changes asks first.
export function FormPage({form, children, ...footer}) {
  useLeaveGuard(form.isDirty && !form.isSubmitting);
  return (
    <>
      <Body>{children}</Body>
      <SubmitFooter form={form} {...footer} />
    </>
  );
}
