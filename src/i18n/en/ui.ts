export const ui = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  increment: 'Increase {{label}}',
  decrement: 'Decrease {{label}}',
} as const;
