import { View } from 'react-native';

import { Artwork } from './Artwork';

// In drawing order: the front poster is last.
const SLOTS = [
  { index: 1, scale: 0.84, shift: -0.66, rotation: '-11deg' },
  { index: 2, scale: 0.84, shift: 0.66, rotation: '11deg' },
  { index: 0, scale: 1, shift: 0, rotation: '0deg' },
];

/**
 * Up to three fanned posters, the first in front. `width` is that of the whole fan.
 * A missing URI gets the placeholder for the entry of `names` at the same index.
 */
export function PosterFan({ uris, names = [], width }) {
  const posterWidth = Math.round(width * 0.39);
  return (
    <View className="items-center justify-center" style={{ width, height: posterWidth * 1.6 }}>
      {SLOTS.filter(({ index }) => index < uris.length).map(({ index, scale, shift, rotation }) => (
        <View
          key={index}
          className="absolute rounded-artwork"
          style={{
            boxShadow: '0 6px 18px rgba(0, 0, 0, 0.35)',
            transform: [
              { translateX: shift * posterWidth },
              { translateY: (1 - scale) * posterWidth * 0.6 },
              { rotate: rotation },
              { scale },
            ],
          }}
        >
          <Artwork
            uri={uris[index]}
            name={names[index] ?? String(index)}
            hasName={index === 0 && names.length > 0}
            width={posterWidth}
          />
        </View>
      ))}
    </View>
  );
}
