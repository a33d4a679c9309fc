import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useBackButton } from '../../../services/backButton';
import { chooseLanguage } from '../../../services/i18n';
import { GuestCard, GuestFrame } from '../frame';
import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';
import { DemoAccounts } from './DemoAccounts';
import { useIsDemo } from './requests';

export function SignInScreen() {
  const { t, i18n } = useTranslation();
  const demo = useIsDemo();
  // Kept here so that going back from the code finds the contact filled in.
  const [entry, setEntry] = useState({ channel: 'phone', typed: '', sent: false });
  const update = (change) => setEntry((before) => ({ ...before, ...change }));
  useBackButton(entry.sent && (() => update({ sent: false })));

  return (
    <GuestFrame>
      <GuestCard>
        {entry.sent ? (
          <CodeStep entry={entry} onChange={update} />
        ) : (
          <ContactStep entry={entry} onChange={update} />
        )}
        {!entry.sent && (
          <Button
            variant="link"
            compact
            icon="language"
            label={t('guest.otherLanguage')}
            onPress={() => chooseLanguage(i18n.language === 'ko' ? 'en' : 'ko')}
          />
        )}
      </GuestCard>
      {demo && !entry.sent && <DemoAccounts />}
    </GuestFrame>
  );
}
