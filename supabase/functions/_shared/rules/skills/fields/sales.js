export const sales = `
Sales?? | Selling??
B2B sales
B2C sales
SaaS sales
Enterprise sales
Inside sales
Field sales | Outside sales
Retail sales
Channel sales
Direct sales
Technical sales
Pre-sales
Telesales | Telemarketing
Sales management
Sales strategy
Sales operations
Sales enablement
Sales forecasting
Business development
Account management
Key account management | Key accounts
Territory management
Pipeline management | Sales pipeline
Lead generation
Lead qualification
Prospecting
Cold calling | Cold calls
Appointment setting
Consultative selling
Solution selling
Social selling
Upselling | Up-selling
Cross-selling
Closing deals | Deal closing
Negotiation | Negotiating
Contract negotiation
Product demonstrations | Product demos
Proposal writing
Bid management | Tendering
Pricing?? | Pricing strategy
MEDDIC | MEDDPICC
SPIN selling
CRM | Customer relationship management
Salesforce | SFDC | Salesforce CRM
HubSpot | HubSpot CRM
Microsoft Dynamics | Dynamics 365
Zoho | Zoho CRM
Pipedrive
Salesloft
ZoomInfo
LinkedIn Sales Navigator | Sales Navigator
Zendesk
Freshdesk
Intercom??
Customer service | Customer care
Customer support
Customer success
Customer experience
Customer retention | Client retention
Customer onboarding | Client onboarding
Client relations | Client relationship management | Customer relations | Client relationships
Relationship management
Partnerships?? | Partner management
Complaint handling | Complaint resolution | Handling complaints
Call centre | Contact centre
Live chat support
Merchandising
Visual merchandising
Store management | Retail management
Cash handling
Point of sale | POS? | POS systems
Loss prevention
Real estate
Property management
Leasing??
Fundraising
Donor relations
`;
