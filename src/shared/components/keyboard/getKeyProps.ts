import type { Role, ViewProps } from 'react-native';

/** iOS and Android route hardware keys to the focused control themselves. */
export function getKeyProps(_role: Role, _onPress: () => void): ViewProps {
  return {};
}
