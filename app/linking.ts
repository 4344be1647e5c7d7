import { APP_SCHEME, SPOT_LINK_SEGMENT } from '@gingham/contract';
import type { LinkingOptions } from '@react-navigation/native';

import { APP_CONFIG } from '@/constants/app-config';
import type { RootStackParamList } from '@/types/navigation.types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [`${APP_SCHEME}://`, APP_CONFIG.apiUrl],
  config: {
    // Puts the map beneath a spot that is opened from a cold start.
    initialRouteName: 'Tabs',
    screens: {
      SpotDetail: {
        path: `${SPOT_LINK_SEGMENT}/:spotId`,
        parse: { spotId: (spotId) => spotId.toLowerCase() },
      },
    },
  },
};
