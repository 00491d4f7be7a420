import { choice, spoken, written } from './kinds.js';

export const warehouse = {
  name: 'Warehouse and logistics',
  titles: /\b(warehouse|logistics|supply.chain|inventory|stock|forklift|picker|dispatch\w*|procurement)\b/,
  skills: [
    'Inventory Management',
    'Logistics',
    'Supply Chain Management',
    'Forklift Operation',
    'Order Picking',
    'Warehouse Management',
  ],
  questions: [
    choice('Which picking rule suits goods with use-by dates best?', 'First expired, first out', [
      'Last in, first out',
      'Nearest shelf, first out',
      'Highest value, first out',
    ]),
    choice(
      'You use 20 units a day, delivery takes 5 days and safety stock is 30 units. What is the reorder point?',
      '130 units',
      ['100 units', '70 units', '250 units'],
    ),
    choice('What is cycle counting?', 'Counting part of the stock in rotation', [
      'Counting all of the stock once a year',
      'Counting the trips of each picker',
      'Counting how often stock sells out',
    ]),
    choice(
      'How should a counterbalance forklift carry a load down a ramp?',
      'In reverse, with the load uphill',
      [
        'Forwards, with the load downhill',
        'Forwards, with the load raised high',
        'At an angle, with the load low',
      ],
    ),
    choice('What is cross-docking?', 'Shipping goods on without storing them', [
      'Loading one vehicle from two docks',
      'Moving stock between two warehouses',
      'Checking a delivery a second time',
    ]),
    written('A delivery arrives two cartons short, and a third is crushed. What do you do?', [
      'Check it against the purchase order',
      'Note it on the driver’s paperwork and take photos',
      'Set the damaged goods aside',
      'Tell the supplier and update stock records',
    ]),
    spoken('The system shows 80 of an item, but the shelf holds 62. Talk through what you do.', [
      'Recount and search nearby locations',
      'Review recent receipts, picks and returns',
      'Adjust the record with approval',
      'Fix the root cause',
    ]),
  ],
};
