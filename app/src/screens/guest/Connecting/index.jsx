import { QueryState } from '../../../components';
import { useErrorText, useUserQuery } from '../../../hooks';
import { GuestCard, GuestFrame } from '../frame';

/** Shown when the device holds a sign-in but not yet the account that it belongs to. */
export function ConnectingScreen() {
  const query = useUserQuery();
  const errorText = useErrorText();
  return (
    <GuestFrame>
      <GuestCard>
        <QueryState query={query} errorText={errorText(query.error)}>
          {() => null}
        </QueryState>
      </GuestCard>
    </GuestFrame>
  );
}
