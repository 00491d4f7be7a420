import { choice, spoken, written } from './kinds.js';

export const customerService = {
  name: 'Customer service',
  titles:
    /\b(customer|call.cent\w*|contact.cent\w*|support.(agent|specialist|advis.r)|retail|cashier|(shop|store|sales).(assistant|associate)|receptionist|front.desk|waiter|waitress|barista)\b/,
  skills: ['Customer Service', 'Customer Support', 'Complaint Handling', 'Zendesk', 'Customer Success'],
  questions: [
    choice(
      'An angry customer starts to describe a problem. What should you do first?',
      'Let them finish, then sum it up',
      [
        'Explain the policy that applies',
        'Offer a discount to calm them down',
        'Pass them straight on to your manager',
      ],
    ),
    choice('What does first-contact resolution measure?', 'Cases solved with no follow-up', [
      'Cases answered within a minute',
      'Cases opened by new customers',
      'Cases closed by the newest agent',
    ]),
    choice(
      'You do not know the answer to a customer’s question. What is the best reply?',
      'I’ll find out and call you by three',
      [
        'I think it should probably be fine',
        'You could try another department for that',
        'Someone will be in touch at some point',
      ],
    ),
    choice(
      'A caller fails the identity check but urgently wants an account’s details. What do you do?',
      'Decline, and explain how to prove who they are',
      [
        'Share only the details that seem harmless',
        'Give hints until they pass the identity check',
        'Send the details to an address that they give',
      ],
    ),
    choice(
      'Of 100 customers surveyed, 50 are promoters, 30 are passive and 20 are detractors. What is the Net Promoter Score?',
      '30',
      ['20', '50', '80'],
    ),
    written('A customer’s order is late for the second time. Write your reply to them.', [
      'Apologise',
      'Acknowledge the frustration',
      'Give a new delivery date',
      'Offer a refund or credit',
    ]),
    written('A customer demands a refund that the policy does not allow. How do you handle it?', [
      'Listen and show empathy',
      'Explain the reason clearly',
      'Offer an alternative such as an exchange',
      'Escalate to a manager if needed',
    ]),
    spoken(
      'You are alone, a queue is building, and one customer’s problem will take a long time. What do you do?',
      [
        'Stay calm and polite',
        'Tell the people waiting what to expect',
        'Call a colleague for help',
        'Arrange to follow up later',
      ],
    ),
  ],
};
