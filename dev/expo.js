// Runs the Expo CLI without its telemetry, version checks and LAN discovery.
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});
// The CLI probes for a route to the internet unless Node reports no interfaces.
require('node:os').networkInterfaces = () => ({});
require('expo/bin/cli');
