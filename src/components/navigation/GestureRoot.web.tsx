// Gestures need no root view on the web, where importing one would also load Reanimated.
export { Fragment as GestureRoot } from 'react';
