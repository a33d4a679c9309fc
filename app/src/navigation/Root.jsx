import { useEffect } from 'react';
import { useUserQuery } from '../hooks';
import { GuestNavigator } from '../screens/guest/navigator';
import { useSession } from '../stores/session';
import { forgetLink } from './incomingLinks';
import { SignedIn } from './SignedIn';

function Account({ token }) {
  const query = useUserQuery();
  if (!query.data) return <GuestNavigator step="Connecting" />;
  if (!query.data.nickname) return <GuestNavigator step="Nickname" />;
  return <SignedIn token={token} user={query.data} />;
}

/** Picks the screens from the sign-in. A link is followed once there are screens for it. */
export function Root() {
  const token = useSession((session) => session.token);

  // Whoever signs in after a sign-out starts at the beginning; an expired sign-in keeps its place.
  useEffect(() => useSession.subscribe((now) => !now.token && !now.expired && forgetLink()), []);

  return token ? <Account key={token} token={token} /> : <GuestNavigator step="SignIn" />;
}
