import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Icon,
  Row,
  Stars,
  StatusPill,
  Text,
  Touchable,
} from '../../components';
import { useUser } from '../../hooks';
import { photoUrl } from '../../services/server';
import { colors } from '../../theme';
import { dotted, useFormat } from '../../utils/format';
import { EditReviewButton } from './ReviewButton';
import { ReviewPhotos } from './ReviewPhotos';
import { styles } from './reviewStyles';

// About six lines of a phone's width.
const OPENING = /^(?:[^\n]{1,60}\n*|\n+){1,5}/u;

function Byline({ name, onPress, children }) {
  const content = (
    <>
      {children}
      <Text variant="title" color={onPress ? undefined : colors.secondary}>
        {name}
      </Text>
    </>
  );
  if (!onPress) return <Row style={styles.byline}>{content}</Row>;
  return (
    <Touchable role="link" label={name} onPress={onPress} style={styles.byline}>
      {content}
    </Touchable>
  );
}

function Words({ text }) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const [opening] = text.match(OPENING);
  if (whole || opening === text) return <Text>{text}</Text>;
  return (
    <>
      <Text>{`${opening.trimEnd()}…`}</Text>
      <Button
        compact
        variant="link"
        label={t('reviews.readMore')}
        onPress={() => setWhole(true)}
        style={styles.more}
      />
    </>
  );
}

/** A profile shows the restaurant in its author's place. `children` are further buttons. */
export const ReviewCard = memo(function ReviewCard({
  review,
  showRestaurant,
  showAuthor = !showRestaurant,
  children,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const user = useUser();
  const { author, restaurant, stars, text, photos, hidden, createdAt, editedAt } = review;
  const isOwn = Boolean(author) && author.id === user?.id;
  const name = author?.nickname ?? t(author ? 'reviews.unnamed' : 'reviews.formerMember');

  return (
    <Card role="article" aria-label={showAuthor ? name : restaurant.name} style={styles.card}>
      {showAuthor && (
        <Byline
          name={name}
          onPress={author && (() => navigation.navigate('User', { id: author.id }))}
        >
          <Avatar uri={photoUrl(author?.avatarUrl, 'small')} size={36} />
        </Byline>
      )}
      {showRestaurant && (
        <Byline
          name={restaurant.name}
          onPress={() => navigation.navigate('Restaurant', { id: restaurant.id })}
        >
          <Icon name="restaurant-outline" color={colors.teal} />
        </Byline>
      )}
      <Row wrap>
        <Stars value={stars} />
        <Text variant="caption">
          {dotted(format.date(createdAt), editedAt && t('reviews.edited'))}
        </Text>
        {hidden && <StatusPill tone="warning" icon="eye-off" label={t('reviews.hidden')} />}
      </Row>
      <Words text={text} />
      {photos.length > 0 && <ReviewPhotos photos={photos} />}
      {hidden && isOwn && <Text variant="caption">{t('reviews.hiddenNote')}</Text>}
      {(isOwn || children) && (
        <Row wrap style={styles.actions}>
          {isOwn && <EditReviewButton compact review={review} />}
          {children}
        </Row>
      )}
    </Card>
  );
});
