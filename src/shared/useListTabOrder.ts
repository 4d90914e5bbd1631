import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

// iOS and Android order the keyboard focus by position, so recycled rows need no correction.

export function getTabOrderProps(_rowIndex: number): ViewProps {
  return {};
}

export function useListTabOrder(_listRef: RefObject<View | null>): void {}
