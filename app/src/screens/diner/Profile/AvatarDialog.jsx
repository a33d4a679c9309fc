import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PhotosField, usePhotoUploads, WriteDialog } from '../../../forms';
import { useWrite } from '../../../hooks';
import { rememberUser } from '../../../services/session';

export function AvatarDialog({ avatarUrl, onClose }) {
  const { t } = useTranslation();
  const [photos, setPhotos] = useState(avatarUrl ? [avatarUrl] : []);
  const uploads = usePhotoUploads({ value: photos, onChange: setPhotos, max: 1 });
  const write = useWrite(
    () => ({ method: 'patch', url: '/me', data: { avatarUrl: photos[0] ?? null } }),
    {
      onSuccess(user) {
        rememberUser(user);
        onClose();
      },
    },
  );

  return (
    <WriteDialog
      write={write}
      // On iOS a dialog stays above everything, the system's photo picker included.
      visible={!(Platform.OS === 'ios' && uploads.picking)}
      icon={null}
      title={t('profile.changePhoto')}
      confirmLabel={t('common.save')}
      disabled={write.disabled || uploads.pending.length > 0}
      onClose={onClose}
    >
      <PhotosField label={t('profile.photo')} hint={t('profile.photoHint')} uploads={uploads} />
    </WriteDialog>
  );
}
