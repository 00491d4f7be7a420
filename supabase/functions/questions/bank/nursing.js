import { choice, spoken, written } from './kinds.js';

export const nursing = {
  name: 'Nursing',
  titles: /\b(nurse|rn|lpn|midwife|paramedic)\b/,
  skills: ['Nursing', 'Medication Administration', 'Wound Care', 'Triage', 'Vital Signs', 'IV Therapy'],
  questions: [
    choice(
      'A dose of 250 mg is prescribed. The liquid holds 125 mg in 5 mL. How much do you give?',
      '10 mL',
      ['2.5 mL', '5 mL', '12.5 mL'],
    ),
    choice('An infusion of 1,000 mL is to run over 8 hours. What rate do you set?', '125 mL an hour', [
      '80 mL an hour',
      '100 mL an hour',
      '150 mL an hour',
    ]),
    choice('Which medicine is given first for anaphylaxis?', 'Intramuscular adrenaline (epinephrine)', [
      'Intravenous hydrocortisone (cortisol)',
      'Oral chlorphenamine (chlorpheniramine)',
      'Inhaled salbutamol (albuterol)',
    ]),
    choice('Which observation in a resting adult needs attention most urgently?', '30 breaths a minute', [
      'A pulse of 72 a minute',
      'A temperature of 37.2 °C',
      'Oxygen saturation of 97%',
    ]),
    choice('In an SBAR handover, what does the R stand for?', 'Recommendation', [
      'Resuscitation',
      'Risk assessment',
      'Response',
    ]),
    written('You realise that you have given a patient the wrong dose of a medicine. What do you do?', [
      'Assess them and monitor vital signs',
      'Inform the prescriber at once',
      'Be honest and apologise',
      'Document it in an incident report',
    ]),
    spoken(
      'A patient becomes confused, feverish and short of breath after surgery. Talk through what you do.',
      [
        'Assess airway, breathing and circulation',
        'Take vital signs and give oxygen if needed',
        'Suspect sepsis',
        'Escalate urgently to a doctor',
      ],
    ),
  ],
};
