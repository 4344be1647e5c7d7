import { render, screen } from '@testing-library/react-native';

import '@/i18n/i18n';
import { phonePlatform } from '@/platform/phone/phone-platform';

import { queryNativeMap } from '../support/native-map';

jest.mock('@/constants/app-config', () => {
  const { Platform } = jest.requireActual('react-native');
  return { APP_CONFIG: { hasMapKey: { ios: true, android: true, [Platform.OS]: false } } };
});

test("a build with only the other platform's key shows a message and mounts no Google map", () => {
  render(<phonePlatform.MapView />);
  expect(screen.getByText(/no Google Maps key/)).toBeOnTheScreen();
  expect(queryNativeMap()).toBeNull();
});
