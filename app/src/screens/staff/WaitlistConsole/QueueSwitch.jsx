import { useTranslation } from 'react-i18next';
import { Button, ListRow, SectionCard } from '../../../components';
import { useWrite } from '../../../hooks';
import { useDesk } from '../desk';

export function QueueSwitch({ open, waiting }) {
  const { t } = useTranslation();
  const { path } = useDesk();
  const change = useWrite((data) => ({ method: 'put', url: `${path}/waitlist`, data }), {
    toast: true,
  });
  const words = `waitlist.console.${open ? 'open' : 'closed'}`;
  return (
    <SectionCard>
      <ListRow
        icon={open ? 'lock-open-outline' : 'lock-closed-outline'}
        label={t(`${words}.label`)}
        detail={waiting === undefined ? undefined : t('waitlist.console.count', { count: waiting })}
      >
        <Button
          compact
          variant={open ? 'outline' : 'primary'}
          label={t(`${words}.action`)}
          busy={change.busy}
          disabled={change.disabled}
          onPress={() => change.run({ open: !open })}
        />
      </ListRow>
    </SectionCard>
  );
}
