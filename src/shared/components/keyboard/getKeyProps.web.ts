import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** The enabled radios or tabs of the group that `member` belongs to. */
function listGroupMembers(member: HTMLElement): HTMLElement[] {
  const group = member.closest('[role=radiogroup], [role=tablist]');
  const selector = `[role=${member.role}]:not([aria-disabled=true])`;
  return group ? [...group.querySelectorAll<HTMLElement>(selector)] : [];
}

/** Focuses the outermost radio, so that the default action of Tab leaves the group. */
function skipRadioGroup({ currentTarget, shiftKey }: KeyboardEvent<HTMLElement>): void {
  listGroupMembers(currentTarget)
    .at(shiftKey ? 0 : -1)
    ?.focus({ preventScroll: true });
}

/** Tab is released on the radio through which it entered the group. */
function focusCheckedRadio({ currentTarget, key }: KeyboardEvent<HTMLElement>): void {
  if (key !== 'Tab') return;
  listGroupMembers(currentTarget)
    .find((radio) => radio.ariaChecked === 'true')
    ?.focus();
}

function moveFocusInGroup(event: KeyboardEvent<HTMLElement>): void {
  const members = listGroupMembers(event.currentTarget);
  const isVertical = event.key === 'ArrowUp' || event.key === 'ArrowDown';
  const step = event.key === 'ArrowUp' || event.key === 'ArrowLeft' ? -1 : 1;
  const { left } = event.currentTarget.getBoundingClientRect();
  const candidates = isVertical
    ? members.filter((member) => Math.abs(member.getBoundingClientRect().left - left) < 1)
    : members;
  event.preventDefault();
  candidates[candidates.indexOf(event.currentTarget) + step]?.focus();
}

/**
 * Adds the keys that react-native-web omits: Space off buttons, Enter on links, and arrows. It also
 * makes a radio group one tab stop.
 */
export function getKeyProps(role: Role, onPress: () => void) {
  function onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key.startsWith('Arrow') && !event.altKey && !event.metaKey) {
      if (role === 'radio' || role === 'tab') moveFocusInGroup(event);
    } else if (event.key === 'Tab') {
      if (role === 'radio' && !event.defaultPrevented) skipRadioGroup(event);
    } else if (
      (event.key === ' ' && role !== 'button') ||
      (event.key === 'Enter' && role === 'link')
    ) {
      event.preventDefault();
      if (!event.repeat) onPress();
    }
  }
  return { onKeyDown, onKeyUp: role === 'radio' ? focusCheckedRadio : undefined };
}
