import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Columns,
  Icon,
  IconBadge,
  QueryState,
  Row,
  Section,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { useErrorText, useNow } from '../../../hooks';
import { cardSurface, space } from '../../../theme';
import { isCurrent, listPlans } from '../shared/planKinds';

const SHOWN = 4;

function NoPlans({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable style={cardSurface} onPress={onPress}>
      <Row gap={space.md} style={{ padding: space.lg }}>
        <IconBadge icon="calendar-outline" size={48} />
        <Stack gap={2} style={{ flex: 1 }}>
          <Text variant="title">{t('plans.empty.all')}</Text>
          <Text variant="caption">{t('plans.emptyText')}</Text>
        </Stack>
        <Icon name="chevron-forward" />
      </Row>
    </Touchable>
  );
}

export function CurrentPlans({ plans }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const now = useNow();
  const current = listPlans(plans.data, now).filter(isCurrent);
  const seeAll = current.length > SHOWN && (
    <Button
      variant="link"
      compact
      label={t('home.allPlans')}
      onPress={() => navigation.navigate('Plans')}
    />
  );

  return (
    <Section title={t('home.plans')} action={seeAll}>
      <QueryState query={plans} errorText={errorText(plans.error)}>
        {() =>
          current.length === 0 ? (
            <NoPlans onPress={() => navigation.navigate('Search')} />
          ) : (
            <Columns>
              {current.slice(0, SHOWN).map(({ id, plan, Card: PlanCard }) => (
                <PlanCard key={id} brief plan={plan} now={now} knownAt={plans.data.askedAt} />
              ))}
            </Columns>
          )
        }
      </QueryState>
    </Section>
  );
}
