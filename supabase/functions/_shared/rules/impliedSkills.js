import { skillKey } from './skills/index.js';

// Only where nobody can have the one without the other: people leave such basics off a resume.
const BUILT_ON = {
  JavaScript: ['TypeScript', 'React', 'React Native', 'Node.js', 'Next.js', 'Vue.js', 'Angular', 'Svelte'],
  React: ['React Native', 'Next.js'],
  CSS: ['Sass', 'Tailwind CSS'],
  SQL: ['PostgreSQL', 'MySQL', 'SQL Server', 'SQLite'],
  'Relational databases': ['SQL', 'PostgreSQL', 'MySQL', 'SQL Server'],
  Python: ['Django', 'Flask', 'FastAPI', 'pandas', 'PyTorch'],
  Ruby: ['Ruby on Rails'],
  PHP: ['Laravel', 'Symfony'],
  Git: ['GitHub', 'GitLab'],
  'Version control': ['Git', 'GitHub', 'GitLab', 'Subversion'],
  'Machine learning': ['Deep learning', 'PyTorch', 'TensorFlow', 'scikit-learn'],
  CRM: ['Salesforce', 'HubSpot'],
  CAD: ['AutoCAD', 'SolidWorks'],
  Welding: ['MIG welding', 'TIG welding'],
  CPR: ['BLS', 'ACLS'],
};

/** The keys of the skills that show someone has `skill`: its own, and those of the skills built on it. */
export function keysShowing(skill) {
  const basic = Object.keys(BUILT_ON).find((name) => skillKey(name) === skillKey(skill));
  return [skill, ...(BUILT_ON[basic] ?? [])].map(skillKey);
}
