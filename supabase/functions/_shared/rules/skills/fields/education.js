export const education = `
Teaching??
Lesson planning | Lesson plans
Curriculum development | Curriculum design
Classroom management
Behaviour management
Differentiated instruction
Student assessment
Formative assessment
Special education | Special educational needs | SEN?
Individualised education programmes | IEP
Early childhood education | Early years
Primary education | Elementary education
Adult education
Literacy instruction
Phonics
STEM education
Teaching English | TEFL | TESOL | ESL | CELTA
Tutoring
Lecturing
Academic advising
Career guidance | Career counselling
Pastoral care
Parent communication
Project-based learning
Montessori
Instructional design
E-learning
Online teaching
Educational technology | EdTech
Learning management systems | LMS | Learning management system
Moodle
Blackboard??
Canvas LMS
Google Classroom
Articulate Storyline | Articulate 360
Youth work
Sports coaching
Library science | Librarianship
Cataloguing | Cataloging
Archiving?? | Archives management
Collections management | Collection management
Curation
Exhibition design | Exhibit design
Digitisation
Museum studies
`;
