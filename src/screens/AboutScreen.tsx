import Upload from '@lucide/icons/icons/upload';
import { router } from 'expo-router';

import { PRIVACY_SECTIONS } from '@/components/settings/privacySections';
import { VERSION_LABEL } from '@/components/settings/version';
import { Scene } from '@/shared/art/Scene';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { TitleBar } from '@/shared/components/TitleBar';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';

export function AboutScreen() {
  const styles = useStyles();
  return (
    <Screen title="About" header={<TitleBar title="About" fallbackHref="/settings" />}>
      <Card variant="flush">
        <Scene seed="waylight" kind="summit" color="gold" progress={1} style={styles.banner}>
          <DarkThemeScope>
            <Text variant="display">Waylight</Text>
            <Text variant="subtitle" tone="accent" style={styles.tagline}>
              From the dream to the day.
            </Text>
            <Text variant="detail" tone="secondary" style={styles.version}>
              {VERSION_LABEL}
            </Text>
          </DarkThemeScope>
        </Scene>
      </Card>
      {PRIVACY_SECTIONS.map(({ title, facts }) => (
        <Section key={title} title={title}>
          <Card variant="list">
            {facts.map((fact) => (
              <ListRow
                key={fact.title}
                title={fact.title}
                meta={
                  <Text variant="detail" tone="secondary">
                    {fact.text}
                  </Text>
                }
                prefix={<Icon icon={fact.icon} />}
              />
            ))}
          </Card>
        </Section>
      ))}
      <TextButton
        label="Export your data"
        icon={Upload}
        onPress={() => router.push('/export')}
        style={styles.link}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { padding: spacing.md },
  tagline: { maxWidth: '64%' },
  version: { marginTop: spacing.xl },
  link: { marginTop: spacing.md },
}));
