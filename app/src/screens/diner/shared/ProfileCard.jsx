import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Stack, Text, Touchable } from '../../../components';
import { photoUrl } from '../../../services/server';
import { space } from '../../../theme';
import { styles } from './peopleStyles';

function FollowCount({ id, list, count }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable style={styles.count} onPress={() => navigation.push('Follows', { id, list })}>
      <Text variant="heading">{count?.toLocaleString(i18n.language) ?? '–'}</Text>
      <Text variant="caption">{t(`profile.${list}`)}</Text>
    </Touchable>
  );
}

/** Who someone is. `children` go under their name. */
export function ProfileCard({ person, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={space.lg}>
        <Avatar size={72} uri={photoUrl(person.avatarUrl, 'small')} />
        <Stack gap={space.sm} style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {person.nickname ?? t('profile.unnamed')}
          </Text>
          {children}
        </Stack>
      </Row>
      <Row>
        <FollowCount id={person.id} list="followers" count={person.followerCount} />
        <FollowCount id={person.id} list="following" count={person.followingCount} />
      </Row>
    </Card>
  );
}
