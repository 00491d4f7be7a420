export const privacyNotice = [
  {
    title: 'What we keep',
    points: [
      [
        'Your account',
        'Your name, e-mail and role, and what you add: profile, resume, videos, answers, jobs and notes.',
      ],
      [
        'Your location',
        'Only if you allow it, and only to name the nearest city. The coordinates are not stored.',
      ],
      [
        'Files that a recruiter has read',
        'A file given to Resume Insights or Upload JD is read once and not kept.',
      ],
    ],
  },
  {
    title: 'Who sees it',
    points: [
      ['Recruiters', 'Only those whose job you applied to, or whose assessment you took.'],
      ['Job seekers', 'They see published jobs, and never a recruiter’s notes, scores or answer keys.'],
      [
        'Our providers',
        'Supabase stores the data, which is encrypted on its way there. Crash reports go to Sentry with nothing personal in them.',
      ],
    ],
  },
  {
    title: 'AI informs, a person decides',
    points: [
      [
        'What is analysed',
        'Resumes, answers and the words in videos, by Foothold’s built-in rules or by a model that the operator of this app has connected. Each result says which.',
      ],
      [
        'What it never does',
        'No score moves, rejects or hides anyone. Nothing is inferred from a face or a voice.',
      ],
      [
        'The face check',
        'It runs only with your consent, and keeps no face template. The photos are deleted 7 days after the recruiter decides, and within 30 days at most.',
      ],
    ],
  },
  {
    title: 'Deleting it',
    points: [
      [
        'Ask in Settings',
        'Your data is hidden from others at once. You have 7 days to change your mind, and then your files, records and sign-in are deleted.',
      ],
    ],
  },
];
