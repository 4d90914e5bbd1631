import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

function moveFocusInGroup(event: KeyboardEvent<HTMLElement>, role: Role): void {
  const group = event.currentTarget.closest<HTMLElement>('[role=radiogroup], [role=tablist]');
  if (!group) return;

  const members = [
    ...group.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`),
  ];
  const isVertical = event.key === 'ArrowUp' || event.key === 'ArrowDown';
  const step = event.key === 'ArrowUp' || event.key === 'ArrowLeft' ? -1 : 1;
  const { left } = event.currentTarget.getBoundingClientRect();
  const candidates = isVertical
    ? members.filter((member) => Math.abs(member.getBoundingClientRect().left - left) < 1)
    : members;
  event.preventDefault();
  candidates[candidates.indexOf(event.currentTarget) + step]?.focus();
}

/** Adds the keys that react-native-web omits: Space off buttons, Enter on links, and arrows. */
export function getKeyProps(role: Role, onPress: () => void) {
  function onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key.startsWith('Arrow') && !event.altKey && !event.metaKey) {
      if (role === 'radio' || role === 'tab') moveFocusInGroup(event, role);
    } else if (
      (event.key === ' ' && role !== 'button') ||
      (event.key === 'Enter' && role === 'link')
    ) {
      event.preventDefault();
      if (!event.repeat) onPress();
    }
  }
  return { onKeyDown };
}
