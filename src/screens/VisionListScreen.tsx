import { useState } from 'react';

import { DeletableRow } from '@/components/info/DeletableRow';
import { RecordList } from '@/components/info/RecordList';
import { VisionListRow } from '@/components/info/VisionListRow';
import { VisionSheet } from '@/components/visions/VisionSheet';
import { selectVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { useDeleteVision } from '@/hooks/visions/useDeleteVision';
import type { Id } from '@domain/records/ids';

export function VisionListScreen() {
  const visions = useAppSelector(selectVisions);
  const deleteVision = useDeleteVision();
  const [sheet, setSheet] = useState<{ visionId?: Id } | null>(null);

  return (
    <>
      <RecordList
        title="Visions"
        items={visions}
        getRow={(vision) => vision}
        getSectionKey={(vision) => (vision.archived ? 'Archived' : 'On your plan')}
        renderItem={(vision, terms) => (
          <DeletableRow id={vision.id} name={vision.title} onDelete={() => deleteVision(vision)}>
            <VisionListRow
              vision={vision}
              terms={terms}
              onPress={() => setSheet({ visionId: vision.id })}
            />
          </DeletableRow>
        )}
        addLabel="Add a vision"
        onAdd={() => setSheet({})}
        emptyPrompt={{
          art: 'visions',
          title: 'No visions yet',
          message: 'A vision is the life you’re heading for, in a few words.',
          actionLabel: 'Add your first vision',
        }}
      />
      {sheet && <VisionSheet visionId={sheet.visionId} onClose={() => setSheet(null)} />}
    </>
  );
}
