export const general = `
Communication??
Written communication
Verbal communication | Oral communication
Interpersonal skills
Active listening
Public speaking
Presentation skills | Presentations?? | Presenting??
Writing??
Teamwork | Team work | Team player
Collaboration??
Cross-functional collaboration
Leadership??
Team leadership
Team building
Mentoring | Mentorship
Coaching
Delegation??
Facilitation
Conflict resolution | Conflict management
Problem solving
Troubleshooting
Critical thinking
Analytical skills | Analytical thinking
Strategic thinking
Decision making
Attention to detail | Detail-oriented
Time management
Organisational skills
Prioritisation
Planning??
Multitasking | Multi-tasking
Adaptability
Creativity??
Empathy??
Emotional intelligence
Relationship building
Networking??
Persuasion
Cultural awareness
Crisis management
Computer literacy | Computer skills
Numeracy
`;
