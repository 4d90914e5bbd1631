import { View } from 'react-native';

import type { GradientProps } from './Gradient';

/** A CSS gradient. expo-linear-gradient measures each view on the web and renders it twice. */
export function Gradient({ colors, locations, to = 'bottom', style, ...props }: GradientProps) {
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  return (
    <View
      style={[style, { backgroundImage: `linear-gradient(to ${to}, ${stops.join()})` }]}
      {...props}
    />
  );
}
