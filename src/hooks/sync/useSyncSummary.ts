import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { selectSyncPhase, selectUnsentCount, type SyncPhase } from '@/db/selectors/sync';
import type { Tone } from '@/theme/theme';
import { formatCount } from '@domain/text/text';

import { useAppSelector } from '../store';

const PHASES: Record<SyncPhase, { title: string; icon: LucideIcon; tone: Tone }> = {
  offline: { title: 'No connection', icon: CloudOff, tone: 'accent' },
  unreachable: { title: 'Can’t reach Waylight', icon: CloudAlert, tone: 'accent' },
  unavailable: { title: 'Waylight is busy', icon: CloudAlert, tone: 'accent' },
  receiving: { title: 'Bringing in your plans', icon: CloudDownload, tone: 'accent' },
  sending: { title: 'Sending your changes', icon: CloudUpload, tone: 'accent' },
  checking: { title: 'Checking for changes', icon: Cloud, tone: 'accent' },
  synced: { title: 'Up to date', icon: CloudCheck, tone: 'success' },
};

/** The state of sync in users' words. */
export function useSyncSummary() {
  const phase = useAppSelector(selectSyncPhase);
  const unsentCount = useAppSelector(selectUnsentCount);
  const unsentText = unsentCount > 0 ? formatCount(unsentCount, 'unsent change') : undefined;
  return { ...PHASES[phase], phase, unsentCount, unsentText };
}
