import { Dimensions } from 'react-native';

/** These match the phone frame in preview.css. */
const FRAME_MEDIA_QUERY = '(min-width: 1100px)';
const FRAME_WIDTH = 390;
const MAX_FRAME_HEIGHT = 844;

/** Makes the app lay itself out for the phone frame, and not for the wide window around it. */
export function reportFrameSize(): void {
  const overrideWindowSize = (): void => {
    if (!matchMedia(FRAME_MEDIA_QUERY).matches) return;
    const windowSize = Dimensions.get('window');
    windowSize.width = FRAME_WIDTH;
    windowSize.height = Math.min(windowSize.height, MAX_FRAME_HEIGHT);
  };
  overrideWindowSize();
  Dimensions.addEventListener('change', overrideWindowSize);
}
