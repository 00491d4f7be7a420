const cartTotal = (quantity) =>
  `function cartTotal(items) {\n  let total = 0;\n  for (const item of items) {\n    total += item.price * ${quantity};\n  }\n  return total;\n}\n`;

const CODE = {
  right: cartTotal('(item.quantity ?? 1)'),
  nearly: cartTotal('(item.quantity || 1)'),
  weak: cartTotal('1'),
};

const WRITING = {
  right:
    'I would measure first with a profiler to find the cause. Usually it is images, so I would compress and resize them, then split the JavaScript bundle so the page loads only what it needs.',
  nearly: 'Compress and resize the images, and split the JavaScript bundle by route.',
  weak: 'I would add a loading spinner and move to a faster server.',
};

export const LATE_WRITING = `${WRITING.nearly} Before any of that I would measure, to find the real cause.`;

const guest = (name, [keys, access, box], code, writing, minutes, spokenScore) => ({
  name,
  minutes,
  spokenScore,
  answers: { keys, access, box, cart: CODE[code], speed: WRITING[writing] },
});

/** Those with no `spokenScore` are left for the recruiter to score. */
export const frontendGuests = [
  guest('Nadia Rahman', ['1', '0,2', '2'], 'right', 'right', 22, 4),
  guest('Kofi Mensah', ['1', '0,2', '2'], 'nearly', 'right', 26, 3),
  guest('Ingrid Solberg', ['1', '0,2', '2'], 'nearly', 'nearly', 19, 3),
  guest('Mateo Rossi', ['1', '0', '2'], 'right', 'nearly', 24, 3),
  guest('Yuna Park', ['1', '0,2', '1'], 'nearly', 'nearly', 28, 3),
  guest('Arjun Mehta', ['1', '0,2', '2'], 'nearly', 'nearly', 21, 2),
  guest('Chloé Martin', ['1', '0,2,3', '2'], 'nearly', 'nearly', 27, 2),
  guest('Ben Whitaker', ['1', '0,2', '0'], 'nearly', 'weak', 15, 2),
  guest('Zofia Nowak', ['3', '0,2', '2'], 'weak', 'weak', 29, 2),
  guest('Tariq Aziz', ['1', '0,2', '2'], 'right', 'right', 25),
  { ...guest('Sam Keller', ['1', '2', '2'], 'right', 'nearly', 30), isLate: true },
];
