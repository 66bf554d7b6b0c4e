import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SCROLL_CONTENT_CLASS } from '@/ui/theme/layout';

type ViewScrollerProps = { children: ReactNode };

/** Each of History's views has its own scroll view, so that it opens at its top. */
export function ViewScroller({ children }: ViewScrollerProps): ReactElement {
  return (
    <ScrollView
      // Focusable, so that a keyboard can scroll a view that has no control.
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerClassName={`${SCROLL_CONTENT_CLASS} gap-2.5`}
    >
      {children}
    </ScrollView>
  );
}
