export function NoticeToasts(): null {
  return null;
}
