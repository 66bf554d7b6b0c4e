import type { Page } from '@playwright/test';

/** Returns a function that moves the mouse to the tempo dial's ring, at `degrees` clockwise from 12 o'clock. */
export async function locateDial(page: Page) {
  const box = (await page.getByTestId('metronome-bpm-dial').boundingBox())!;
  const center = box.width / 2;
  const ringRadius = center - 14;
  return (degrees: number) => {
    const radians = (degrees * Math.PI) / 180;
    return page.mouse.move(
      box.x + center + ringRadius * Math.sin(radians),
      box.y + center - ringRadius * Math.cos(radians),
    );
  };
}
