export const hospitality = `
Food safety
Food hygiene
HACCP
ServSafe
Food preparation | Food prep
Food service
Cooking??
Baking??
Pastry??
Butchery
Grilling??
Knife skills
Menu planning | Menu development
Recipe development
Food costing | Food cost control
Allergen awareness
Kitchen management
Catering??
Banqueting
Restaurant management
Table service | Waiting tables
Fine dining
Bartending
Mixology
Wine service | Wine knowledge
Barista skills | Coffee making
Food and beverage | F&B
Front desk | Front desk operations
Front of house
Guest services | Guest relations
Concierge services
Reservations??
Hotel management
Hospitality management
Revenue management
Opera PMS
Night audit
Housekeeping
Cleaning??
Laundry??
Event planning | Event coordination
Event management
Wedding planning
Tour guiding
Travel planning
Amadeus??
Sabre??
Lifeguarding
Hairdressing | Hair styling
Barbering
Beauty therapy
Make-up artistry
Nail care
Floristry
`;
