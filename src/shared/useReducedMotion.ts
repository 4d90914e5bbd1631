import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// One system subscription serves every caller, because list rows use this hook.
const listeners = new Set<() => void>();
let isMotionReduced = false;

function updateSetting(isEnabled: boolean): void {
  isMotionReduced = isEnabled;
  listeners.forEach((listener) => listener());
}

function subscribeToSetting(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function getIsMotionReduced(): boolean {
  return isMotionReduced;
}

void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, getIsMotionReduced);
}
