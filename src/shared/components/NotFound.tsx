import { router } from 'expo-router';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { TitleBar } from './TitleBar';
import { EmptyArt } from '../art/EmptyArt';

type NotFoundProps = {
  /** What is missing, in the user's words: "goal", "to-do". */
  subject?: string;
};

/** A whole screen, for an unknown address or a deleted record. */
export function NotFound({ subject = 'page' }: NotFoundProps) {
  return (
    <Screen title="Not found" header={<TitleBar title="Not found" />}>
      <EmptyState
        picture={<EmptyArt kind="notFound" />}
        title={`This ${subject} isn’t here`}
        message="It may have been deleted, or the link may be out of date."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
