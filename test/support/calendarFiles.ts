export function buildCalendarText(...components) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components.flat(), 'END:VCALENDAR', ''].join('\r\n');
}

/** The lines of a VEVENT. It gets a default UID unless `lines` has one. */
export function buildVevent(...lines) {
  const uid = lines.some((line) => line.startsWith('UID:')) ? [] : ['UID:event-1'];
  return ['BEGIN:VEVENT', ...uid, ...lines, 'END:VEVENT'];
}
