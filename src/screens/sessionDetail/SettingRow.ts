export type SettingRow = { label: string; value: string };

/** Keeps the rows whose condition holds, as in `[isActive && row]`. */
export function compactRows(rows: (SettingRow | false)[]): SettingRow[] {
  return rows.filter(row => row !== false);
}
