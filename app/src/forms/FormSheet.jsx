import { Button, Notice, Sheet } from '../components';

/** A sheet round one `useForm`, with its button and whatever error no field shows. */
export function FormSheet({ form, submitLabel, children, ...sheet }) {
  const { busy, disabled, submit, errorText } = form;
  return (
    <Sheet
      actions={<Button grow label={submitLabel} busy={busy} disabled={disabled} onPress={submit} />}
      {...sheet}
    >
      {children}
      {errorText ? <Notice tone="danger" text={errorText} /> : null}
    </Sheet>
  );
}
