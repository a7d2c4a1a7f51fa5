import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import { createSearchMatcher, normalizeText } from '../../utils/text';
import Button from '../ui/Button';

const MAX_SUGGESTION_COUNT = 10;

/** A row of those `suggestions` (strings, best first) that match the typed `query`. */
const SuggestionChips = ({ suggestions, query, onPick }) => {
  const isMatch = createSearchMatcher(query);
  const matches = [...new Set(suggestions)]
    .filter((suggestion) => suggestion !== query && isMatch(normalizeText(suggestion)))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {matches.map((match) => (
        <Button key={match} label={match} variant="muted" isPill onPress={() => onPick(match)} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { marginTop: SPACING.xs, marginHorizontal: -SCREEN_GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});

export default SuggestionChips;
