import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useUser, useWrite } from '../../../hooks';
import { queryClient } from '../../../services/cache';

// A refresh alone would leave the button behind for a moment, and contacts are not matched again.
function rememberFollow(id, followed) {
  function patched(data) {
    if (data?.pages) return { ...data, pages: data.pages.map(patched) };
    if (data?.items) return { ...data, items: data.items.map(patched) };
    return data?.id === id ? { ...data, followed } : data;
  }
  const holdsPeople = ({ queryKey: [path] }) => /^\/(users\/|contact-matches)/.test(path);
  queryClient.setQueriesData({ predicate: holdsPeople }, patched);
}

export function FollowButton({ person: { id, nickname, followed }, ...button }) {
  const { t } = useTranslation();
  const user = useUser();
  const write = useWrite(
    (follow) => ({ method: follow ? 'post' : 'delete', url: `/users/${id}/follow` }),
    { toast: true, onSuccess: (_answer, follow) => rememberFollow(id, follow) },
  );
  if (id === user?.id) return null;

  return (
    <Button
      variant={followed ? 'outline' : 'primary'}
      label={followed ? t('profile.unfollow') : t('profile.follow')}
      aria-label={t(followed ? 'profile.unfollowNamed' : 'profile.followNamed', { nickname })}
      busy={write.busy}
      disabled={write.disabled}
      onPress={() => write.run(!followed)}
      {...button}
    />
  );
}
