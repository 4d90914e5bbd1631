import { createElement, useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

/** React Native's mock, plus the dismiss event that iOS sends. */
export function Modal({ visible = true, ...props }) {
  const wasVisibleRef = useRef(false);
  const emitDismiss = useEffectEvent(() => props.onDismiss?.());

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) emitDismiss();
    wasVisibleRef.current = visible;
  }, [visible]);

  return visible ? createElement('Modal', { visible, ...props }) : null;
}
