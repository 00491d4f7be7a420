/** "Acme · Berlin", leaving out what is empty. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
