import { choice, spoken, written } from './kinds.js';

export const electrical = {
  name: 'Electrical work',
  titles: /\b(electric(ian|al)|maintenance.(technician|engineer)|hvac)\b/,
  skills: ['Electrical Wiring', 'Electrical Installation', 'Electrical Maintenance', 'Fault Finding', 'HVAC'],
  questions: [
    choice('A 2,300 W heater runs on 230 V. What current does it draw?', '10 A', ['0.1 A', '13 A', '23 A']),
    choice('Two 10 Ω resistors are connected in parallel. What is their combined resistance?', '5 Ω', [
      '10 Ω',
      '20 Ω',
      '0.2 Ω',
    ]),
    choice('What does a residual current device (RCD or GFCI) detect?', 'Current leaking to earth', [
      'A slight but lasting overload',
      'A surge in supply voltage',
      'A joint that is overheating',
    ]),
    choice('Which change reduces the voltage drop on a long cable run?', 'A larger conductor', [
      'A thicker outer sheath',
      'A higher-rated breaker',
      'A wider steel conduit',
    ]),
    choice(
      'Which instrument measures the current in a conductor without disconnecting it?',
      'A clamp meter',
      ['An insulation tester', 'An ohmmeter', 'A voltage pen'],
    ),
    written('How do you make a circuit safe before you work on it?', [
      'Identify and isolate the supply',
      'Lock off and tag it',
      'Prove it dead with a voltage tester',
      'Check the tester on a known live source',
    ]),
    spoken('A customer’s breaker keeps tripping. Talk through how you find the fault.', [
      'Ask what was running when it happens',
      'Unplug appliances to rule out overload',
      'Isolate and test insulation resistance',
      'Repair, then test again',
    ]),
  ],
};
