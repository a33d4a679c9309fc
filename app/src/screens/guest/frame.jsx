import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, Logo, Notice, Stack, Text, Wash } from '../../components';
import { colors, space } from '../../theme';
import { styles } from './styles';

export const GuestCard = ({ children }) => <Card style={styles.card}>{children}</Card>;

/** The wash and the name, over the cards of one step of signing in. */
export function GuestFrame({ children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const clearance = { paddingTop: top + space.xl, paddingBottom: bottom + space.xl };
  return (
    <Wash>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scroll, clearance]}
        >
          <Stack gap={space.lg} style={styles.column}>
            <Stack gap={space.sm} style={styles.brand}>
              <Logo />
              <Text role="heading" aria-level={1} variant="figure" color={colors.ink}>
                Binjari
              </Text>
              <Text center color={colors.ink}>
                {t('guest.tagline')}
              </Text>
            </Stack>
            {children}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </Wash>
  );
}

/** Sends a step's form. It stays enabled offline, since pressing it is how a guest tries again. */
export function SubmitButton({ form, label, icon }) {
  const { t } = useTranslation();
  const retry = form.error?.inconclusive;
  return (
    <>
      {form.errorText && <Notice tone="danger" text={form.errorText} />}
      <Button
        label={retry ? t('common.retry') : label}
        icon={retry ? 'refresh' : icon}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
