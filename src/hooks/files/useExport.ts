import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type { ExportKind } from '@domain/files/types';

import { useAppDispatch } from '../store';
import { createExportFiles } from './fileThunks';

/** A mutation that builds one export, hands it to the system and resolves to its file names. */
export function useExport() {
  const { files } = useServices();
  const dispatch = useAppDispatch();

  async function shareExport(kind: ExportKind): Promise<string[]> {
    const parts = await dispatch(createExportFiles(kind));
    for (const part of parts) await files.shareText(part);
    return parts.map(({ name }) => name);
  }

  return useMutation({ mutationFn: shareExport });
}
