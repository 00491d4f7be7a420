import { choice, spoken, written } from './kinds.js';

export const projects = {
  name: 'Project management',
  titles: /\b((project|programme|program|delivery|product).(manager|owner|lead|coordinator)|scrum)\b/,
  skills: [
    'Project Management',
    'Agile',
    'Scrum',
    'Kanban',
    'Jira',
    'Risk Management',
    'Stakeholder Management',
    'Product Management',
  ],
  questions: [
    choice('What is a project’s critical path?', 'Its longest chain of dependent tasks', [
      'Its list of highest-risk tasks',
      'Its shortest route to a release',
      'Its group of most expensive tasks',
    ]),
    choice('In a RACI chart, which role should exactly one person hold for each task?', 'Accountable', [
      'Responsible',
      'Consulted',
      'Informed',
    ]),
    choice('In Scrum, who is accountable for the order of the Product Backlog?', 'The Product Owner', [
      'The Scrum Master',
      'The Developers',
      'The project sponsor',
    ]),
    choice(
      'A project has an earned value of 80,000 and an actual cost of 100,000. What is its cost performance index?',
      '0.80',
      ['1.25', '0.20', '1.80'],
    ),
    choice('Why does a Kanban team limit its work in progress?', 'To finish items sooner', [
      'To keep everybody fully busy',
      'To fix the scope of a sprint',
      'To make the backlog shorter',
    ]),
    written(
      'Halfway through a project with a fixed deadline, the client asks for a large extra feature. What do you do?',
      [
        'Assess the impact on cost and schedule',
        'Offer trade-offs in scope',
        'Get written approval of the change',
        'Update the plan and tell the team',
      ],
    ),
    written('How do you manage risks on a new project?', [
      'Identify them with the team in a register',
      'Rate likelihood and impact',
      'Give each an owner and a mitigation',
      'Review them regularly',
    ]),
    spoken('You learn that your project will be three weeks late. Say what you would tell the sponsor.', [
      'Be early and honest about the cause',
      'Explain the impact',
      'Offer options such as less scope',
      'Agree a recovery plan and new date',
    ]),
  ],
};
