// The browser's own elements. react-native-svg wraps each one in a class component, which costs
// several times as much to mount. Pass SVG attributes only, and at most one plain `style` object.

export const Circle = 'circle';
export const Defs = 'defs';
export const G = 'g';
export const LinearGradient = 'linearGradient';
export const Path = 'path';
export const RadialGradient = 'radialGradient';
export const Stop = 'stop';
export const Svg = 'svg';
