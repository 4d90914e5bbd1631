import { useState } from 'react';

import type { Preview } from '@/hooks/files/useImport';
import { Button } from '@/shared/components/Button';
import { CardList } from '@/shared/components/CardList';
import { EmptyState } from '@/shared/components/EmptyState';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { TitleBar } from '@/shared/components/TitleBar';
import { formatNumber } from '@/shared/format';
import { groupPlanItems, listItemsToWrite } from '@domain/files/planGroups';
import type { ImportAnswers } from '@domain/files/types';
import { describeRecords } from '@domain/records/labels';

import { PlanItemRow } from './PlanItemRow';
import { PreviewSummary } from './PreviewSummary';

/** What needs the user's attention comes first. */
const SECTIONS = [
  { key: 'skipped', title: 'Left out', tone: 'danger' },
  { key: 'removed', title: 'Removed', tone: 'danger' },
  { key: 'changed', title: 'Changed', tone: 'accent' },
  { key: 'adapted', title: 'Adapted to fit', tone: 'accent' },
  { key: 'added', title: 'New', tone: 'accent' },
] as const;

type ImportPreviewProps = {
  preview: Preview;
  onChooseFile: () => void;
  onAnswer: (changes: Partial<ImportAnswers>) => void;
  onImport: (appliesChanges: boolean) => void;
};

export function ImportPreview({ preview, onChooseFile, onAnswer, onImport }: ImportPreviewProps) {
  const [appliesChanges, setAppliesChanges] = useState(true);
  const { plan, answers } = preview;
  const isRestore = plan.format === 'backup';
  const groups = groupPlanItems(plan.items);
  const itemsToWrite = listItemsToWrite(plan.items, appliesChanges);
  const sections = SECTIONS.map(({ key, ...heading }) => ({
    key,
    heading: { ...heading, detail: formatNumber(groups[key].length) },
    items: groups[key].map((item, index) => ({ item, key: String(index) })),
  }));

  const footer = (
    <>
      {groups.changed.length > 0 && (
        <SwitchField
          label="Change what is already here"
          value={appliesChanges}
          onChange={setAppliesChanges}
        />
      )}
      <Button
        label={isRestore ? 'Restore' : 'Import'}
        isBusy={preview.isUpdating}
        disabled={
          preview.isUpdating ||
          itemsToWrite.length === 0 ||
          (plan.ambiguousDate !== null && answers.dateOrder === null)
        }
        onPress={() => onImport(appliesChanges)}
      />
      <TextButton label="Choose another file" onPress={onChooseFile} />
    </>
  );
  const subtitle =
    isRestore || itemsToWrite.length === 0 ? undefined : describeRecords(itemsToWrite);

  return (
    <Screen
      title="Import"
      header={<TitleBar title="Preview" subtitle={subtitle} fallbackHref="/settings" />}
      footer={footer}
      isScrollable={false}
    >
      <CardList
        sections={sections}
        getKey={({ key }) => key}
        renderItem={({ item }) => <PlanItemRow item={item} />}
        header={<PreviewSummary preview={preview} groups={groups} onAnswer={onAnswer} />}
        empty={
          <EmptyState
            title="Nothing new"
            message="Everything in this file is already in Waylight."
          />
        }
      />
    </Screen>
  );
}
