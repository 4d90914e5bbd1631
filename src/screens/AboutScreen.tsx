import Archive from '@lucide/icons/icons/archive';
import Bug from '@lucide/icons/icons/bug';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Cloud from '@lucide/icons/icons/cloud';
import EyeOff from '@lucide/icons/icons/eye-off';
import Lock from '@lucide/icons/icons/lock';
import Mail from '@lucide/icons/icons/mail';
import MonitorSmartphone from '@lucide/icons/icons/monitor-smartphone';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import Smartphone from '@lucide/icons/icons/smartphone';
import Trash from '@lucide/icons/icons/trash';
import Upload from '@lucide/icons/icons/upload';
import { router } from 'expo-router';

import { ServerPageLink } from '@/components/settings/ServerPageLink';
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
import { PAGE_PATHS, PRIVACY_SECTIONS } from '@domain/accounts/privacyPolicy';

const FACT_ICONS = {
  device: Smartphone,
  deviceCalendars: CalendarDays,
  account: Cloud,
  security: ShieldCheck,
  sync: Lock,
  mail: Mail,
  crashReports: Bug,
  tracking: EyeOff,
  deletion: Trash,
  otherDevices: MonitorSmartphone,
  backups: Archive,
};

export function AboutScreen() {
  const styles = useStyles();
  return (
    <Screen title="About" header={<TitleBar title="About" fallbackHref="/settings" />}>
      <Card variant="flush">
        <Scene seed="waylight" kind="summit" color="gold" progress={1} style={styles.banner}>
          <DarkThemeScope>
            <Text variant="display">Waylight</Text>
            <Text variant="subtitle" tone="accent">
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
                picture={<Icon icon={FACT_ICONS[fact.id]} />}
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
      <ServerPageLink label="Privacy policy and contact" path={PAGE_PATHS.privacy} />
      <ServerPageLink label="Delete your account online" path={PAGE_PATHS.deleteAccount} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { padding: spacing.md },
  version: { marginTop: spacing.xl },
  link: { marginTop: spacing.md },
}));
