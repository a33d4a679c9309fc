import { useTranslation } from 'react-i18next';
import { CUISINES } from '#rules/vocabulary.js';
import { Button, Columns, Notice, Stack } from '../../../components';
import { useNow, useOnline } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { photoUrl } from '../../../services/server';
import { dotted, useFormat } from '../../../utils/format';
import { JoinWaitlistButton } from '../shared/JoinWaitlistButton';
import { UnavailablePage } from '../shared/UnavailablePage';
import { BuyTicketButton, Deals } from './Deals';
import { LatestReviews } from './LatestReviews';
import { Photos } from './Photos';
import { useRestaurantPage } from './requests';
import { SaveButton } from './SaveButton';
import { Address, Details, Hours, PriceList } from './sections';
import { Summary } from './Summary';

function Profile({ restaurant }) {
  const { t } = useTranslation();
  const now = useNow();
  const { name, status, photos, bestDishes, programs, hours } = restaurant;
  return (
    <>
      <Photos name={name} uris={photos.map((path) => photoUrl(path))} />
      {status !== 'live' && <Notice tone="warning" text={t('restaurant.notLive')} />}
      <Summary restaurant={restaurant} now={now} />
      <Deals restaurant={restaurant} />
      <Columns>
        <Stack>
          {bestDishes.length > 0 && (
            <PriceList title={t('restaurant.bestDishes')} items={bestDishes} />
          )}
          {programs.length > 0 && <PriceList title={t('restaurant.programs')} items={programs} />}
          <Details restaurant={restaurant} />
        </Stack>
        <Stack>
          <Address restaurant={restaurant} />
          {hours.length > 0 && <Hours hours={hours} now={now} />}
        </Stack>
      </Columns>
      <LatestReviews restaurant={restaurant} />
    </>
  );
}

export function RestaurantScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const query = useRestaurantPage(route.params.id);
  const { name, region, cuisine, priceBand, status } = query.data ?? {};
  if (query.gone) return <UnavailablePage title={t('restaurant.title')} />;

  return (
    <Page
      title={name ?? t('restaurant.title')}
      subtitle={name && dotted(region, format.term(CUISINES, cuisine), format.priceBand(priceBand))}
      query={query}
      headerAction={status === 'live' && <SaveButton restaurant={query.data} />}
      actions={
        query.data && (
          <>
            <BuyTicketButton restaurant={query.data} />
            <JoinWaitlistButton restaurant={query.data} />
            <Button
              grow
              icon="calendar"
              label={t('restaurant.book')}
              disabled={!online || status !== 'live'}
              onPress={() => navigation.navigate('Book', route.params)}
            />
          </>
        )
      }
    >
      {(restaurant) => <Profile restaurant={restaurant} />}
    </Page>
  );
}
