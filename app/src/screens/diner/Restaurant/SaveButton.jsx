import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { IconButton } from '../../../components';
import { useWrite } from '../../../hooks';
import { queryClient, readKey } from '../../../services/cache';
import { useSaves } from '../shared/useSaves';

export function SaveButton({ restaurant }) {
  const { t } = useTranslation();
  const isThis = ({ id }) => id === restaurant.id;
  const saved = useSaves().data?.items.some(isThis) ?? false;
  const write = useWrite(
    (saving) => ({ method: saving ? 'put' : 'delete', url: `/me/saves/${restaurant.id}` }),
    {
      toast: true,
      onSuccess(_answer, saving) {
        // The page is on the phone from this moment, even if the connection goes next.
        queryClient.setQueryData(readKey('/me/saves'), (saves) => {
          const others = saves?.items.filter((other) => !isThis(other)) ?? [];
          return { ...saves, items: saving ? [restaurant, ...others] : others };
        });
        Toast.show({ type: 'success', text1: t(saving ? 'saved.added' : 'saved.removed') });
      },
    },
  );

  return (
    <IconButton
      frosted
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={t(saved ? 'saved.remove' : 'saved.save')}
      disabled={write.disabled}
      onPress={() => write.run(!saved)}
    />
  );
}
