/** The centered column that holds a screen's content, with its gutters. */
export const COLUMN_CLASS = 'w-full max-w-column self-center px-gutter';

/** The `contentContainerClassName` of a screen's scroll view or list. */
export const SCROLL_CONTENT_CLASS = `${COLUMN_CLASS} pt-1.5 pb-2.5`;
