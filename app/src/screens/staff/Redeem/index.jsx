import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { redemptionInput } from '#rules/inputs/tickets.js';
import { spacedCode } from '#rules/tickets.js';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  FigureBanner,
  ListRow,
  Notice,
  SectionCard,
  Stack,
  TextField,
} from '../../../components';
import { useForm } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { haptics } from '../../../services/haptics';
import { useFormat } from '../../../utils/format';

const REFUSALS = [
  'unknown_code',
  'already_used',
  'ticket_expired',
  'ticket_refunded',
  'not_yet_valid',
];

function Redeemed({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack>
      <FigureBanner
        label={spacedCode(ticket.code)}
        figure={t('tickets.state.redeemed')}
        caption={ticket.program.name}
        icon="checkmark-circle"
      />
      <SectionCard>
        <ListRow icon="person-outline" label={t('tickets.redeem.diner')} value={ticket.nickname} />
        <ListRow
          icon="card-outline"
          label={t('tickets.state.paid')}
          value={format.won(ticket.amountKrw)}
        />
        <ListRow
          icon="time-outline"
          label={t('tickets.redeem.at')}
          value={format.dayTime(ticket.endedAt)}
        />
      </SectionCard>
    </Stack>
  );
}

export function RedeemScreen() {
  const { t } = useTranslation();
  const [ticket, setTicket] = useState(null);
  const form = useForm(redemptionInput, {
    defaultValues: { code: '' },
    request: (data) => ({ url: '/redemptions', data }),
    blame: Object.fromEntries(REFUSALS.map((refusal) => [refusal, 'code'])),
    onSuccess(redeemed) {
      haptics.success();
      setTicket(redeemed);
      form.reset();
    },
    onError: () => haptics.warning(),
  });
  const { onChangeText, ...code } = form.text('code');

  return (
    <Page title={t('tickets.redeem.title')}>
      <Columns>
        <Card>
          <Stack>
            <TextField
              {...code}
              autoFocus
              icon="ticket-outline"
              label={t('tickets.redeem.code')}
              hint={t('tickets.redeem.hint')}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              keyboardType="ascii-capable"
              returnKeyType="done"
              onChangeText={(text) => {
                // The last diner's "Redeemed" must not be read as the answer for this one.
                setTicket(null);
                onChangeText(text);
              }}
              onSubmitEditing={form.disabled ? undefined : form.submit}
            />
            {form.errorText ? <Notice tone="danger" text={form.errorText} /> : null}
            <Button
              icon="checkmark"
              label={t('tickets.redeem.submit')}
              busy={form.busy}
              disabled={form.disabled}
              onPress={form.submit}
            />
          </Stack>
        </Card>
        {ticket ? (
          <Redeemed ticket={ticket} />
        ) : (
          <EmptyState
            icon="ticket-outline"
            title={t('tickets.redeem.waiting')}
            text={t('tickets.redeem.waitingText')}
          />
        )}
      </Columns>
    </Page>
  );
}
