import { View } from 'react-native';

import { useAreaRanking } from '~/hooks/useAreaRanking';

export function MapScreen() {
  useAreaRanking('Map');
  return <View className="flex-1 bg-background" />;
}
