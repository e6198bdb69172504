import which from 'which';

export function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
  };
}
