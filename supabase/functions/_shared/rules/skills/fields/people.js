export const people = `
Human resources?? | HR?? | Human resource management
Recruiting?? | Recruitment?? | Talent acquisition
Technical recruiting
Candidate sourcing
Candidate screening
Interviewing??
Executive search
Employer branding
Applicant tracking systems | Applicant tracking system | ATS?
Onboarding?? | Employee onboarding
Employee relations
Employee engagement
Employee retention
Labour relations | Industrial relations
Collective bargaining??
Performance management
Performance reviews | Performance appraisals
Talent management
Succession planning
Workforce planning
Compensation and benefits??
Benefits administration
Job evaluation
Learning and development | L&D | Training and development
Training?? | Staff training | Employee training | Training delivery
Leadership development
Organisational development
Diversity and inclusion?? | DEI?
HR policies
HR analytics | People analytics
HRIS
Workday?
BambooHR
ADP?
SuccessFactors
PeopleSoft
UKG | Kronos
Greenhouse??
LinkedIn Recruiter
Grievance handling
Disciplinary procedures
Workplace investigations
CIPD
SHRM | SHRM-CP
People management | Staff management | Team management | Line management
Staff supervision | Supervision?? | Supervising staff | Supervisory experience
Staff scheduling | Rota management | Rostering
Volunteer management | Volunteer coordination
`;
