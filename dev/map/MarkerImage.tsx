import { Image, View } from 'react-native';
import { MARKER_SIZE_POINTS, type MarkerIcon } from '~/lib/map/markers';
import { MARKER_IMAGES } from '~/services/map/markerImages';

const SPRITE_ICONS = Object.keys(MARKER_IMAGES).sort();

/** Draws from a 3x sprite, because a web bundle resolves an asset to its blurry 1x file. */
export function MarkerImage({ icon }: { icon: MarkerIcon }) {
  return (
    <View style={{ width: MARKER_SIZE_POINTS, overflow: 'hidden' }}>
      <Image
        source={require('./markerSprite.png')}
        style={{
          width: SPRITE_ICONS.length * MARKER_SIZE_POINTS,
          height: MARKER_SIZE_POINTS,
          left: -SPRITE_ICONS.indexOf(icon) * MARKER_SIZE_POINTS,
        }}
      />
    </View>
  );
}
