import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  Dialog,
  ListRow,
  SectionCard,
  StatusPill,
} from '../../../components';
import { contactsPermission } from '../../../services/contacts';
import { locationPermission } from '../../../services/location';
import { photoPermission } from '../../../services/photoPicker';
import { photoSavePermission } from '../../../services/photoSaver';
import { pushPermission } from '../../../services/push/permission';
import { systemSettings } from '../../../services/systemSettings';
import { usePermissionState } from '../shared/usePermissionState';

const PERMISSIONS = [
  { name: 'notifications', icon: 'notifications-outline', permission: pushPermission },
  { name: 'location', icon: 'location-outline', permission: locationPermission },
  { name: 'photos', icon: 'images-outline', permission: photoPermission },
  { name: 'saving', icon: 'download-outline', permission: photoSavePermission },
  { name: 'contacts', icon: 'people-outline', permission: contactsPermission },
];

const TONES = { granted: 'success', denied: 'warning', undetermined: 'info' };

/** Gives the reason first. The system asks only once; after that, only its settings can change it. */
function ChangeDialog({ name, icon, request, onClose }) {
  const { t } = useTranslation();
  const reason = t(`settings.${name}.reason`);
  const dialog = { tone: 'info', icon, title: t(`settings.${name}.title`), onClose };
  const change = request ?? systemSettings.open;

  if (!change) {
    const close = <Button grow label={t('common.close')} onPress={onClose} />;
    return <Dialog {...dialog} text={`${reason} ${t('settings.inBrowser')}`} actions={close} />;
  }
  return (
    <ConfirmDialog
      {...dialog}
      text={reason}
      confirmLabel={request ? t('settings.continue') : t('settings.openSystem')}
      onConfirm={() => {
        onClose();
        change();
      }}
    />
  );
}

function PermissionRow({ name, icon, permission }) {
  const { t } = useTranslation();
  const { state, request } = usePermissionState(permission);
  const [explaining, setExplaining] = useState(false);
  const shown = systemSettings.covers(name) || state === 'unavailable' ? state : 'unneeded';

  return (
    <>
      <ListRow
        icon={icon}
        label={t(`settings.${name}.title`)}
        detail={t(`settings.${name}.use`)}
        onPress={shown in TONES ? () => setExplaining(true) : undefined}
      >
        {state && (
          <StatusPill tone={TONES[shown] ?? 'neutral'} label={t(`settings.states.${shown}`)} />
        )}
      </ListRow>
      {explaining && (
        <ChangeDialog
          name={name}
          icon={icon}
          request={state === 'undetermined' ? request : undefined}
          onClose={() => setExplaining(false)}
        />
      )}
    </>
  );
}

export function Permissions() {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('settings.permissions')}>
      {PERMISSIONS.map((each) => (
        <PermissionRow key={each.name} {...each} />
      ))}
    </SectionCard>
  );
}
