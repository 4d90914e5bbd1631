import Archive from '@lucide/icons/icons/archive';
import ArchiveArrowUp from '@lucide/icons/icons/archive-arrow-up';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectVisionGoals } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useDeleteVision } from '@/hooks/visions/useDeleteVision';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { Notice } from '@/shared/components/Notice';
import { TextButton } from '@/shared/components/TextButton';
import type { Mutation } from '@domain/records/mutations';
import type { Vision } from '@domain/records/types';
import { archiveVision, isVisionArchived, restoreVision } from '@domain/visions/archive';

type VisionActionsProps = {
  vision: Vision;
  /** True if the sheet has unsaved edits, which archiving or restoring would discard. */
  isDirty: boolean;
  onDone: () => void;
};

export function VisionActions({ vision, isDirty, onDone }: VisionActionsProps) {
  const commit = useCommit();
  const deleteVision = useDeleteVision();
  const { confirmDiscard } = useDialog();
  const goals = useAppSelector((state) => selectVisionGoals(state, vision.id));
  const [archiveError, setArchiveError] = useState<string | null>(null);

  async function commitAndClose(mutations: Mutation[], undoMessage: string) {
    if (isDirty && !(await confirmDiscard())) return;
    commit(mutations, { undoMessage });
    onDone();
  }

  async function handleArchive() {
    const result = archiveVision(vision, goals);
    if (result.ok) await commitAndClose(result.mutations, 'Vision archived. It stays in Info.');
    else setArchiveError(result.message);
  }

  async function handleDelete() {
    if (await deleteVision(vision)) onDone();
  }

  return (
    <>
      {archiveError !== null && <Notice message={archiveError} />}
      <View style={styles.actions}>
        {isVisionArchived(vision, goals) ? (
          <TextButton
            label="Restore vision"
            icon={ArchiveArrowUp}
            onPress={() => commitAndClose(restoreVision(vision.id), 'Vision restored')}
          />
        ) : (
          <TextButton
            label="Archive vision"
            icon={Archive}
            tone="secondary"
            onPress={handleArchive}
          />
        )}
        <TextButton label="Delete vision" icon={Trash} tone="danger" onPress={handleDelete} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
