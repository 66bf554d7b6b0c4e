import type { NoticeStore } from '@/stores/noticeStore';

/** Returns false when `write` throws. */
export function attemptSilentWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

/** Publishes `writeFailed` and returns false when `write` throws. */
export function attemptWrite(
  noticeStore: NoticeStore,
  write: () => void,
): boolean {
  const isWritten = attemptSilentWrite(write);
  if (!isWritten) noticeStore.getState().publishNotice({ type: 'writeFailed' });
  return isWritten;
}
