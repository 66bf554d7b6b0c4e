export type NumberRange = { readonly min: number; readonly max: number };

/** How a NumberInput shows and reads its value. */
export type NumberFormat = {
  formatValue: (value: number) => string;
  /** The text to show for what has been typed so far. */
  formatDraft: (text: string) => string;
  /** Returns `null` when `text` holds no number. */
  parseText: (text: string) => number | null;
};

/** Rounds a decimal that has a point or a comma. */
export const INTEGER_FORMAT: NumberFormat = {
  formatValue: String,
  formatDraft: text => text,
  parseText: text => {
    const value = Number.parseFloat(text.replace(',', '.'));
    return Number.isFinite(value) ? Math.round(value) : null;
  },
};

function joinDuration(minutes: number, seconds: number): string {
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

function splitDurationDigits(
  text: string,
): { minutes: number; seconds: number } | null {
  const digits = text.replace(/\D/g, '');
  if (digits === '') return null;
  return {
    minutes: Number(digits.slice(0, -2)),
    seconds: Number(digits.slice(-2)),
  };
}

/** Seconds as m:ss. A number pad has no colon, so digits fill from the right: 130 and 90 are both 1:30. */
export const DURATION_FORMAT: NumberFormat = {
  formatValue: totalSec =>
    joinDuration(Math.floor(totalSec / 60), totalSec % 60),
  formatDraft: text => {
    const parts = splitDurationDigits(text);
    return parts ? joinDuration(parts.minutes, parts.seconds) : '';
  },
  parseText: text => {
    const parts = splitDurationDigits(text);
    return parts ? parts.minutes * 60 + parts.seconds : null;
  },
};
