import { ConfirmDialog } from '../components';

/** Asks before running one `useWrite`, and stays open to show a refusal. */
export function WriteDialog({ write, ...dialog }) {
  return (
    <ConfirmDialog
      busy={write.busy}
      disabled={write.disabled}
      error={write.errorText}
      onConfirm={() => write.run()}
      {...dialog}
    />
  );
}
