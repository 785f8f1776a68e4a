import { useMutation } from '@tanstack/react-query';
import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { previewInvitations } from '../../api/invitations';
import { useApi, useServices } from '../../hooks/runtime';
import { i18n } from '../../i18n';
import type { PreviewedList } from './components/PreviewStep';

/** Lower than the server's request body limit, because JSON escapes add bytes. */
const MAX_FILE_MEGABYTES = 3;

class FileTooLargeError extends Error {
  constructor(readonly fileName: string) {
    super(`File ${fileName} exceeds ${MAX_FILE_MEGABYTES} MB`);
  }
}

interface FilePreview {
  pickFile: () => void;
  isPending: boolean;
  errorMessage: string | null;
}

function describeError(error: Error): string {
  if (error instanceof FileTooLargeError) {
    return i18n.t('invitations:fileTooLarge', {
      name: error.fileName,
      megabytes: MAX_FILE_MEGABYTES,
    });
  }
  return error instanceof ApiError
    ? getErrorMessage(error)
    : i18n.t('invitations:fileUnreadable');
}

/** Lets the user pick a CSV file, and passes the server's preview of it to `onPreviewed`. */
export function useFilePreview(
  onPreviewed: (list: PreviewedList) => void,
): FilePreview {
  const api = useApi();
  const { filePicker } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (): Promise<void> => {
      const file = await filePicker.pickCsvFile();
      if (!file) {
        return;
      }
      if ((file.sizeInBytes ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
        throw new FileTooLargeError(file.name);
      }
      const text = await file.readText();
      onPreviewed({ text, preview: await previewInvitations(api, text) });
    },
  });
  return {
    pickFile: mutate,
    isPending,
    errorMessage: error && describeError(error),
  };
}
