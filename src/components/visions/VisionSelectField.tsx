import Sparkle from '@lucide/icons/icons/sparkle';
import { useState } from 'react';

import { selectVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { FieldFrame } from '@/shared/components/fields/FieldFrame';
import { SelectField } from '@/shared/components/fields/SelectField';
import { useTheme } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';
import { getVisionColor } from '@domain/visions/visionColor';

import { VisionSheet } from './VisionSheet';

type VisionSelectFieldProps = { value: Id | null; onChange: (value: Id) => void; error?: string };

/** Offers the active visions and the current one. With none, it offers to create one. */
export function VisionSelectField({ value, onChange, error }: VisionSelectFieldProps) {
  const { visionColors } = useTheme();
  const [isCreating, setIsCreating] = useState(false);
  const options = useAppSelector(selectVisions)
    .filter((vision) => !vision.archived || vision.id === value)
    .map((vision) => ({
      value: vision.id,
      label: vision.title,
      icon: Sparkle,
      color: visionColors[getVisionColor(vision)],
    }));

  return (
    <>
      {options.length > 0 ? (
        <SelectField
          label="Vision"
          placeholder="Choose a vision"
          options={options}
          value={value}
          onChange={onChange}
          error={error}
        />
      ) : (
        <FieldFrame label="Vision" error={error}>
          <EmptyPrompt
            icon={Sparkle}
            title="Add a vision"
            message="Every goal serves a bigger dream."
            onPress={() => setIsCreating(true)}
          />
        </FieldFrame>
      )}
      {isCreating && (
        <VisionSheet
          onSaved={(vision) => onChange(vision.id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
