import {
  buildUniversalDirectionsUrl,
  type Coordinates,
  formatDestination,
} from '@gingham/contract';

interface OperatingSystem {
  OS: string;
  Version: string | number;
}

/** Apple's unified Maps URLs exist from iOS 18.4. */
function supportsUnifiedMapsUrls(iosVersion: string): boolean {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** URLs for walking directions, in the order in which to try them. */
export function listDirectionsUrls(
  coordinates: Coordinates,
  { OS, Version }: OperatingSystem,
): string[] {
  const destination = formatDestination(coordinates);
  const universalUrl = buildUniversalDirectionsUrl(coordinates);
  if (OS === 'ios') {
    return supportsUnifiedMapsUrls(String(Version))
      ? [`https://maps.apple.com/directions?destination=${destination}&mode=walking`]
      : [`https://maps.apple.com/?daddr=${destination}&dirflg=w`];
  }
  if (OS === 'android') {
    return [`google.navigation:q=${destination}&mode=w`, universalUrl, `geo:0,0?q=${destination}`];
  }
  return [universalUrl];
}
