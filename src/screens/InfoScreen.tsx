import Search from '@lucide/icons/icons/search';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { InfoRow } from '@/components/info/InfoRow';
import { selectCheckCount } from '@/db/selectors/goalHistory';
import { useSearchIndexing } from '@/hooks/search/useSearchIndexing';
import { useAppSelector } from '@/hooks/store';
import { Card } from '@/shared/components/Card';
import { useFieldStyles } from '@/shared/components/fields/fieldStyles';
import { Icon } from '@/shared/components/Icon';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { StarDivider } from '@/shared/components/StarDivider';
import { Text } from '@/shared/components/Text';
import { TitleBar } from '@/shared/components/TitleBar';
import { Touchable } from '@/shared/components/Touchable';
import { formatNumber } from '@/shared/format';
import { spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

export function InfoScreen() {
  useSearchIndexing();

  return (
    <Screen title="Info">
      <TitleBar variant="large" title="Info" subtitle="All you’ve planned and kept" />
      <SearchLink />
      <Section title="Your plan">
        <Card variant="list">
          <InfoRow table="visions" />
          <InfoRow table="goals" />
          <InfoRow table="routines" />
        </Card>
      </Section>
      <Section title="Your days">
        <Card variant="list">
          <InfoRow table="events" />
          <InfoRow table="todos" />
          <InfoRow table="diary_entries" />
        </Card>
      </Section>
      <CheckTotal />
    </Screen>
  );
}

/** Looks like a search field, and opens the search screen. */
function SearchLink() {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable onPress={() => router.push('/search')} style={[fieldStyles.box, styles.searchLink]}>
      <Icon icon={Search} tone="muted" />
      <Text tone="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Search everything
      </Text>
    </Touchable>
  );
}

function CheckTotal() {
  const checkCount = useAppSelector(selectCheckCount);
  return (
    <View style={styles.checkTotal}>
      <StarDivider />
      <Text variant="quote" tone="secondary" align="center">
        {checkCount > 1
          ? `${formatNumber(checkCount)} check-offs along the way`
          : 'Every path starts with one step'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  searchLink: { gap: spacing.sm, paddingHorizontal: spacing.ms },
  checkTotal: { marginTop: spacing.md },
});
