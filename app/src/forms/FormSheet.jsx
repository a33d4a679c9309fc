import { useState } from 'react';
import { Button, Notice, Sheet } from '../components';
import { useUnloadWarning } from '../services/unloadWarning';
import { DiscardDialog } from './LeaveGuard';

/**
 * A sheet round one `useForm`, with its button and whatever error no field shows. It asks before
 * closing on unsaved input.
 */
export function FormSheet({ form, submitLabel, onClose, children, ...sheet }) {
  const { busy, disabled, dirty, submit, errorText } = form;
  const [asking, setAsking] = useState(false);
  useUnloadWarning(dirty);
  return (
    <Sheet
      actions={<Button grow label={submitLabel} busy={busy} disabled={disabled} onPress={submit} />}
      onClose={() => (dirty ? setAsking(true) : onClose())}
      {...sheet}
    >
      {children}
      {errorText ? <Notice tone="danger" text={errorText} /> : null}
      <DiscardDialog visible={asking} onConfirm={onClose} onClose={() => setAsking(false)} />
    </Sheet>
  );
}
