import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Row, Text, Touchable } from '../../../components';
import { photoUrl } from '../../../services/server';
import { FollowButton } from './FollowButton';
import { styles } from './peopleStyles';

export function PersonRow({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nickname = person.nickname ?? t('profile.unnamed');
  return (
    <Row style={styles.row}>
      <Touchable
        label={nickname}
        style={styles.link}
        onPress={() => navigation.push('User', { id: person.id })}
      >
        <Avatar uri={photoUrl(person.avatarUrl, 'small')} />
        <Text variant="title" style={styles.words}>
          {nickname}
        </Text>
      </Touchable>
      <FollowButton compact person={{ ...person, nickname }} />
    </Row>
  );
}
