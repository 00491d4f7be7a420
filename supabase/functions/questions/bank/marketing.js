import { choice, spoken, written } from './kinds.js';

export const marketing = {
  name: 'Marketing',
  titles:
    /\b(market(ing|er)|seo|ppc|growth|social.media|copywriter|brand|content.(manager|writer|strategist))\b/,
  skills: [
    'Digital Marketing',
    'SEO',
    'Google Ads',
    'Google Analytics',
    'Email Marketing',
    'Content Marketing',
    'Copywriting',
  ],
  field: 'marketing',
  questions: [
    choice(
      'A campaign costs 2,000 and brings 500 clicks and 25 customers. What is the cost of each new customer?',
      '80',
      ['4', '20', '100'],
    ),
    choice('What does a canonical tag tell a search engine?', 'Which of several similar pages to index', [
      'Which links on a page not to follow',
      'Which language a page is written in',
      'Which keywords a page should rank for',
    ]),
    choice(
      'An advert gets many clicks but almost no sales. What should you examine first?',
      'The landing page',
      ['The campaign’s budget', 'The advert’s reach', 'The limit on each bid'],
    ),
    choice('What are UTM parameters for?', 'Tracing a visit to its campaign', [
      'Raising a page’s rank in search',
      'Recording consent to use cookies',
      'Making a long link short enough to share',
    ]),
    choice('Which figure best shows that people acted on a marketing e-mail?', 'Click-through rate', [
      'Open rate',
      'Delivery rate',
      'Subscriber count',
    ]),
    written('How would you plan the launch campaign for a new product on a small budget?', [
      'Define the target audience',
      'Set a measurable goal',
      'Choose a few channels and one clear message',
      'Test, then move spend to what works',
    ]),
    written('A site’s traffic from search has halved in a month. What do you check?', [
      'Analytics tracking still works',
      'Indexing errors in Search Console',
      'Recent changes and broken redirects',
      'Algorithm updates and competitors’ rankings',
    ]),
    spoken('Explain to a finance director how you know whether a campaign was worth its cost.', [
      'Track conversions and revenue',
      'Compare acquisition spend with customer lifetime value',
      'Use a control group or baseline',
    ]),
  ],
};
