/** Invented people. The first is the `candidate` login. A role is its heading and then its lines, newest first. */
export const people = [
  {
    name: 'Amara Okafor',
    profile: {
      headline: 'Frontend developer who cares about accessibility',
      location: 'Berlin',
      experience_years: 5,
      education_level: 'bachelor',
      skills: ['React', 'JavaScript', 'CSS', 'Accessibility', 'Git'],
    },
    degree: 'BSc Computer Science, University of Lagos',
    roles: [
      [
        'Frontend Developer, Kiezmarkt',
        'Rebuilt product search in React and cut its load time by 40%.',
        'Responsible for the checkout page.',
      ],
      [
        'Web Developer, Lagoon Studio',
        'Worked on client websites in JavaScript and CSS.',
        'Helped with accessibility audits.',
      ],
    ],
  },
  {
    name: 'Luis Ferreira',
    profile: {
      headline: 'Senior frontend engineer',
      location: 'Lisbon',
      experience_years: 8,
      education_level: 'master',
      skills: ['React', 'TypeScript', 'GraphQL', 'CSS', 'Node.js'],
    },
    degree: 'MSc Software Engineering, University of Porto',
    roles: [
      [
        'Senior Frontend Engineer, Tejo Travel',
        'Led 5 engineers through a move to TypeScript and GraphQL.',
        'Raised booking conversion by 12% with a new React checkout.',
      ],
      ['Frontend Engineer, Azul Bank', 'Built a CSS component library used by 9 teams.'],
    ],
  },
  {
    name: 'Mei Tanaka',
    profile: {
      headline: 'Product designer for health and finance',
      location: 'Amsterdam',
      experience_years: 6,
      education_level: 'bachelor',
      skills: ['Figma', 'User Research', 'Prototyping', 'Design Systems', 'Accessibility'],
    },
    degree: 'BA Interaction Design, Kyoto Design College',
    roles: [
      [
        'Product Designer, Gracht Health',
        'Ran user research with 60 patients and halved missed appointments.',
        'Built the Figma design system for 3 products.',
      ],
      ['UX Designer, Minato Pay', 'Prototyped onboarding flows that lifted sign-ups by 18%.'],
    ],
  },
  {
    name: 'Jonas Weber',
    profile: {
      headline: 'Backend engineer',
      location: 'Hamburg',
      experience_years: 7,
      education_level: 'master',
      skills: ['Node.js', 'PostgreSQL', 'Docker', 'AWS', 'Python'],
    },
    degree: 'MSc Computer Science, University of Hamburg',
    roles: [
      [
        'Backend Engineer, Elbe Freight',
        'Scaled Node.js tracking services to 4 million events a day.',
        'Cut AWS costs by 28% by tuning PostgreSQL.',
      ],
      ['Software Developer, Nordlicht Energy', 'Moved 14 Python services to Docker.'],
    ],
  },
  {
    name: 'Priya Nair',
    profile: {
      headline: 'Data analyst in retail and logistics',
      location: 'London',
      experience_years: 4,
      education_level: 'master',
      skills: ['SQL', 'Python', 'Tableau', 'Excel', 'Statistics'],
    },
    degree: 'MSc Statistics, University of Warwick',
    roles: [
      [
        'Data Analyst, Larder & Co',
        'Forecast demand in Python and reduced food waste by 15%.',
        'Replaced 30 Excel reports with Tableau dashboards.',
      ],
      ['Junior Analyst, Parcelway', 'Responsible for weekly SQL reporting.'],
    ],
  },
  {
    name: 'Grace Mwangi',
    profile: {
      headline: 'Registered nurse in acute care',
      location: 'Manchester',
      experience_years: 9,
      education_level: 'bachelor',
      skills: ['Patient Care', 'Triage', 'Wound Care', 'Medication Administration'],
    },
    degree: 'BSc Adult Nursing, University of Salford',
    roles: [
      [
        'Senior Staff Nurse, Irwell Hospital',
        'Coordinated patient care on a 28-bed acute ward.',
        'Mentored 12 student nurses in wound care and triage.',
      ],
      ['Staff Nurse, Pennine Clinic', 'Reduced medication errors by 30% with a second-check routine.'],
    ],
  },
  {
    name: 'Tomasz Kowalski',
    profile: {
      headline: 'Customer support team lead',
      location: 'Berlin',
      experience_years: 6,
      education_level: 'diploma',
      skills: ['Customer Service', 'Zendesk', 'Leadership', 'German', 'Coaching'],
    },
    degree: 'Diploma in Business Administration, Poznan College',
    roles: [
      [
        'Support Team Lead, Radhaus',
        'Coached 11 agents and raised satisfaction from 82% to 94%.',
        'Set up Zendesk routing in German and English.',
      ],
      ['Customer Service Agent, Warta Mobile', 'Handled billing questions by phone and chat.'],
    ],
  },
  {
    name: 'Sofía Álvarez',
    profile: {
      headline: 'Physiotherapist',
      location: 'Madrid',
      experience_years: 5,
      education_level: 'bachelor',
      skills: ['Physiotherapy', 'Rehabilitation', 'Patient Care', 'Spanish'],
    },
    degree: 'BSc Physiotherapy, University of Valencia',
    roles: [
      [
        'Physiotherapist, Retiro Sports Clinic',
        'Planned rehabilitation for 45 patients a week.',
        'Started group classes that cut the waiting list by 3 weeks.',
      ],
      ['Junior Physiotherapist, Turia Hospital', 'Assisted with patient care after joint surgery.'],
    ],
  },
  {
    name: 'Omar Haddad',
    profile: {
      headline: 'Self-taught web developer',
      location: 'Leipzig',
      experience_years: 2,
      education_level: 'secondary',
      skills: ['JavaScript', 'HTML', 'CSS', 'React'],
    },
    degree: 'High school diploma, Plagwitz Secondary School',
    roles: [
      [
        'Junior Web Developer, Lindenau Digital',
        'Shipped 8 small-business sites in HTML, CSS and JavaScript.',
        'Worked on a React booking widget.',
      ],
      ['Shop Assistant, Buchladen West', 'Built the online shop, which now brings in 20% of sales.'],
    ],
  },
  {
    name: 'Hannah Lindqvist',
    profile: {
      headline: 'Medical receptionist',
      location: 'Leeds',
      experience_years: 3,
      education_level: 'diploma',
      skills: ['Scheduling', 'Customer Service', 'Data Entry', 'Microsoft Office'],
    },
    degree: 'Diploma in Medical Administration, Aire College',
    roles: [
      [
        'Medical Receptionist, Kirkstall Surgery',
        'Ran scheduling for 7 doctors and 120 calls a day.',
        'Introduced reminders that cut no-shows by 22%.',
      ],
      ['Receptionist, Wharf Hotel', 'Responsible for check-in and data entry.'],
    ],
  },
  {
    name: 'Daniel Osei',
    profile: {
      headline: 'Design systems engineer',
      location: 'Dublin',
      experience_years: 10,
      education_level: 'bachelor',
      skills: ['React', 'Design Systems', 'Figma', 'Accessibility', 'TypeScript'],
    },
    degree: 'BEng Computer Engineering, University of Ghana',
    roles: [
      [
        'Staff Engineer, Liffey Software',
        'Created a React design system adopted by 22 teams.',
        'Closed 340 accessibility defects ahead of an audit.',
      ],
      ['UI Engineer, Volta Media', 'Linked Figma tokens to TypeScript, saving 6 hours a release.'],
    ],
  },
  {
    name: 'Elif Demir',
    profile: {
      headline: 'Data scientist, formerly in research',
      location: 'Zürich',
      experience_years: 6,
      education_level: 'doctorate',
      skills: ['Python', 'Machine Learning', 'SQL', 'Statistics', 'PostgreSQL'],
    },
    degree: 'PhD Physics, University of Bern',
    roles: [
      [
        'Data Scientist, Limmat Insurance',
        'Built machine learning models in Python that caught 19% more fraud.',
        'Taught SQL and statistics to 40 colleagues.',
      ],
      ['Research Fellow, Aare Institute', 'Published 7 papers on detector data kept in PostgreSQL.'],
    ],
  },
];
