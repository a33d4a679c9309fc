import { useTranslation } from 'react-i18next';
import { wordsOf } from '#rules/search.js';
import { Button, EmptyState, Row, Stack, Text } from '../../../components';
import { styles } from './styles';

/** Points at the words that no restaurant has, and offers the way back to some results. */
export function NoMatches({ q, unmatched, filtered, onWords, onClearFilters }) {
  const { t } = useTranslation();
  const words = wordsOf(q).map(({ typed }) => typed);
  const isUnmatched = (word) => unmatched.includes(word);
  const quoted = unmatched.map((word) => `“${word}”`).join(', ');

  function wayBack() {
    if (unmatched.length > 0) {
      const others = words.filter((word) => !isUnmatched(word)).join(' ');
      return { label: t('search.without', { words: quoted }), onPress: () => onWords(others) };
    }
    if (filtered) return { label: t('search.clearFilters'), onPress: onClearFilters };
    return words.length > 0 && { label: t('search.clearWords'), onPress: () => onWords('') };
  }
  const action = wayBack();
  if (!action) {
    return (
      <EmptyState
        icon="restaurant-outline"
        title={t('home.noRestaurants')}
        text={t('home.noRestaurantsText')}
      />
    );
  }

  return (
    <Stack gap={0} style={styles.noMatches}>
      <EmptyState
        role="status"
        icon="search-outline"
        title={t('search.noMatches')}
        text={
          unmatched.length > 0 ? t('search.unmatched', { words: quoted }) : t('search.noneHasAll')
        }
      />
      <Stack style={styles.noMatches}>
        <Row wrap style={styles.words}>
          {words.map((word) => (
            <Text
              key={word}
              bold={isUnmatched(word)}
              testID={isUnmatched(word) ? 'unmatched-word' : undefined}
              style={[styles.word, isUnmatched(word) && styles.unmatched]}
            >
              {word}
            </Text>
          ))}
        </Row>
        <Button variant="outline" compact {...action} />
      </Stack>
    </Stack>
  );
}
