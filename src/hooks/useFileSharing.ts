import { useMutation } from '@tanstack/react-query';
import { useErrorText } from '../i18n/errorText';
import type { SharedFile } from '../platform/device';
import { usePlatform } from '../store/PlatformContext';
import { displayToast } from '../store/toast';

/** Returns a function that opens the share sheet with the result of `downloadFile`. */
export function useFileSharing(
  downloadFile: () => Promise<SharedFile>,
  failureTitle: string,
): { shareFile: () => void; isSharing: boolean } {
  const getErrorText = useErrorText();
  const { fileSharing } = usePlatform();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const file = await downloadFile();
      // A receipt number or a cycle id can contain a path separator.
      await fileSharing.shareFile({ ...file, fileName: file.fileName.replace(/[^\w.-]/g, '_') });
    },
    onError: (error) =>
      displayToast({ tone: 'danger', title: failureTitle, message: getErrorText(error) }),
  });
  return { shareFile: mutate, isSharing: isPending };
}
