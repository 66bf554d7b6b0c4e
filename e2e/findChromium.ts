import which from 'which';

export function findChromium() {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
