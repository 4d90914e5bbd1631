import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type { ExportKind } from '@domain/files/types';

import { useAppDispatch } from '../store';
import { createExportFile } from './fileThunks';

/** A mutation that builds one export, hands it to the system and resolves to its file name. */
export function useExport() {
  const { files } = useServices();
  const dispatch = useAppDispatch();

  async function shareExport(kind: ExportKind): Promise<string> {
    const file = await dispatch(createExportFile(kind));
    await files.shareText(file);
    return file.name;
  }

  return useMutation({ mutationFn: shareExport });
}
