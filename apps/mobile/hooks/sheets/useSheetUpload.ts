import { sheetCalls, sheetLimits } from '@marketplace/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useCall';
import { pickDocument } from '@/lib/files';

export function useSheetUpload() {
  const upload = useAction(sheetCalls.upload);
  const [tooLarge, setTooLarge] = useState(false);

  async function choose() {
    // Phones give CSV files many different types, so the server judges by content.
    const file = await pickDocument();
    if (!file) return;
    const fits = (file.size ?? 0) <= sheetLimits.bytes;
    setTooLarge(!fits);
    if (fits) upload.mutate({ file });
    else upload.reset();
  }

  return {
    choose,
    reading: upload.isPending,
    error: tooLarge ? 'sheet_too_large' : upload.error,
    fileName: upload.variables?.file.name,
    result: upload.data,
    startedAt: upload.submittedAt,
  };
}
