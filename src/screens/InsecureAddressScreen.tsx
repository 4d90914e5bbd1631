import { ScrollView } from 'react-native';

import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import { createStyles } from '@/theme/createStyles';
import { useBrandFonts } from '@/theme/fonts';

function openSecureAddress(): void {
  location.replace(location.href.replace('http:', 'https:'));
}

/** Replaces the whole web app on a page that was loaded without TLS. It needs no provider. */
export function InsecureAddressScreen() {
  const styles = useStyles();
  useBrandFonts();

  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <EmptyState
        picture={<EmptyArt kind="files" />}
        title="This address isn’t secure"
        message="Waylight opens only at an address that starts with https://, so that your diary and password stay private. If you run this server, set up TLS."
        action={{ label: 'Try the secure address', onPress: openSecureAddress }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
