export const ui = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  increment: 'Increase {{label}}',
  decrement: 'Decrease {{label}}',
} as const;
