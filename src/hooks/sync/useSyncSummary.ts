import type { LucideIconData } from '@lucide/icons';
import CircleArrowUp from '@lucide/icons/icons/circle-arrow-up';
import Cloud from '@lucide/icons/icons/cloud';
import CloudCheck from '@lucide/icons/icons/cloud-check';
import CloudDownload from '@lucide/icons/icons/cloud-download';
import CloudExclamationPoint from '@lucide/icons/icons/cloud-exclamation-point';
import CloudOff from '@lucide/icons/icons/cloud-off';
import CloudUpload from '@lucide/icons/icons/cloud-upload';

import { selectSyncPhase, selectUnsentCount, type SyncPhase } from '@/db/selectors/sync';
import type { Tone } from '@/theme/theme';
import { formatCount } from '@domain/text/text';

import { useAppSelector } from '../store';

const PHASES: Record<SyncPhase, { title: string; icon: LucideIconData; tone: Tone }> = {
  offline: { title: 'No connection', icon: CloudOff, tone: 'accent' },
  unreachable: { title: 'Can’t reach Waylight', icon: CloudExclamationPoint, tone: 'accent' },
  unavailable: { title: 'Waylight is busy', icon: CloudExclamationPoint, tone: 'accent' },
  appOutdated: { title: 'This app needs updating', icon: CircleArrowUp, tone: 'accent' },
  serverOutdated: { title: 'The server needs updating', icon: CircleArrowUp, tone: 'accent' },
  internalError: { title: 'Sync ran into a problem', icon: CloudExclamationPoint, tone: 'accent' },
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
