import { setStringAsync } from 'expo-clipboard';
import { sharing } from '@/lib/device/sharing';
import { AppError } from '@/lib/domain/errors';
import { showToast } from '@/lib/stores/toasts';
import { useAction } from './useAction';

interface Share {
  shareLink(link: { message: string; url: string }): void;
  copyText(text: string): void;
}

export function useShare(): Share {
  const share = useAction(
    async ({ message, url }: { message: string; url: string }) => {
      if ((await sharing.shareLink(message, url)) === 'copied') showToast('Link copied');
    },
    { worksOffline: true },
  );
  const copy = useAction(
    async (text: string) => {
      if (!(await setStringAsync(text))) throw new AppError('copy-failed');
      showToast('Copied');
    },
    { worksOffline: true },
  );
  return { shareLink: share.run, copyText: copy.run };
}
