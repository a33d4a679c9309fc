import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Stack, Text, TextField } from '../components';
import { locationPermission } from '../services/location';
import { readPosition } from '../services/locator';
import { space } from '../theme';

// Map apps copy a place as "37.5445, 127.0557".
const PAIR = /^[\s(]*(-?\d+\.\d+)[\s,]+(-?\d+\.\d+)[\s)]*$/;

async function locate() {
  if ((await locationPermission.request()) !== 'granted') throw new Error('Location is off');
  return readPosition();
}

export function PositionFields({ form }) {
  const { t } = useTranslation();

  function place(lat, lng) {
    form.set('lat', lat);
    form.set('lng', lng);
  }

  const here = useMutation({
    mutationFn: locate,
    onSuccess: ({ lat, lng }) => place(lat.toFixed(6), lng.toFixed(6)),
  });

  const coordinate = (name, placeholder) => (
    <TextField
      {...form.text(name)}
      label={t(`editor.fields.${name}`)}
      placeholder={t('editor.example', { example: placeholder })}
      inputMode="decimal"
      style={{ flex: 1 }}
      onChangeText={(text) => {
        const pair = PAIR.exec(text.normalize('NFKC'));
        return pair ? place(pair[1], pair[2]) : form.set(name, text);
      }}
    />
  );

  return (
    <Stack gap={space.sm}>
      <Row style={{ alignItems: 'flex-start' }}>
        {coordinate('lat', '37.5445')}
        {coordinate('lng', '127.0557')}
      </Row>
      <Text variant="caption">{t('editor.positionHint')}</Text>
      <Button
        compact
        variant="outline"
        icon="locate-outline"
        label={t('editor.useLocation')}
        busy={here.isPending}
        onPress={() => here.mutate()}
      />
      {here.isError && <Notice tone="warning" text={t('editor.noLocation')} />}
    </Stack>
  );
}
