import CircleArrowUp from '@lucide/icons/icons/circle-arrow-up';
import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import CloudDownload from '@lucide/icons/icons/cloud-download';
import CloudExclamationPoint from '@lucide/icons/icons/cloud-exclamation-point';
import CloudOff from '@lucide/icons/icons/cloud-off';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import type { RejectedOp } from '@/db/replica/Replica';
import { selectSessionStatus } from '@/db/selectors/sync';
import { settingsChanged } from '@/db/settingsSlice';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useRuntime } from '@/hooks/useRuntime';
import { describeRejectedOp } from '@/sync/describeRejectedOp';

import type { BannerBarProps } from './BannerBar';
import { BannerLayout } from './BannerLayout';

const UPDATE_MESSAGES = {
  appOutdated: 'Update Waylight to carry on syncing. Your changes are kept here.',
  serverOutdated: 'Sync is paused until the server is updated. Your changes are kept here.',
};

type SyncBannerProps = { children: ReactNode };

/** Shows the most urgent notice above `children`. */
export function SyncBanner({ children }: SyncBannerProps) {
  return <BannerLayout banner={useBanner()}>{children}</BannerLayout>;
}

function useBanner(): BannerBarProps | undefined {
  const runtime = useRuntime();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const areRowsMissing =
    useAppSelector((state) => state.sync.missingRowsCause !== null) && isSignedIn;
  const rejectedOps = useAppSelector((state) => state.sync.rejectedOps);
  const hasCorruptionNotice = useAppSelector((state) => state.settings.hasCorruptionNotice);
  const { hasSaveFailed, isOnline, isTokenUnreadable, pullProgress, syncFailure } = useAppSelector(
    (state) => state.status,
  );

  if (hasSaveFailed) {
    return {
      variant: 'error',
      icon: CircleExclamationPoint,
      message: 'Your latest changes aren’t saved on this device. Its storage may be full.',
      action: { label: 'Try again', onPress: () => void runtime.flushStorage() },
    };
  }
  // A locked keychain also fails to read, so only the user decides that the session is lost.
  if (isSignedIn && isTokenUnreadable) {
    return {
      variant: 'error',
      icon: CircleExclamationPoint,
      message: 'This device can’t read its saved sign-in, so it isn’t syncing.',
      action: { label: 'Sign in again', onPress: () => void runtime.session.expireToken() },
    };
  }
  if (hasCorruptionNotice) {
    const dismissNotice = () => dispatch(settingsChanged({ hasCorruptionNotice: false }));
    return {
      variant: 'error',
      icon: CircleExclamationPoint,
      message: 'Part of this device’s storage was damaged, so a recent change may be missing.',
      action: { label: 'Got it', onPress: dismissNotice },
    };
  }
  if (isSignedIn && rejectedOps.length > 0 && pathname !== '/sync') {
    return {
      variant: 'error',
      icon: CircleExclamationPoint,
      message: describeRejections(rejectedOps),
      action: { label: 'Review', onPress: () => router.push('/sync') },
    };
  }
  if (!isOnline) {
    const advice = isSignedIn ? 'Changes will sync when you’re back.' : 'Connect to sign in.';
    return { icon: CloudOff, message: `You’re offline. ${advice}` };
  }
  if (isSignedIn && (syncFailure === 'appOutdated' || syncFailure === 'serverOutdated')) {
    return { icon: CircleArrowUp, message: UPDATE_MESSAGES[syncFailure] };
  }
  if (areRowsMissing && syncFailure) {
    return {
      icon: CloudExclamationPoint,
      message: 'Some of your plans haven’t reached this device yet.',
      action: { label: 'Try again', onPress: () => void runtime.syncNow() },
    };
  }
  if (areRowsMissing && pullProgress > 0) {
    return { icon: CloudDownload, message: 'Bringing in your plans…', progress: pullProgress };
  }
  return undefined;
}

function describeRejections(rejectedOps: readonly RejectedOp[]): string {
  const [rejected] = rejectedOps;
  if (!rejected || rejectedOps.length > 1) {
    return `${rejectedOps.length} changes couldn’t be saved.`;
  }

  const { recordName, title } = describeRejectedOp(rejected.op);
  const subject = title ? `“${title}”` : `your ${recordName.toLowerCase()}`;
  return `A change to ${subject} couldn’t be saved. ${rejected.message}`;
}
