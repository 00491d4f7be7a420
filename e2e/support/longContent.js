export const LONG_TITLE =
  'Senior Frontend Developer for Accessible Patient Booking, Clinic Scheduling and Internationalisation (Part Time, Hybrid)';

export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Serna';

export const THIRTY_SKILLS =
  `React, CSS, TypeScript, JavaScript, HTML, Accessibility, Design Systems, Figma, Node.js,
  PostgreSQL, Docker, Kubernetes, Terraform, Python, Java, Git, Jest, Redux, Scrum, Linux, Customer Relationship Management,
  Search Engine Optimisation, User Research, Prototyping, Coaching, German, Portuguese, Tableau, Excel, Jira`.split(
    /,\s+/,
  );
